import { GAME_IDS } from '../constants/games';
import { selectRow, selectRows } from './rows';

export const isPlayedDate = async (transaction, date) =>
  (await selectRow(
    transaction,
    'SELECT id FROM gameResults WHERE skipped = 0 AND playedDate = ? LIMIT 1',
    [date],
  )) !== null;

/** Resolves the game's largest `longestSpan`, or `null` without one. */
export const findBestSpan = async (transaction, gameId) => {
  const [{ bestSpan }] = await transaction.execute(
    'SELECT max(longestSpan) AS bestSpan FROM gameResults WHERE gameId = ?',
    [gameId],
  );
  return bestSpan;
};

/**
 * Resolves one row per game. `lastOfferedAt` counts skipped games and
 * `lastPlayedDate` does not. Both are `null` without a result.
 */
export const listGameActivity = transaction =>
  selectRows(
    transaction,
    `SELECT
       game.value AS gameId,
       (SELECT max(playedAt) FROM gameResults
        WHERE gameId = game.value) AS lastOfferedAt,
       (SELECT playedDate FROM gameResults
        WHERE gameId = game.value AND NOT skipped
        ORDER BY playedAt DESC LIMIT 1) AS lastPlayedDate
     FROM json_each(?) AS game`,
    [JSON.stringify(GAME_IDS)],
  );
