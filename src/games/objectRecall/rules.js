import { createRecallRules } from '../recall/createRecallRules';
import {
  createSynonymMatcher,
  haveCommonRoot,
  haveMatchingStem,
  listStems,
} from '../recall/stems';

// None of these has a second common name or contains other usual locations.
const BUILT_IN_LOCATIONS = [
  'Bathtub',
  'Birdhouse',
  'Cookie jar',
  'Flowerpot',
  'Ironing board',
  'Mailbox',
  'Piano bench',
  'Picnic basket',
  'Teapot',
  'Umbrella stand',
  'Wheelbarrow',
  'Windowsill',
];

const ROOM_STEMS = listStems(
  `attic basement bathroom bedroom cellar den dining downstairs garage hall
  hallway kitchen laundry living office porch room study upstairs`,
);

const areSynonyms = createSynonymMatcher([
  'purse handbag pocketbook bag',
  'wallet billfold',
  'refrigerator fridge icebox',
  'sofa couch davenport',
  'nightstand bedside bed',
  'dresser bureau',
  'closet wardrobe armoire',
  'cabinet cupboard',
  'mantel fireplace',
  'basement cellar',
  'entry entryway foyer',
  'car auto vehicle glovebox',
  'television tv',
  'glasses eyeglasses spectacles specs readers',
  'pills medicine medication meds prescriptions',
  'phone cell mobile',
  'remote clicker',
]);

const areStemsSimilar = (first, second) =>
  haveCommonRoot(first, second) || areSynonyms(first, second);

const containsStems = (stems, searchedStems) =>
  searchedStems.every(searchedStem =>
    stems.some(stem => areStemsSimilar(stem, searchedStem)),
  );

/** "Glasses" fits "Reading glasses", but "Car keys" does not fit "House keys". */
const createCueMatcher = ({ item }) => {
  const stems = listStems(item);
  return other => {
    const otherStems = listStems(other.item);
    return containsStems(stems, otherStems) || containsStems(otherStems, stems);
  };
};

const isRoom = stem => ROOM_STEMS.includes(stem);

const areLocationsSimilar = (trueLocation, otherLocation) => {
  const trueStems = listStems(trueLocation);
  const otherStems = listStems(otherLocation);
  // "Bedroom" may be true of something on the "Nightstand".
  const couldContainTrueLocation =
    otherStems.every(isRoom) && !trueStems.some(isRoom);
  return (
    couldContainTrueLocation ||
    haveMatchingStem(trueStems, otherStems, areStemsSimilar)
  );
};

export default createRecallRules({
  getAnswer: objectPlace => objectPlace.location,
  createCueMatcher,
  areAnswersSimilar: areLocationsSimilar,
  // With the location as its item, "Mailbox" is not offered for "Mailbox key".
  builtInRecords: BUILT_IN_LOCATIONS.map(text => ({
    item: text,
    location: text,
  })),
});
