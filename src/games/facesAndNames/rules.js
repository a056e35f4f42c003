import { getInitials } from '../../domain/initials';
import { memoize } from '../../utils/memoize';
import { createRecallRules } from '../recall/createRecallRules';
import {
  createSynonymMatcher,
  haveMatchingStem,
  listStems,
} from '../recall/stems';

const BUILT_IN_NAMES = [
  'Alice Moore',
  'Bernard Kemp',
  'Carlos Vega',
  'Doris Hall',
  'Edward Price',
  'Frank Nolan',
  'Grace Chen',
  'Helen Brooks',
  'Irene Foster',
  'James Tate',
  'Louise Quinn',
  'Martin Ward',
  'Nina Shah',
  'Paul Keller',
  'Ruth Adams',
  'Victor Olsen',
];

const areRelationshipsSynonyms = createSynonymMatcher([
  'mother mom mum mama parent stepmother',
  'father dad papa parent stepfather',
  'daughter child kid stepdaughter',
  'son child kid stepson',
  'granddaughter grandchild grandkid',
  'grandson grandchild grandkid',
  'sister sis sibling stepsister',
  'brother sibling stepbrother',
  'wife spouse partner',
  'husband spouse partner',
  'friend pal buddy girlfriend boyfriend',
  'neighbor neighbour',
  'doctor dr physician gp',
  'doctor cardiologist',
  'doctor dentist',
  'doctor neurologist',
  'doctor surgeon',
  'caregiver carer caretaker aide helper nurse',
  'pastor minister priest reverend',
]);

const getCachedInitials = memoize(getInitials);

const isAskedByRelationship = person =>
  person.photoUri === null && person.relationship !== '';

/** Without a photo, a repeated question gives the relationship alone. */
export const hasInitialsCue = ({ record, isRepeat }) =>
  !(isRepeat && isAskedByRelationship(record));

const createCueMatcher = person => {
  const initials = getCachedInitials(person.name);
  // Someone without a saved relationship could have any.
  const fitsRelationship = memoize(
    relationship =>
      isAskedByRelationship(person) &&
      (relationship === '' ||
        haveMatchingStem(
          listStems(person.relationship),
          listStems(relationship),
          areRelationshipsSynonyms,
        )),
  );
  // Initials replace a photo that fails to load, so they must always be unique.
  return other =>
    fitsRelationship(other.relationship) ||
    getCachedInitials(other.name) === initials;
};

const isSurname = (stem, stems) =>
  stems.length > 1 && stems.indexOf(stem) === stems.length - 1;

/** Matches names that share a word, except relatives who share only a surname. */
const areNamesSimilar = (name, otherName) => {
  const stems = listStems(name);
  const otherStems = listStems(otherName);
  return stems.some(
    stem =>
      otherStems.includes(stem) &&
      !(isSurname(stem, stems) && isSurname(stem, otherStems)),
  );
};

export default createRecallRules({
  getAnswer: person => person.name,
  createCueMatcher,
  areAnswersSimilar: areNamesSimilar,
  builtInRecords: BUILT_IN_NAMES.map(name => ({
    name,
    relationship: 'Stranger',
  })),
});
