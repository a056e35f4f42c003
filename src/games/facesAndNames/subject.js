import { getInitials } from '../../domain/initials';
import { splitIntoWords } from '../../domain/search';
import { areWordsSimilar } from '../recall/choices';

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
  getCue: person => ({
    initials: getInitials(person.name),
    relationshipWords: splitIntoWords(person.relationship),
  }),
  areCuesSimilar: (first, second) =>
    first.initials === second.initials ||
    areWordsSimilar(first.relationshipWords, second.relationshipWords),
  paddingRecords: PADDING_NAMES.map(name => ({ name, relationship: '' })),
};
