import { buildObjectPlace, buildPerson } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { createRange } from '../utils/arrays';
import {
  isGameLocked,
  isGamePlayable,
  listRecallRecords,
  saveRecallOutcomes,
} from './recallRecords';

const buildPeople = useInGamesValues =>
  useInGamesValues.map(useInGames => buildPerson({ useInGames }));

const queryGame = async (records, query, gameId) => {
  const { runQuery } = await createTestStore({ records });
  return runQuery(transaction => query(transaction, gameId));
};

test.each([
  [[true, true], true],
  [[true, true, true], false],
  [[false, false, false], false],
])('people with useInGames=%j give isLocked=%s', async (values, expected) => {
  const records = { people: buildPeople(values) };

  expect(await queryGame(records, isGameLocked, 'facesAndNames')).toBe(
    expected,
  );
});

test.each([
  [2, true],
  [3, false],
  [4, false],
])('%i objects give isLocked=%s', async (objectCount, expected) => {
  const records = {
    objectPlaces: createRange(objectCount).map(() => buildObjectPlace()),
  };

  expect(await queryGame(records, isGameLocked, 'objectRecall')).toBe(expected);
});

test.each([
  [[true, false, false], false],
  [[true, true, false], true],
])('people with useInGames=%j give isPlayable=%s', async (values, expected) => {
  const records = { people: buildPeople(values) };

  expect(await queryGame(records, isGamePlayable, 'facesAndNames')).toBe(
    expected,
  );
});

test('a game without saved records is never locked', async () => {
  expect(await queryGame({}, isGameLocked, 'memoryMatch')).toBe(false);
});

test('a game without saved records is always playable', async () => {
  expect(await queryGame({}, isGamePlayable, 'memoryMatch')).toBe(true);
});

test('lists only the people who are used in games', async () => {
  const people = buildPeople([false, true]);

  const records = await queryGame(
    { people },
    listRecallRecords,
    'facesAndNames',
  );

  expect(records.map(record => record.id)).toEqual([people[1].id]);
});

test('an outcome changes only its own record', async () => {
  const objectPlaces = [buildObjectPlace(), buildObjectPlace()];
  const { runQuery } = await createTestStore({ records: { objectPlaces } });
  const lastAskedAt = '2027-01-08T15:00:00.000Z';
  const outcome = {
    id: objectPlaces[1].id,
    wasMissed: true,
    lastAskedAnswer: 'Bedside table',
  };

  const records = await runQuery(async transaction => {
    await saveRecallOutcomes(
      transaction,
      'objectRecall',
      [outcome],
      lastAskedAt,
    );
    return listRecallRecords(transaction, 'objectRecall');
  });

  expect(records).toMatchObject([
    { wasMissed: false, lastAskedAnswer: null, lastAskedAt: null },
    { ...outcome, lastAskedAt },
  ]);
});
