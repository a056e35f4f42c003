import { getInitials } from '../../domain/initials';
import { isSimilarText } from '../recall/rules';

const PADDING_NAMES = [
  'Alice Moore',
  'Carlos Vega',
  'Doris Hall',
  'Edward Price',
  'Frank Nolan',
  'Grace Chen',
  'Helen Brooks',
  'James Tate',
  'Martin Ward',
  'Nina Shah',
  'Paul Keller',
  'Ruth Adams',
];

export const PERSON_SUBJECT = {
  getAnswer: person => person.name,
  // Any prompt can fall back to initials and relationship, so photos do not count.
  isPromptShared: (person, other) =>
    getInitials(person.name) === getInitials(other.name) ||
    (person.relationship !== '' &&
      other.relationship !== '' &&
      isSimilarText(person.relationship, other.relationship)),
  paddingRecords: PADDING_NAMES.map(name => ({ name, relationship: '' })),
};
