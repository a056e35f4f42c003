import { isLocalTime } from '../../utils/times';
import {
  FREQUENCIES,
  listMissingScheduleFields,
  MAX_INTERVAL_DAYS,
  MIN_INTERVAL_DAYS,
} from '../schedule';
import {
  createArrayField,
  createEditableField,
  createEnumField,
  createIntegerField,
  createNullableField,
  createTextField,
  DATE_FIELD,
  ID_FIELD,
  LONG_TEXT_FIELD,
  NAME_FIELD,
  PHOTO_FIELD,
  TIMESTAMP_FIELD,
} from './fields';

const MAX_UTC_OFFSET_MIN = 18 * 60;

const DOSE_FIELD = createTextField(40);
const TIME_FIELD = { isStorable: isLocalTime };

const hasUniqueItems = items => new Set(items).size === items.length;

export const medications = {
  nouns: { singular: 'medication', plural: 'medications', article: 'a' },
  fields: {
    id: ID_FIELD,
    name: NAME_FIELD,
    dose: DOSE_FIELD,
    frequency: createEditableField(
      createNullableField(createEnumField(FREQUENCIES)),
    ),
    weekdays: createEditableField(createArrayField(createIntegerField(0, 6))),
    intervalDays: createEditableField(
      createNullableField(
        createIntegerField(MIN_INTERVAL_DAYS, MAX_INTERVAL_DAYS),
      ),
    ),
    times: createEditableField(createArrayField(TIME_FIELD)),
    startDate: createEditableField(createNullableField(DATE_FIELD)),
    endDate: createEditableField(createNullableField(DATE_FIELD)),
    notes: LONG_TEXT_FIELD,
    photoUri: PHOTO_FIELD,
    // When the current amount and schedule were saved; `null` if unknown.
    scheduleSavedAt: createNullableField(TIMESTAMP_FIELD),
    updatedAt: TIMESTAMP_FIELD,
  },
  isStorableRecord: medication =>
    listMissingScheduleFields(medication).length === 0 &&
    hasUniqueItems(medication.times) &&
    hasUniqueItems(medication.weekdays),
  nameField: 'name',
  photoField: 'photoUri',
  getSearchTexts: medication => [medication.dose, medication.notes],
};

/** A tick outlives its medication, so `medicationId` is not a foreign key. */
export const doseTicks = {
  fields: {
    id: ID_FIELD,
    medicationId: ID_FIELD,
    name: NAME_FIELD,
    dose: DOSE_FIELD,
    // `null` for an as-needed dose.
    doseTime: createNullableField(TIME_FIELD),
    date: DATE_FIELD,
    tickedAt: TIMESTAMP_FIELD,
    // `null` for a tick from version 1.
    utcOffsetMin: createNullableField(
      createIntegerField(-MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN),
    ),
  },
};
