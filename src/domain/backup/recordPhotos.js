import { RECORD_TYPES } from '../records';

export const listRecordPhotoNames = (table, records) => {
  const { photoField } = RECORD_TYPES[table];
  return photoField
    ? records.map(record => record[photoField]).filter(Boolean)
    : [];
};

/** Replaces each photo name with its value in `valuesByName`, or with `null`. */
export const replacePhotoNames = (table, records, valuesByName) => {
  const { photoField } = RECORD_TYPES[table];
  return photoField
    ? records.map(record => ({
        ...record,
        [photoField]: valuesByName.get(record[photoField]) ?? null,
      }))
    : records;
};
