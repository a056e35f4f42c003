import { recordGameResult } from '../../src/operations/games';
import {
  endSession,
  skipGame,
  startSession,
} from '../../src/operations/session';
import { selectSession } from '../../src/store/sessionSlice';
import { getTimestamp } from '../../src/utils/dates';
import { describeWriteFaults } from './describeWriteFaults';
import { PERSON } from './scenario';

/** Records a perfect game, in the current session if one has started. */
const completeGame =
  (gameId, recallOutcomes = []) =>
  (dispatch, getState) =>
    dispatch(
      recordGameResult({
        gameId,
        sessionId: selectSession(getState()).id,
        level: 1,
        durationSec: 120,
        playedAt: getTimestamp(),
        score: { correctCount: 9, totalCount: 9 },
        recallOutcomes,
      }),
    );

const prepareSession = ({ store }) => store.dispatch(startSession(7));

describeWriteFaults({
  'recording a game that raises the level': completeGame('memoryMatch'),
  'recording a game with recall outcomes': completeGame('facesAndNames', [
    { id: PERSON.id, wasMissed: false },
  ]),
  'starting a session': startSession(7),
});

describeWriteFaults(
  {
    'recording a game of a session': completeGame('colorSequence'),
    'skipping a game': skipGame(),
    'ending a session': endSession(),
  },
  { prepareContext: prepareSession },
);
