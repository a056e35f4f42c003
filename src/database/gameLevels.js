import { MIN_LEVEL } from '../constants/games';
import { selectRow } from './rows';

/** A game that was never completed is at `MIN_LEVEL`. */
export const findGameLevel = async (transaction, gameId) => {
  const gameLevel = await selectRow(
    transaction,
    'SELECT level, recentAccuracies FROM gameLevels WHERE gameId = ?',
    [gameId],
  );
  return gameLevel ?? { level: MIN_LEVEL, recentAccuracies: [] };
};

export const saveGameLevel = (
  transaction,
  gameId,
  { level, recentAccuracies },
) =>
  transaction.execute(
    `INSERT OR REPLACE INTO gameLevels (gameId, level, recentAccuracies)
     VALUES (?, ?, ?)`,
    [gameId, level, JSON.stringify(recentAccuracies)],
  );
