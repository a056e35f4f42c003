import { TABLE_NAMES } from '../domain/records';
import { selectRows } from './rows';

export const countAllRows = async transaction => {
  const counts = TABLE_NAMES.map(table => `(SELECT count(*) FROM ${table})`);
  const [{ rowCount }] = await transaction.execute(
    `SELECT ${counts.join(' + ')} AS rowCount`,
  );
  return rowCount;
};

/** Resolves `records` in insertion order, and the `lastRowId` to continue after. */
export const readTablePage = async (
  transaction,
  { table, afterRowId, limit },
) => {
  const rows = await selectRows(
    transaction,
    `SELECT rowid AS rowId, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [afterRowId, limit],
  );
  return {
    records: rows.map(({ rowId: _, ...record }) => record),
    lastRowId: rows.at(-1)?.rowId,
  };
};

/** `tables` must be in the order of `TABLE_NAMES`. */
export const clearTables = async (transaction, tables) => {
  for (const table of [...tables].reverse()) {
    await transaction.execute(`DELETE FROM ${table}`);
  }
};

export const clearAllTables = transaction =>
  clearTables(transaction, TABLE_NAMES);
