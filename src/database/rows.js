// Statements that all tables share. Table and column names come from the record
// definitions, and every value is a bound parameter.
import { hasField, RECORD_TYPES } from '../domain/records';
import { splitIntoChunks } from '../utils/arrays';

const ROWS_PER_INSERT = 500;

const DECODERS = { boolean: value => value === 1, json: JSON.parse };

// A column name has the same encoding in every table, so a join decodes too.
const ENCODINGS_BY_COLUMN = new Map(
  Object.values(RECORD_TYPES)
    .flatMap(({ fields }) => Object.entries(fields))
    .filter(([, field]) => field.encoding)
    .map(([column, field]) => [column, field.encoding]),
);

const encodeValues = (record, columns) =>
  columns.map(column =>
    ENCODINGS_BY_COLUMN.get(column) === 'json'
      ? JSON.stringify(record[column])
      : record[column],
  );

/** Mutates `rows`: copying thousands of them would double the memory. */
const decodeRows = rows => {
  for (const [column, encoding] of ENCODINGS_BY_COLUMN) {
    if (rows.length > 0 && column in rows[0]) {
      for (const row of rows) {
        row[column] = DECODERS[encoding](row[column]);
      }
    }
  }
  return rows;
};

const listColumns = (table, record) => {
  const columns = Object.keys(record);
  const unknownKey = columns.find(column => !hasField(table, column));
  if (unknownKey !== undefined) {
    throw new Error(`key=${unknownKey} is not a column of table=${table}`);
  }
  return columns;
};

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

/** All `records` must have the same keys. */
export const insertRows = async (transaction, table, records) => {
  for (const chunk of splitIntoChunks(records, ROWS_PER_INSERT)) {
    const columns = listColumns(table, chunk[0]);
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
  const columns = listColumns(table, changes);
  const assignments = columns.map(column => `"${column}" = ?`).join(', ');
  const updatedRows = await transaction.execute(
    `UPDATE ${table} SET ${assignments} WHERE id = ? RETURNING id`,
    [...encodeValues(changes, columns), id],
  );
  if (updatedRows.length === 0) {
    throw new Error(`table=${table} has no row with id=${id}`);
  }
};

export const deleteRow = (transaction, table, id) =>
  transaction.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
