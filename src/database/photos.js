import { PHOTO_TABLE_NAMES, RECORD_TYPES } from '../domain/records';
import { generateId } from './rows';

/** Resolves the file name of each photo that a record of any type uses. */
export const listUsedPhotoNames = async transaction => {
  const rows = await transaction.execute(
    PHOTO_TABLE_NAMES.map(
      table =>
        `SELECT ${RECORD_TYPES[table].photoField} AS photoName FROM ${table}`,
    ).join(' UNION '),
  );
  return rows.map(row => row.photoName).filter(Boolean);
};

export const generatePhotoName = async transaction =>
  `${await generateId(transaction)}.jpg`;
