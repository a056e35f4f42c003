import { findGameLevel, saveGameLevel } from '../database/gameLevels';
import { isPlayedDate } from '../database/gameResults';
import { saveRecallOutcomes } from '../database/recallRecords';
import { insertRow } from '../database/rows';
import { completeSession, incrementGamesCompleted } from '../database/sessions';
import { applyAccuracy, applyLevelOffer } from '../domain/difficulty';
import { calculateAccuracy, countMarks } from '../domain/scoring';
import { addSessionScore, selectSession } from '../store/sessionSlice';
import { getLocalDate } from '../utils/dates';
import { commitWrite } from './commitWrite';

/**
 * Commits a completed game with its level and its session, and resolves the next
 * level. `playedAt` is the completion time, so a later retry keeps the same date.
 */
export const recordGameResult =
  ({ marks, recallOutcomes, ...result }) =>
  async (dispatch, getState) => {
    const { gameId, sessionId, playedAt } = result;
    const score = countMarks(marks);
    const accuracy = calculateAccuracy(score);
    const playedDate = getLocalDate(new Date(playedAt));

    const updateSession = async transaction => {
      await incrementGamesCompleted(transaction, sessionId);
      if (gameId === selectSession(getState()).gameIds.at(-1)) {
        await completeSession(transaction, sessionId, playedDate);
      }
    };

    const writeResult = async transaction => {
      const wasDatePlayed = await isPlayedDate(transaction, playedDate);
      await insertRow(transaction, 'gameResults', {
        ...result,
        accuracy,
        playedDate,
        skipped: false,
      });
      const gameLevel = applyAccuracy(
        await findGameLevel(transaction, gameId),
        accuracy,
      );
      await saveGameLevel(transaction, gameId, gameLevel);
      await saveRecallOutcomes(transaction, gameId, recallOutcomes, playedAt);
      if (sessionId) {
        await updateSession(transaction);
      }
      return { nextLevel: gameLevel.level, isFirstOfDate: !wasDatePlayed };
    };

    const { nextLevel, isFirstOfDate } = await dispatch(
      commitWrite(writeResult),
    );
    if (sessionId) {
      dispatch(addSessionScore({ gameId, score, isFirstOfDate }));
    }
    return nextLevel;
  };

/** Applies the player's own choice. `direction` is 'harder' or 'easier'. */
export const changeGameLevel = (gameId, direction) =>
  commitWrite(async transaction => {
    const { level } = await findGameLevel(transaction, gameId);
    await saveGameLevel(transaction, gameId, applyLevelOffer(level, direction));
  });
