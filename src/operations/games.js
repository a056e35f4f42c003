import { findGameLevel, saveGameLevel } from '../database/gameLevels';
import { insertGameResult } from '../database/gameResults';
import { saveRecallOutcomes } from '../database/recallRecords';
import { incrementGamesCompleted } from '../database/sessions';
import { applyAccuracy } from '../domain/difficulty';
import { calculateAccuracy } from '../domain/scoring';
import { addSessionScore } from '../store/sessionSlice';
import { getLocalDate } from '../utils/dates';
import { commitWrite } from './commitWrite';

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
