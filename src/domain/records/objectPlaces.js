import {
  createTextField,
  ID_FIELD,
  PHOTO_FIELD,
  RECALL_FIELDS,
  TIMESTAMP_FIELD,
} from './fields';

export const objectPlaces = {
  nouns: { singular: 'object', plural: 'objects', article: 'an' },
  fields: {
    id: ID_FIELD,
    item: createTextField(40, 'Please enter the item.'),
    location: createTextField(80, 'Please enter where you keep it.'),
    photoUri: PHOTO_FIELD,
    ...RECALL_FIELDS,
    createdAt: TIMESTAMP_FIELD,
    updatedAt: TIMESTAMP_FIELD,
  },
  nameField: 'item',
  photoField: 'photoUri',
  warnsOfDuplicateName: true,
  getSearchTexts: objectPlace => [objectPlace.location],
};
