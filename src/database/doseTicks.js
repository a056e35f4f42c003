import { insertRow, selectRows, updateRow } from './rows';

export const listDoseTicks = (transaction, date) =>
  selectRows(transaction, 'SELECT * FROM doseTicks WHERE date = ?', [date]);

export const insertDoseTick = (transaction, tick) =>
  insertRow(transaction, 'doseTicks', tick);

export const moveDoseTick = (transaction, id, doseTime) =>
  updateRow(transaction, 'doseTicks', id, { doseTime });

export const deleteDoseTick = (transaction, { medicationId, doseTime, date }) =>
  transaction.execute(
    'DELETE FROM doseTicks WHERE date = ? AND medicationId = ? AND doseTime = ?',
    [date, medicationId, doseTime],
  );

/** Resolves the distinct `{ medicationId, name, dose, date }` of an inclusive range, oldest first. */
export const listTickedDates = (transaction, { startDate, endDate }) =>
  selectRows(
    transaction,
    `SELECT DISTINCT medicationId, name, dose, date FROM doseTicks
     WHERE date BETWEEN ? AND ? ORDER BY date, name, dose`,
    [startDate, endDate],
  );
