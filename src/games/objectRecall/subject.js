import { splitIntoWords } from '../../domain/search';
import { areWordsSimilar } from '../recall/choices';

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
  getCue: objectPlace => splitIntoWords(objectPlace.item),
  areCuesSimilar: areWordsSimilar,
  paddingRecords: PADDING_LOCATIONS.map(paddingLocation => ({
    item: '',
    location: paddingLocation,
  })),
};
