import { selectRows } from './rows';

/** Resolves the completed games from `startDate` to `endDate`, inclusive. */
export const listCompletedResults = (transaction, { startDate, endDate }) =>
  selectRows(
    transaction,
    `SELECT gameId, sessionId, accuracy, longestSpan, playedDate
     FROM gameResults
     WHERE skipped = 0 AND playedDate BETWEEN ? AND ?`,
    [startDate, endDate],
  );
