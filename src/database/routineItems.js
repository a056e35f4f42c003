import { selectRows } from './rows';

/** Resolves the active items in order, each with its `tickedAt` on `date` or `null`. */
export const listRoutineItems = (transaction, { date }) =>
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
