import { findGameLevel } from '../database/gameLevels';
import { insertRow } from '../database/rows';
import { closeSession, completeSession } from '../database/sessions';
import { selectSessionGames } from '../domain/sessionSelection';
import { loadGameStatuses } from '../queries/games';
import {
  advanceSession,
  initializeSession,
  selectHasSessionScore,
  selectSession,
} from '../store/sessionSlice';
import { getLocalDate, getTimestamp } from '../utils/dates';
import { shuffleItems } from '../utils/random';
import { commitWrite } from './commitWrite';

export const startSession =
  lengthMin =>
  async (dispatch, getState, { random }) => {
    const session = await dispatch(
      commitWrite(async transaction => {
        const gameIds = selectSessionGames(
          await loadGameStatuses(transaction),
          lengthMin,
        );
        const id = await insertRow(transaction, 'sessions', {
          lengthMin,
          startedAt: getTimestamp(),
        });
        return { id, gameIds: shuffleItems(gameIds, random) };
      }),
    );
    dispatch(initializeSession(session));
  };

/**
 * Records the current game as skipped, which affects only session selection.
 * Skipping the last game completes a session that has a completed game.
 */
export const skipGame = () => async (dispatch, getState) => {
  const { id: sessionId, gameIds, gameIndex } = selectSession(getState());
  const gameId = gameIds[gameIndex];
  const playedDate = getLocalDate();

  await dispatch(
    commitWrite(async transaction => {
      const { level } = await findGameLevel(transaction, gameId);
      await insertRow(transaction, 'gameResults', {
        gameId,
        sessionId,
        level,
        accuracy: 0,
        durationSec: 0,
        playedAt: getTimestamp(),
        playedDate,
        skipped: true,
      });
      if (gameId === gameIds.at(-1) && selectHasSessionScore(getState())) {
        await completeSession(transaction, sessionId, playedDate);
      }
    }),
  );
  dispatch(advanceSession());
};

export const endSession = () => (dispatch, getState) => {
  const { id } = selectSession(getState());
  return dispatch(
    commitWrite(transaction => closeSession(transaction, id, getTimestamp())),
  );
};
