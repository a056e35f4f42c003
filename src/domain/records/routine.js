import { ROUTINE_CATEGORIES } from '../../constants/routine';
import {
  COUNT_FIELD,
  createBooleanField,
  createEditableField,
  createEnumField,
  createTextField,
  DATE_FIELD,
  ID_FIELD,
  TIMESTAMP_FIELD,
} from './fields';

export const routineItems = {
  nouns: { singular: 'routine item', plural: 'routine items', article: 'a' },
  fields: {
    id: ID_FIELD,
    label: createTextField(60, 'Please enter what you would like to do.'),
    category: createEditableField({
      ...createEnumField(ROUTINE_CATEGORIES),
      defaultValue: 'other',
    }),
    order: COUNT_FIELD,
    active: createBooleanField(true),
    createdDate: DATE_FIELD,
  },
  nameField: 'label',
  warnsOfDuplicateName: true,
  getSearchTexts: () => [],
};

export const routineTicks = {
  fields: {
    id: ID_FIELD,
    itemId: ID_FIELD,
    date: DATE_FIELD,
    tickedAt: TIMESTAMP_FIELD,
  },
  uniqueKeys: [['id'], ['date', 'itemId']],
  foreignKey: { field: 'itemId', parentTable: 'routineItems' },
};
