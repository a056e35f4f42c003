import { saveOrderedRow, saveRowOrder } from './orderedRows';
import { findRow, selectRows, updateRow } from './rows';

/** Resolves the active items in order, each with its `tickedAt` on `date` or `null`. */
export const listRoutineItems = (transaction, date) =>
  selectRows(
    transaction,
    `SELECT item.*, tick.tickedAt
     FROM routineItems AS item
     LEFT JOIN routineTicks AS tick ON tick.itemId = item.id AND tick.date = ?
     WHERE item.active ORDER BY item."order"`,
    [date],
  );

/** Resolves the date on which the first item was added, or `null`. */
export const findRoutineStartDate = async transaction => {
  const [{ startDate }] = await transaction.execute(
    'SELECT min(createdDate) AS startDate FROM routineItems',
  );
  return startDate;
};

export const findRoutineItem = (transaction, id) =>
  findRow(transaction, 'routineItems', id);

export const saveRoutineItemRow = (transaction, item) =>
  saveOrderedRow(transaction, 'routineItems', item);

export const saveRoutineOrder = (transaction, orderedIds) =>
  saveRowOrder(transaction, 'routineItems', orderedIds);

/** Takes the item off the routine and keeps its past ticks. */
export const deactivateRoutineItem = (transaction, id) =>
  updateRow(transaction, 'routineItems', id, { active: false });
