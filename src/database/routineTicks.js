export const deleteRoutineTick = (transaction, { itemId, date }) =>
  transaction.execute(
    'DELETE FROM routineTicks WHERE date = ? AND itemId = ?',
    [date, itemId],
  );
