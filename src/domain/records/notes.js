import {
  ID_FIELD,
  LONG_TEXT_FIELD,
  TIMESTAMP_FIELD,
  TITLE_FIELD,
} from './fields';

export const notes = {
  nouns: { singular: 'note', plural: 'notes', article: 'a' },
  fields: {
    id: ID_FIELD,
    title: TITLE_FIELD,
    body: LONG_TEXT_FIELD,
    updatedAt: TIMESTAMP_FIELD,
  },
  nameField: 'title',
  getSearchTexts: note => [note.body],
};
