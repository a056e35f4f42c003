import { parseRecord } from '../fieldRules';
import {
  FOREIGN_KEY_BY_TABLE,
  RULES_BY_TABLE,
  UNIQUE_KEYS_BY_TABLE,
} from './tableRules';

/** Returns the records of `rows`, or `null` unless it is an array of valid rows. */
const parseRows = (rules, rows) => {
  if (!Array.isArray(rows)) {
    return null;
  }
  const records = [];
  for (const row of rows) {
    const { record, errors } = parseRecord(rules, row ?? {});
    if (Object.keys(errors).length > 0) {
      return null;
    }
    records.push(record);
  }
  return records;
};

const hasDuplicateKey = (table, records) =>
  (UNIQUE_KEYS_BY_TABLE[table] ?? [['id']]).some(fields => {
    const keys = records[table].map(record =>
      fields.map(field => record[field]).join(' '),
    );
    return new Set(keys).size < keys.length;
  });

const hasDanglingReference = (table, records) => {
  const foreignKey = FOREIGN_KEY_BY_TABLE[table];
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
 * tables and fields of `RULES_BY_TABLE` are read from `rowsByTable`.
 */
export const parseTables = rowsByTable => {
  const records = {};
  for (const [table, rules] of Object.entries(RULES_BY_TABLE)) {
    records[table] = parseRows(rules, rowsByTable[table]);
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
