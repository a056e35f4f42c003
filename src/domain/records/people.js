import { isMonthDay } from '../../utils/monthDays';
import {
  createBooleanField,
  createEditableField,
  createNullableField,
  createTextField,
  ID_FIELD,
  NAME_FIELD,
  PHOTO_FIELD,
  RECALL_FIELDS,
  RELATIONSHIP_FIELD,
  TIMESTAMP_FIELD,
} from './fields';

export const people = {
  nouns: { singular: 'person', plural: 'people', article: 'a' },
  fields: {
    id: ID_FIELD,
    name: NAME_FIELD,
    relationship: RELATIONSHIP_FIELD,
    birthday: createEditableField(
      createNullableField({ isStorable: isMonthDay }),
      'Please choose a month and a day.',
    ),
    notes: createTextField(1000),
    photoUri: PHOTO_FIELD,
    useInGames: createEditableField(createBooleanField(true)),
    ...RECALL_FIELDS,
    createdAt: TIMESTAMP_FIELD,
    updatedAt: TIMESTAMP_FIELD,
  },
  nameField: 'name',
  photoField: 'photoUri',
  warnsOfDuplicateName: true,
  getSearchTexts: person => [person.relationship, person.notes],
};
