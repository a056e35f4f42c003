// Statements that the repositories share. Table and column names come from
// `tables.js`, and every value is a bound parameter.
import { splitIntoChunks } from '../utils/arrays';
import { getTimestamp } from '../utils/dates';
import { BOOLEAN_COLUMNS, COLUMNS_BY_TABLE, JSON_COLUMNS } from './tables';

const ROWS_PER_INSERT = 500;

const encodeValues = (record, columns) =>
  columns.map(column =>
    JSON_COLUMNS.includes(column)
      ? JSON.stringify(record[column])
      : record[column],
  );

/** Converts the boolean and JSON columns of `rows` in place. */
const decodeRows = rows => {
  const isSelected = column => rows.length > 0 && column in rows[0];
  for (const column of BOOLEAN_COLUMNS.filter(isSelected)) {
    for (const row of rows) {
      row[column] = row[column] === 1;
    }
  }
  for (const column of JSON_COLUMNS.filter(isSelected)) {
    for (const row of rows) {
      row[column] = JSON.parse(row[column]);
    }
  }
  return rows;
};

const getPresentColumns = (table, record) =>
  COLUMNS_BY_TABLE[table].filter(column => column in record);

/** Returns a version 4 UUID. Hermes has no `crypto`, so SQLite supplies the bytes. */
export const generateId = async transaction => {
  const [{ hex }] = await transaction.execute(
    'SELECT lower(hex(randomblob(16))) AS hex',
  );
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
};

export const selectRows = async (transaction, sql, parameters) =>
  decodeRows(await transaction.execute(sql, parameters));

/** Resolves the first row, or `null`. */
export const selectRow = async (transaction, sql, parameters) =>
  (await selectRows(transaction, sql, parameters))[0] ?? null;

export const findRow = (transaction, table, id) =>
  selectRow(transaction, `SELECT * FROM ${table} WHERE id = ?`, [id]);

/** All `records` must have the same keys. */
export const insertRows = async (transaction, table, records) => {
  for (const chunk of splitIntoChunks(records, ROWS_PER_INSERT)) {
    const columns = getPresentColumns(table, chunk[0]);
    const columnList = columns.map(column => `"${column}"`).join(', ');
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    await transaction.execute(
      `INSERT INTO ${table} (${columnList})
       VALUES ${chunk.map(() => placeholders).join(', ')}`,
      chunk.flatMap(record => encodeValues(record, columns)),
    );
  }
};

/** Inserts `record` under a new id and resolves that id. */
export const insertRow = async (transaction, table, record) => {
  const id = await generateId(transaction);
  await insertRows(transaction, table, [{ ...record, id }]);
  return id;
};

export const updateRow = async (transaction, table, id, changes) => {
  const columns = getPresentColumns(table, changes);
  const assignments = columns.map(column => `"${column}" = ?`).join(', ');
  const updatedRows = await transaction.execute(
    `UPDATE ${table} SET ${assignments} WHERE id = ? RETURNING id`,
    [...encodeValues(changes, columns), id],
  );
  if (updatedRows.length === 0) {
    throw new Error(`Table ${table} has no row with id=${id}`);
  }
};

/**
 * Updates `record` if it has an id and inserts it otherwise. Sets `createdAt`
 * and `updatedAt` in the tables that have them. Resolves the id.
 */
export const saveRow = async (transaction, table, record) => {
  const { id, ...fields } = record;
  const updatedAt = getTimestamp();
  if (!id) {
    return insertRow(transaction, table, {
      ...fields,
      createdAt: updatedAt,
      updatedAt,
    });
  }
  await updateRow(transaction, table, id, { ...fields, updatedAt });
  return id;
};

export const deleteRow = (transaction, table, id) =>
  transaction.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
