import { findGameLevel } from '../database/gameLevels';
import { findBestSpan, listGameActivity } from '../database/gameResults';
import {
  isGameLocked,
  isGamePlayable,
  listRecallRecords,
} from '../database/recallRecords';

/** Resolves `{ gameId, lastOfferedAt, lastPlayedDate, isLocked, isPlayable }` per game. */
export const loadGameStatuses = async transaction => {
  const statuses = [];
  for (const activity of await listGameActivity(transaction)) {
    statuses.push({
      ...activity,
      isLocked: await isGameLocked(transaction, activity.gameId),
      isPlayable: await isGamePlayable(transaction, activity.gameId),
    });
  }
  return statuses;
};

export const loadGameSetup = async (transaction, { gameId }) => ({
  level: (await findGameLevel(transaction, gameId)).level,
  bestSpan: await findBestSpan(transaction, gameId),
  isPlayable: await isGamePlayable(transaction, gameId),
  records: await listRecallRecords(transaction, gameId),
});
