import { selectRows } from './rows';

export const listTicksByDoseDate = (transaction, { date }) =>
  selectRows(transaction, 'SELECT * FROM doseTicks WHERE date = ?', [date]);

/**
 * Resolves the ticks whose dose or instant is in a date range, and each name's
 * latest tick before `endDate`, however old. `names` seeks from one name to the
 * next in the index, so the cost does not grow with the history.
 */
export const listCurrentTicks = (transaction, { startDate, endDate }) =>
  selectRows(
    transaction,
    `WITH RECURSIVE names (name) AS (
       SELECT min(name) FROM doseTicks
       UNION ALL
       SELECT (SELECT min(name) FROM doseTicks WHERE name > names.name)
       FROM names WHERE names.name IS NOT NULL
     )
     SELECT * FROM doseTicks WHERE rowid IN (
       SELECT rowid FROM doseTicks WHERE date BETWEEN ?1 AND ?2
       UNION ALL
       SELECT rowid FROM doseTicks WHERE tickedAt BETWEEN ?1 AND ?2
       UNION ALL
       SELECT (
         SELECT rowid FROM doseTicks WHERE name = names.name AND tickedAt < ?2
         ORDER BY tickedAt DESC LIMIT 1
       ) FROM names
     )`,
    [startDate, endDate],
  );

export const listNewestTicks = (transaction, { limit }) =>
  selectRows(
    transaction,
    'SELECT * FROM doseTicks ORDER BY tickedAt DESC, rowid DESC LIMIT ?',
    [limit],
  );

/** Resolves the ticks of the latest ticked date of a dose time, from `startDate` on. */
export const listLatestSlotTicks = (
  transaction,
  { medicationId, doseTime, startDate },
) =>
  selectRows(
    transaction,
    `WITH slotTicks AS (
       SELECT * FROM doseTicks WHERE date >= ? AND medicationId = ? AND doseTime = ?
     )
     SELECT * FROM slotTicks WHERE date = (SELECT max(date) FROM slotTicks)`,
    [startDate, medicationId, doseTime],
  );

/** Gives the ticks of `replacedId` from `startDate` on to `medicationId`. */
export const reassignTicks = (
  transaction,
  { replacedId, medicationId, startDate },
) =>
  transaction.execute(
    'UPDATE doseTicks SET medicationId = ? WHERE date >= ? AND medicationId = ?',
    [medicationId, startDate, replacedId],
  );

/** Resolves the distinct `{ medicationId, name, dose, date }` of an inclusive range, oldest first. */
export const listTickedDates = (transaction, { startDate, endDate }) =>
  selectRows(
    transaction,
    `SELECT DISTINCT medicationId, name, dose, date FROM doseTicks
     WHERE date BETWEEN ? AND ? ORDER BY date, name, dose`,
    [startDate, endDate],
  );
