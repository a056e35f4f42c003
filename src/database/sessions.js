import { selectRow, updateRow } from './rows';

export const incrementGamesCompleted = (transaction, id) =>
  transaction.execute(
    'UPDATE sessions SET gamesCompleted = gamesCompleted + 1 WHERE id = ?',
    [id],
  );

export const completeSession = (transaction, id, completedDate) =>
  updateRow(transaction, 'sessions', id, { completedDate });

export const closeSession = (transaction, id, endedAt) =>
  updateRow(transaction, 'sessions', id, { endedAt });

export const hasCompletedSession = async (transaction, { date }) =>
  (await selectRow(
    transaction,
    'SELECT id FROM sessions WHERE completedDate = ? LIMIT 1',
    [date],
  )) !== null;

/** Ends each open session at its last result, or at its start if it has none. */
export const closeOpenSessions = transaction =>
  transaction.execute(
    `UPDATE sessions
     SET endedAt = coalesce(
       (SELECT max(playedAt) FROM gameResults WHERE sessionId = sessions.id),
       startedAt)
     WHERE endedAt IS NULL`,
  );
