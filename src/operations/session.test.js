import {
  buildGameResult,
  buildPerson,
  buildSession,
} from '../../dev/scenarios/records';
import { buildGameOutcome } from '../../test/buildGameOutcome';
import { createTestStore } from '../../test/createTestServices';
import { closeOpenSessions, hasCompletedSession } from '../database/sessions';
import { loadPlayHistory } from '../queries/playHistory';
import {
  advanceSession,
  selectSession,
  stopSession,
} from '../store/sessionSlice';
import { recordGameResult } from './games';
import { endSession, skipGame, startSession } from './session';

const CURRENT_DATE = '2027-01-08';

const STEP_THUNKS = {
  play: (dispatch, getState) => {
    const { id: sessionId, gameIds, gameIndex } = selectSession(getState());
    const gameId = gameIds[gameIndex];
    const marks = [true, false, false, false];
    return dispatch(
      recordGameResult(buildGameOutcome({ gameId, sessionId, marks })),
    );
  },
  next: advanceSession(),
  skip: skipGame(),
  stop: dispatch => {
    dispatch(stopSession());
    return dispatch(endSession());
  },
  restart: startSession(5),
};

/** Starts a session of two games and takes `steps`, which are keys of `STEP_THUNKS`. */
const runSession = async (steps, records) => {
  const context = await createTestStore({ records });
  await context.store.dispatch(startSession(5));
  for (const step of steps) {
    await context.store.dispatch(STEP_THUNKS[step]);
  }
  return { ...context, session: selectSession(context.store.getState()) };
};

test.each([
  [['play', 'next', 'play'], true],
  [['play', 'next', 'play', 'stop'], true],
  [['play', 'next', 'skip'], true],
  [['skip', 'play'], true],
  [['play', 'stop'], false],
  [['play', 'next', 'stop'], false],
  [['skip', 'skip'], false],
])('after %j the day has a completed session: %s', async (steps, expected) => {
  const { runQuery } = await runSession(steps);

  expect(await runQuery(hasCompletedSession, { date: CURRENT_DATE })).toBe(
    expected,
  );
});

test('skipping a game before the last one does not complete the session', async () => {
  const { store, readTables } = await createTestStore();
  await store.dispatch(startSession(7));

  for (const step of ['play', 'next', 'skip']) {
    await store.dispatch(STEP_THUNKS[step]);
  }

  expect((await readTables()).sessions).toMatchObject([
    { completedDate: null },
  ]);
});

test('a completed session does not count on the next day', async () => {
  const { runQuery } = await runSession(['skip', 'play']);

  expect(await runQuery(hasCompletedSession, { date: '2027-01-09' })).toBe(
    false,
  );
});

test.each([
  [['play', 'stop'], true],
  [['play', 'next', 'play', 'stop'], false],
])('after %j the session is stopped early: %s', async (steps, expected) => {
  const { session } = await runSession(steps);

  expect(session.isStoppedEarly).toBe(expected);
});

test('each session counts only its own completed games', async () => {
  const steps = ['play', 'next', 'play', 'restart', 'skip', 'play'];

  const { readTables } = await runSession(steps);

  expect((await readTables()).sessions).toMatchObject([
    { gamesCompleted: 2 },
    { gamesCompleted: 1 },
  ]);
});

test("the summary's score and the stored accuracy come from the same marks", async () => {
  const { session, readTables } = await runSession(['play']);

  expect(Object.values(session.scoresByGameId)).toEqual([
    { correctCount: 1, totalCount: 4 },
  ]);
  expect((await readTables()).gameResults).toMatchObject([{ accuracy: 0.25 }]);
});

test.each([
  [{ playedDate: '2027-01-07' }, true],
  [{ playedDate: CURRENT_DATE, skipped: true }, true],
  [{ playedDate: '2027-01-09' }, true],
  [{ playedDate: CURRENT_DATE }, false],
])(
  'after an earlier result %j the plant grows: %s',
  async (fields, expected) => {
    const { session } = await runSession(['play', 'next', 'play'], {
      gameResults: [buildGameResult(fields)],
    });

    expect(session.hasAddedPlayedDate).toBe(expected);
  },
);

test('a skipped game changes neither a level nor the streak', async () => {
  const { readTables, runQuery } = await runSession(['skip']);

  const history = await runQuery(loadPlayHistory, {
    currentDate: CURRENT_DATE,
  });

  expect(history.streak).toBe(0);
  expect((await readTables()).gameLevels).toEqual([]);
});

test('skipped games are replaced in the next session', async () => {
  const { session } = await runSession(['skip', 'skip', 'restart']);

  expect([...session.gameIds].sort()).toEqual(['categorySort', 'wordRecall']);
});

test.each([
  [2, true],
  [1, false],
])(
  'with %i of 3 people on, a session offers Faces & Names: %s',
  async (onCount, expected) => {
    const people = ['Rosa', 'Sam', 'Tom'].map((name, index) =>
      buildPerson({ name, useInGames: index < onCount }),
    );
    const steps = Array(3).fill(['skip', 'skip', 'restart']).flat();

    const { session } = await runSession(steps, { people });

    expect(session.gameIds.includes('facesAndNames')).toBe(expected);
  },
);

test('the order of the games depends on chance', async () => {
  const firstGameIds = new Set();

  for (const randomSeed of [1, 2, 3, 4, 5, 6]) {
    const { store } = await createTestStore({ device: { randomSeed } });
    await store.dispatch(startSession(5));
    firstGameIds.add(selectSession(store.getState()).gameIds[0]);
  }

  expect(firstGameIds).toEqual(new Set(['memoryMatch', 'colorSequence']));
});

test('each session left open is closed at its own last result, or at its start', async () => {
  const sessions = [
    buildSession({ endedAt: null }),
    buildSession({ endedAt: null }),
    buildSession({ endedAt: '2026-03-01T12:00:00.000Z' }),
  ];
  const gameResults = ['2027-01-06', '2027-01-07'].map(playedDate =>
    buildGameResult({ sessionId: sessions[0].id, playedDate }),
  );
  const { runQuery, readTables } = await createTestStore({
    records: { sessions, gameResults },
  });

  await runQuery(closeOpenSessions);

  expect((await readTables()).sessions.map(({ endedAt }) => endedAt)).toEqual([
    gameResults[1].playedAt,
    sessions[1].startedAt,
    sessions[2].endedAt,
  ]);
});
