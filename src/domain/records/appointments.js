import { isLocalDateTime } from '../../utils/dates';
import {
  createEditableField,
  createNullableField,
  createTextField,
  ID_FIELD,
  LONG_TEXT_FIELD,
  TITLE_FIELD,
} from './fields';

export const appointments = {
  nouns: { singular: 'appointment', plural: 'appointments', article: 'an' },
  fields: {
    id: ID_FIELD,
    title: TITLE_FIELD,
    startsAt: createEditableField(
      { defaultValue: '', isStorable: isLocalDateTime },
      'Please choose a day and a time.',
    ),
    place: createTextField(120),
    notes: LONG_TEXT_FIELD,
    // The visits of a repeating appointment share this.
    seriesId: createNullableField(ID_FIELD),
  },
  nameField: 'title',
  getSearchTexts: appointment => [appointment.place, appointment.notes],
};
