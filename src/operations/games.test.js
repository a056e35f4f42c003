import {
  buildGameLevel,
  buildGameResult,
  buildPerson,
} from '../../dev/scenarios/records';
import { buildGameOutcome } from '../../test/buildGameOutcome';
import { createTestStore } from '../../test/createTestServices';
import { loadGameSetup, loadGameStatuses } from '../queries/games';
import { changeGameLevel, recordGameResult } from './games';

const GAME_LEVELS = ['memoryMatch', 'wordRecall'].map(gameId =>
  buildGameLevel({ gameId, level: 5, recentAccuracies: [1, 1] }),
);

const createLevelStore = () =>
  createTestStore({ records: { gameLevels: GAME_LEVELS } });

test('a result stores the share of correct marks and the longest span', async () => {
  const { store, readTables } = await createTestStore();
  const marks = [true, false, true, true];

  await store.dispatch(
    recordGameResult(buildGameOutcome({ marks, longestSpan: 4 })),
  );

  expect((await readTables()).gameResults).toMatchObject([
    { accuracy: 0.75, longestSpan: 4, skipped: false },
  ]);
});

test("a result changes only its own game's level, and resolves it", async () => {
  const { store, readTables } = await createLevelStore();

  const nextLevel = await store.dispatch(
    recordGameResult(buildGameOutcome({ gameId: 'wordRecall' })),
  );

  expect(nextLevel).toBe(6);
  expect((await readTables()).gameLevels).toEqual([
    GAME_LEVELS[0],
    { gameId: 'wordRecall', level: 6, recentAccuracies: [1, 1, 1] },
  ]);
});

test('a result stores its recall outcomes', async () => {
  const people = [buildPerson(), buildPerson()];
  const { store, readTables } = await createTestStore({ records: { people } });
  const outcome = buildGameOutcome({
    gameId: 'facesAndNames',
    recallOutcomes: [{ id: people[1].id, wasMissed: true }],
  });

  await store.dispatch(recordGameResult(outcome));

  expect((await readTables()).people).toMatchObject([
    { wasMissed: false, lastAskedAt: null },
    { wasMissed: true, lastAskedAt: outcome.playedAt },
  ]);
});

test('"Make it harder" moves one game by two levels and clears its accuracies', async () => {
  const { store, readTables } = await createLevelStore();

  await store.dispatch(changeGameLevel('wordRecall', 'harder'));

  expect((await readTables()).gameLevels).toEqual([
    GAME_LEVELS[0],
    { gameId: 'wordRecall', level: 7, recentAccuracies: [] },
  ]);
});

test("the best span is the largest of the game's own results", async () => {
  const gameResults = [
    buildGameResult({ gameId: 'wordRecall', longestSpan: 5 }),
    buildGameResult({ gameId: 'wordRecall', longestSpan: 4 }),
    buildGameResult({ gameId: 'numberSequence', longestSpan: 8 }),
  ];
  const { runQuery } = await createTestStore({ records: { gameResults } });

  const setup = await runQuery(loadGameSetup, { gameId: 'wordRecall' });

  expect(setup.bestSpan).toBe(5);
});

test('the last played date is that of the latest result that was not skipped', async () => {
  const gameResults = [
    buildGameResult({ playedDate: '2027-01-02' }),
    buildGameResult({ playedDate: '2027-01-04' }),
    buildGameResult({ playedDate: '2027-01-06', skipped: true }),
    buildGameResult({ playedDate: '2027-01-07', gameId: 'wordRecall' }),
  ];
  const { runQuery } = await createTestStore({ records: { gameResults } });

  const statuses = await runQuery(loadGameStatuses);

  expect(statuses.find(({ gameId }) => gameId === 'memoryMatch')).toMatchObject(
    {
      lastPlayedDate: '2027-01-04',
      lastOfferedAt: gameResults[2].playedAt,
    },
  );
});
