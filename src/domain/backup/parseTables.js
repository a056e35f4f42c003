import { RECORD_TYPES } from '../records';

/** Returns the records of `rows`, or `null` unless it is an array of valid rows. */
const parseRows = (fields, rows) => {
  if (!Array.isArray(rows)) {
    return null;
  }
  const records = [];
  for (const row of rows) {
    const record = row?.photo ? { photo: row.photo } : {};
    for (const [name, field] of Object.entries(fields)) {
      record[name] = row?.[name] ?? field.defaultValue;
      if (!field.isStorable(record[name])) {
        return null;
      }
    }
    records.push(record);
  }
  return records;
};

const hasDuplicateKey = (table, records) =>
  (RECORD_TYPES[table].uniqueKeys ?? [['id']]).some(fields => {
    const keys = records[table].map(record =>
      fields.map(field => record[field]).join(' '),
    );
    return new Set(keys).size < keys.length;
  });

const hasDanglingReference = (table, records) => {
  const { foreignKey } = RECORD_TYPES[table];
  if (!foreignKey) {
    return false;
  }
  const { field, parentTable } = foreignKey;
  const parentIds = new Set(records[parentTable].map(parent => parent.id));
  return records[table].some(
    record => record[field] !== null && !parentIds.has(record[field]),
  );
};

/**
 * Returns `{ records }`, which maps each table name to its valid records, or
 * `{ damagedTable }`, the name of the first missing or invalid table. Only the
 * tables and fields of `RECORD_TYPES` are read from `rowsByTable`.
 */
export const parseTables = rowsByTable => {
  const records = {};
  for (const [table, { fields }] of Object.entries(RECORD_TYPES)) {
    records[table] = parseRows(fields, rowsByTable[table]);
    if (
      records[table] === null ||
      hasDuplicateKey(table, records) ||
      hasDanglingReference(table, records)
    ) {
      return { damagedTable: table };
    }
  }
  return { records };
};
