import { insertRow } from './rows';

export const insertRoutineTick = (transaction, tick) =>
  insertRow(transaction, 'routineTicks', tick);

export const deleteRoutineTick = (transaction, { itemId, date }) =>
  transaction.execute(
    'DELETE FROM routineTicks WHERE date = ? AND itemId = ?',
    [date, itemId],
  );
