// Statements for the tables whose rows the user puts in order.
import { saveRow, updateRow } from './rows';

/** Like `saveRow`, and a new record goes last. */
export const saveOrderedRow = async (transaction, table, record) => {
  if (record.id) {
    return saveRow(transaction, table, record);
  }
  const [{ order }] = await transaction.execute(
    `SELECT coalesce(max("order") + 1, 0) AS "order" FROM ${table}`,
  );
  return saveRow(transaction, table, { ...record, order });
};

export const saveRowOrder = async (transaction, table, orderedIds) => {
  for (const [order, id] of orderedIds.entries()) {
    await updateRow(transaction, table, id, { order });
  }
};
