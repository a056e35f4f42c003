import { RECORD_TYPES } from '../records';
import { InvalidBackupError } from './InvalidBackupError';

// A restore merges dose ticks by id, so the largest table needs no key set.
const listUniqueKeys = table =>
  table === 'doseTicks' ? [] : (RECORD_TYPES[table].uniqueKeys ?? [['id']]);

const areStorable = (table, records) => {
  const { fields, isStorableRecord = () => true } = RECORD_TYPES[table];
  return (
    Object.entries(fields).every(([name, field]) =>
      records.every(record => field.isStorable(record[name])),
    ) && records.every(record => isStorableRecord(record))
  );
};

/**
 * Returns `validateRecords(table, records)`, which throws unless the database
 * would accept `records` after those of its earlier calls.
 */
export const createRecordValidator = () => {
  const keySets = {};
  const getKeySet = (table, fieldNames) =>
    (keySets[[table, ...fieldNames].join()] ??= new Set());

  /** Returns `false` if a key was already present. */
  const addUniqueKeys = (table, records) =>
    listUniqueKeys(table).every(fieldNames => {
      const keys = getKeySet(table, fieldNames);
      const expectedSize = keys.size + records.length;
      for (const record of records) {
        keys.add(fieldNames.map(name => record[name]).join());
      }
      return keys.size === expectedSize;
    });

  const haveParents = (table, records) => {
    const { foreignKey } = RECORD_TYPES[table];
    if (!foreignKey) {
      return true;
    }
    const parentIds = getKeySet(foreignKey.parentTable, ['id']);
    return records
      .map(record => record[foreignKey.field])
      .every(parentId => parentId === null || parentIds.has(parentId));
  };

  return (table, records) => {
    const isValid =
      areStorable(table, records) &&
      addUniqueKeys(table, records) &&
      haveParents(table, records);
    if (!isValid) {
      throw new InvalidBackupError('damaged', table);
    }
  };
};
