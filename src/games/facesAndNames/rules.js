import { weakMapMemoize } from '@reduxjs/toolkit';
import { getInitials } from '../../domain/initials';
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

const getCachedInitials = weakMapMemoize(getInitials);

const isAskedByRelationship = person =>
  person.photoUri === null && person.relationship !== '';

/** Without a photo, a repeated question gives the relationship alone. */
export const hasInitialsCue = ({ record, isRepeat }) =>
  !(isRepeat && isAskedByRelationship(record));

const couldHaveRelationship = (person, relationship) =>
  person.relationship === '' ||
  haveMatchingStem(
    listStems(relationship),
    listStems(person.relationship),
    areRelationshipsSynonyms,
  );

// Initials replace a photo that fails to load, so they must always be unique.
const fitsCue = (person, other) =>
  (isAskedByRelationship(person) &&
    couldHaveRelationship(other, person.relationship)) ||
  getCachedInitials(person.name) === getCachedInitials(other.name);

/** Matches names that share a word, except relatives who share only a surname. */
const areNamesSimilar = (firstName, secondName) => {
  const stemLists = [listStems(firstName), listStems(secondName)];
  const isSharedSurname = stem =>
    stemLists.every(
      stems => stems.length > 1 && stems.indexOf(stem) === stems.length - 1,
    );
  return haveMatchingStem(
    ...stemLists,
    (first, second) => first === second && !isSharedSurname(first),
  );
};

export default createRecallRules({
  getAnswer: person => person.name,
  fitsCue,
  areAnswersSimilar: areNamesSimilar,
  builtInRecords: BUILT_IN_NAMES.map(name => ({
    name,
    relationship: 'Stranger',
  })),
});
