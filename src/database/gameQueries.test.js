import {
  buildGameLevel,
  buildGameResult,
  buildSession,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { findGameLevel } from './gameLevels';
import { findBestSpan, listGameActivity } from './gameResults';
import { closeOpenSessions, hasCompletedSession } from './sessions';

describe('after Color Sequence and Word Recall were played', () => {
  const RECORDS = {
    gameLevels: [
      buildGameLevel({ gameId: 'colorSequence', level: 4 }),
      buildGameLevel({ gameId: 'wordRecall', level: 7 }),
    ],
    gameResults: [
      buildGameResult({ gameId: 'colorSequence', longestSpan: 5 }),
      buildGameResult({ gameId: 'wordRecall', longestSpan: 7 }),
    ],
  };

  let runQuery;

  beforeEach(async () => {
    ({ runQuery } = await createTestStore({ records: RECORDS }));
  });

  test.each([
    ['colorSequence', 4],
    ['numberSequence', 1],
    ['wordRecall', 7],
  ])('%s is at level %i', async (gameId, expectedLevel) => {
    expect((await runQuery(findGameLevel, gameId)).level).toBe(expectedLevel);
  });

  test('Number Sequence has no best span', async () => {
    expect(await runQuery(findBestSpan, 'numberSequence')).toBeNull();
  });

  test('Number Sequence was neither offered nor played', async () => {
    expect(await runQuery(listGameActivity)).toContainEqual({
      gameId: 'numberSequence',
      lastOfferedAt: null,
      lastPlayedDate: null,
    });
  });
});

test('a session completed on a later date does not complete today', async () => {
  const { runQuery } = await createTestStore({
    records: { sessions: [buildSession({ completedDate: '2031-01-01' })] },
  });

  expect(await runQuery(hasCompletedSession, { date: '2027-01-08' })).toBe(
    false,
  );
});

test("an open session does not end at a later session's result", async () => {
  const sessions = [buildSession({ endedAt: null }), buildSession()];
  const gameResults = [buildGameResult({ sessionId: sessions[1].id })];
  const { runQuery, readTables } = await createTestStore({
    records: { sessions, gameResults },
  });

  await runQuery(closeOpenSessions);

  expect((await readTables()).sessions[0].endedAt).toBe(sessions[0].startedAt);
});
