import { buildGameOutcome } from '../../test/buildGameOutcome';
import { createTestStore } from '../../test/createTestServices';
import { hasCompletedSession } from '../database/sessions';
import { advanceSession, selectSession } from '../store/sessionSlice';
import { recordGameResult } from './games';
import { startSession } from './session';

test.each([
  [7, [false, false, true]],
  [10, [false, false, false, true]],
])(
  'only the last game completes a session of %i minutes',
  async (lengthMin, expectedStates) => {
    const { store, runQuery } = await createTestStore();
    await store.dispatch(startSession(lengthMin));
    const { id: sessionId, gameIds } = selectSession(store.getState());
    const completionStates = [];

    for (const gameId of gameIds) {
      await store.dispatch(
        recordGameResult(buildGameOutcome({ gameId, sessionId })),
      );
      completionStates.push(
        await runQuery(hasCompletedSession, { date: '2027-01-08' }),
      );
      store.dispatch(advanceSession());
    }

    expect(completionStates).toEqual(expectedStates);
  },
);
