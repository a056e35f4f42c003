import { findGameLevel } from '../database/gameLevels';
import { listGameActivity } from '../database/gameResults';
import { isGameLocked, listRecallRecords } from '../database/recallRecords';

/** Resolves `{ gameId, lastOfferedAt, lastPlayedDate, isLocked }` per game. */
export const loadGameStatuses = async transaction => {
  const statuses = [];
  for (const activity of await listGameActivity(transaction)) {
    statuses.push({
      ...activity,
      isLocked: await isGameLocked(transaction, activity.gameId),
    });
  }
  return statuses;
};

export const loadGameSetup = async (transaction, { gameId }) => ({
  level: (await findGameLevel(transaction, gameId)).level,
  records: await listRecallRecords(transaction, gameId),
});
