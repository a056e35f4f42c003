import { RECORD_TYPES, TABLE_NAMES } from '../records';
import { InvalidBackupError } from './InvalidBackupError';
import { upgradeRecords } from './upgrades';

const parseRows = (table, rows) => {
  if (!Array.isArray(rows)) {
    throw new InvalidBackupError('damaged', table);
  }
  const fields = Object.entries(RECORD_TYPES[table].fields);
  return rows.map(row => {
    const record = {};
    for (const [name, field] of fields) {
      record[name] = row?.[name] ?? field.defaultValue;
    }
    return record;
  });
};

/**
 * Upgrades a document's `records` and returns `{ table, records }` for each of
 * its tables, in dependency order. Each record has exactly the fields of its
 * definition. Their values are not validated yet.
 */
export const parseTables = ({ formatVersion, records }) => {
  const rowsByTable = upgradeRecords(records ?? {}, formatVersion);
  const tables = TABLE_NAMES.filter(table => Object.hasOwn(rowsByTable, table));
  if (tables.length === 0 || tables.length < Object.keys(rowsByTable).length) {
    throw new InvalidBackupError('damaged');
  }
  return tables.map(table => ({
    table,
    records: parseRows(table, rowsByTable[table]),
  }));
};
