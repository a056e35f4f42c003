import { findGameLevel, saveGameLevel } from '../database/gameLevels';
import { insertGameResult, listGameActivity } from '../database/gameResults';
import {
  isGameLocked,
  listRecallRecords,
  saveRecallOutcomes,
} from '../database/recallRecords';
import { incrementGamesCompleted } from '../database/sessions';
import { applyAccuracy } from '../domain/difficulty';
import { calculateAccuracy } from '../domain/scoring';
import { addSessionScore } from '../store/sessionSlice';
import { getLocalDate } from '../utils/dates';
import { commitWrite } from './commitWrite';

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

export const loadGameSetup = async (transaction, gameId) => ({
  level: (await findGameLevel(transaction, gameId)).level,
  records: await listRecallRecords(transaction, gameId),
});

/**
 * Commits a completed game with its next level and its session's count.
 * `playedAt` is the completion time, so a later retry keeps the same date.
 */
export const recordGameResult =
  ({ score, recallOutcomes, ...result }) =>
  async dispatch => {
    const { gameId, sessionId, playedAt } = result;
    const accuracy = calculateAccuracy(score);
    const playedDate = getLocalDate(new Date(playedAt));

    await dispatch(
      commitWrite(async transaction => {
        await insertGameResult(transaction, {
          ...result,
          accuracy,
          playedDate,
          skipped: false,
        });
        const gameLevel = await findGameLevel(transaction, gameId);
        await saveGameLevel(
          transaction,
          gameId,
          applyAccuracy(gameLevel, accuracy),
        );
        await saveRecallOutcomes(transaction, gameId, recallOutcomes, playedAt);
        if (sessionId) {
          await incrementGamesCompleted(transaction, sessionId);
        }
      }),
    );
    if (sessionId) {
      dispatch(addSessionScore({ gameId, score }));
    }
  };
