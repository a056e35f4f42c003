import { isSimilarText } from '../recall/rules';

const PADDING_LOCATIONS = [
  'Bathroom cabinet',
  'Bookcase',
  'Coat pocket',
  'Coffee table',
  'Garage',
  'Kitchen counter',
  'Laundry room',
  'Linen closet',
  'Mantel',
  'Pantry',
  'Sewing box',
  'Windowsill',
];

export const OBJECT_SUBJECT = {
  getAnswer: objectPlace => objectPlace.location,
  isPromptShared: (objectPlace, other) =>
    other.item !== null && isSimilarText(objectPlace.item, other.item),
  paddingRecords: PADDING_LOCATIONS.map(paddingLocation => ({
    item: null,
    location: paddingLocation,
  })),
};
