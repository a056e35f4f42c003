// Reads and writes the records that the user edits. Three fields have the same
// meaning in every table: `order` is the user's order, `active` is false after
// a delete that keeps the record's history, and `updatedAt` is the last save.
import { hasField, RECORD_TYPES } from '../domain/records';
import { getLocalDate, getTimestamp } from '../utils/dates';
import { normalizeName } from '../utils/text';
import { deleteRow, insertRow, selectRow, selectRows, updateRow } from './rows';

const pickTableFields = (table, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => hasField(table, name)),
  );

const getUndeletedClause = table =>
  hasField(table, 'active') ? 'WHERE active' : '';

const findNextOrder = async (transaction, table) => {
  const [{ order }] = await transaction.execute(
    `SELECT coalesce(max("order") + 1, 0) AS "order" FROM ${table}`,
  );
  return order;
};

/** Resolves the record, or `null`. */
export const findRecord = (transaction, { table, id }) =>
  selectRow(transaction, `SELECT * FROM ${table} WHERE id = ?`, [id]);

/** Resolves the undeleted records, in the user's order if the table has one. */
export const listRecords = (transaction, { table }) =>
  selectRows(
    transaction,
    `SELECT * FROM ${table} ${getUndeletedClause(table)}
     ORDER BY ${hasField(table, 'order') ? '"order"' : 'rowid'}`,
  );

/**
 * Resolves the oldest undeleted record called `name`, or `null`. The names are
 * compared here, because SQLite folds the case of ASCII letters only.
 */
export const findRecordByName = async (transaction, { table, name }) => {
  const rows = await transaction.execute(
    `SELECT id, ${RECORD_TYPES[table].nameField} AS name
     FROM ${table} ${getUndeletedClause(table)} ORDER BY rowid`,
  );
  const normalizedName = normalizeName(name);
  const match = rows.find(row => normalizeName(row.name) === normalizedName);
  return match ? findRecord(transaction, { table, id: match.id }) : null;
};

/** Updates `record` if it has an id, and otherwise appends it. Resolves the id. */
export const saveRecordRow = async (transaction, table, { id, ...fields }) => {
  const updatedAt = getTimestamp();
  if (id) {
    await updateRow(transaction, table, id, {
      ...fields,
      ...pickTableFields(table, { updatedAt }),
    });
    return id;
  }
  const generatedFields = pickTableFields(table, {
    createdAt: updatedAt,
    createdDate: getLocalDate(),
    updatedAt,
  });
  if (hasField(table, 'order')) {
    generatedFields.order = await findNextOrder(transaction, table);
  }
  return insertRow(transaction, table, { ...fields, ...generatedFields });
};

export const deleteRecordRow = (transaction, table, id) =>
  hasField(table, 'active')
    ? updateRow(transaction, table, id, { active: false })
    : deleteRow(transaction, table, id);

export const saveRecordOrder = async (transaction, table, orderedIds) => {
  for (const [order, id] of orderedIds.entries()) {
    await updateRow(transaction, table, id, { order });
  }
};
