import { changeGameLevel, recordGameResult } from '../../src/operations/games';
import {
  endSession,
  skipGame,
  startSession,
} from '../../src/operations/session';
import { advanceSession, selectSession } from '../../src/store/sessionSlice';
import { buildGameOutcome } from '../buildGameOutcome';
import { describeWriteFaults } from './describeWriteFaults';
import { PERSON } from './scenario';

/** Records a perfect game, in the current session if one has started. */
const completeGame =
  (gameId, recallOutcomes = []) =>
  (dispatch, getState) =>
    dispatch(
      recordGameResult(
        buildGameOutcome({
          gameId,
          sessionId: selectSession(getState()).id,
          recallOutcomes,
        }),
      ),
    );

describeWriteFaults({
  'recording a game that raises the level': completeGame('memoryMatch'),
  'recording a game with recall outcomes': completeGame('facesAndNames', [
    { id: PERSON.id, wasMissed: false },
  ]),
  'making a game harder': changeGameLevel('wordRecall', 'harder'),
  'starting a session': startSession(7),
});

const completeSessionGame = (dispatch, getState) => {
  const { gameIds, gameIndex } = selectSession(getState());
  return dispatch(completeGame(gameIds[gameIndex]));
};

describeWriteFaults(
  {
    'recording the last game of a session': completeSessionGame,
    'skipping the last game of a session': skipGame(),
    'ending a session': endSession(),
  },
  {
    prepareContext: async ({ store }) => {
      await store.dispatch(startSession(5));
      await store.dispatch(completeSessionGame);
      store.dispatch(advanceSession());
    },
  },
);
