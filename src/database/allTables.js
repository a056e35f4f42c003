import { TABLE_NAMES } from '../domain/records';
import { insertRows, selectRows } from './rows';

/** Resolves an object that maps each table name to its records. */
export const readAllTables = async transaction => {
  const recordsByTable = {};
  for (const table of TABLE_NAMES) {
    recordsByTable[table] = await selectRows(
      transaction,
      `SELECT * FROM ${table} ORDER BY rowid`,
    );
  }
  return recordsByTable;
};

export const clearAllTables = async transaction => {
  for (const table of [...TABLE_NAMES].reverse()) {
    await transaction.execute(`DELETE FROM ${table}`);
  }
};

/** A table that `recordsByTable` omits ends up empty. */
export const replaceAllTables = async (transaction, recordsByTable) => {
  await clearAllTables(transaction);
  for (const table of TABLE_NAMES) {
    await insertRows(transaction, table, recordsByTable[table] ?? []);
  }
};
