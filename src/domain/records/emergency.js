import { parsePhoneNumber } from '../phoneNumber';
import {
  COUNT_FIELD,
  createEditableField,
  createNullableField,
  createTextField,
  DATE_FIELD,
  ID_FIELD,
  NAME_FIELD,
  PHOTO_FIELD,
  RELATIONSHIP_FIELD,
  TIMESTAMP_FIELD,
} from './fields';

export const emergencyContacts = {
  nouns: { singular: 'contact', plural: 'contacts', article: 'a' },
  fields: {
    id: ID_FIELD,
    name: NAME_FIELD,
    relationship: RELATIONSHIP_FIELD,
    phone: {
      defaultValue: '',
      isStorable: value =>
        typeof value === 'string' && /^[\d+ ]{3,20}$/.test(value),
      parseInput: (input, { regionCode }) =>
        parsePhoneNumber(input, regionCode),
    },
    photoUri: PHOTO_FIELD,
    order: COUNT_FIELD,
  },
  nameField: 'name',
  photoField: 'photoUri',
  warnsOfDuplicateName: true,
  getSearchTexts: contact => [contact.relationship, contact.phone],
};

/** The table has at most one record. */
export const emergencyCards = {
  nouns: {
    singular: 'emergency card',
    plural: 'emergency cards',
    article: 'an',
  },
  fields: {
    id: ID_FIELD,
    name: createTextField(60),
    birthDate: createEditableField(createNullableField(DATE_FIELD)),
    allergies: createTextField(500),
    conditions: createTextField(500),
    doctor: createTextField(200),
    address: createTextField(200),
    updatedAt: TIMESTAMP_FIELD,
  },
};
