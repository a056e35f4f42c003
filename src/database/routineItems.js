import { selectRows } from './rows';

/**
 * Resolves the active items in order. Each has its `tickedAt` on `date` and its
 * `previousTickedAt` on the day before, or `null`.
 */
export const listRoutineItems = (transaction, { date }) =>
  selectRows(
    transaction,
    `SELECT item.*,
       (SELECT tickedAt FROM routineTicks
        WHERE date = ?1 AND itemId = item.id) AS tickedAt,
       (SELECT tickedAt FROM routineTicks
        WHERE date = date(?1, '-1 day') AND itemId = item.id) AS previousTickedAt
     FROM routineItems AS item
     WHERE item.active ORDER BY item."order"`,
    [date],
  );
