import {
  buildGameResult,
  buildSession,
  getRelativeDate,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { createRange } from '../utils/arrays';
import { getLocalDate, getTimestamp } from '../utils/dates';
import { loadDomainProgress, loadProgress } from './progress';

const buildDatedResult = (dayOffset, fields) =>
  buildGameResult({ playedDate: getRelativeDate(dayOffset), ...fields });

const queryRecords = async (query, records, parameters) => {
  const { runQuery } = await createTestStore({ records });
  return runQuery(query, { currentDate: getLocalDate(), ...parameters });
};

const loadSessionProgress = (dayOffset, fields) => {
  const session = buildSession();
  return queryRecords(loadProgress, {
    sessions: [session],
    gameResults: [
      buildDatedResult(dayOffset, { sessionId: session.id, ...fields }),
    ],
  });
};

describe('loadProgress', () => {
  test.each([
    ['today', 0],
    ['29 days ago', -29],
  ])('counts a game played %s', async (_, dayOffset) => {
    const progress = await loadSessionProgress(dayOffset);

    expect(progress.playedDates).toEqual([getRelativeDate(dayOffset)]);
    expect(progress.sessionCount).toBe(1);
    expect(progress.domains[0]).toMatchObject({
      domainId: 'memory',
      score: 100,
    });
  });

  test.each([
    ['played 30 days ago', -30, {}],
    ['dated tomorrow, after travel to the west', 1, {}],
    ['skipped today', 0, { skipped: true }],
  ])('ignores a game %s', async (_, dayOffset, fields) => {
    const progress = await loadSessionProgress(dayOffset, fields);

    expect(progress.playedDates).toEqual([]);
    expect(progress.sessionCount).toBe(0);
    expect(progress.domains[0]).toMatchObject({
      domainId: 'memory',
      score: null,
    });
  });

  test('ignores a session that was stopped before its first result', async () => {
    const sessions = [
      buildSession({ startedAt: getTimestamp(), gamesCompleted: 0 }),
    ];

    const progress = await queryRecords(loadProgress, { sessions });

    expect(progress.sessionCount).toBe(0);
  });

  test('counts a streak that began before the window', async () => {
    const gameResults = createRange(45).map(age => buildDatedResult(-age));

    const progress = await queryRecords(loadProgress, { gameResults });

    expect(progress.streak).toBe(45);
    expect(progress.playedDates).toHaveLength(30);
  });
});

describe('loadDomainProgress', () => {
  const loadMemoryProgress = gameResults =>
    queryRecords(loadDomainProgress, { gameResults }, { domainId: 'memory' });

  test('weights each result equally, whatever its day', async () => {
    const { score } = await loadMemoryProgress([
      buildDatedResult(-1, { accuracy: 0.4 }),
      buildDatedResult(0, { accuracy: 1 }),
      buildDatedResult(0, { accuracy: 1 }),
    ]);

    expect(score).toBe(80);
  });

  test('charts only the games of the domain within the window', async () => {
    const { dailyScores } = await loadMemoryProgress([
      buildDatedResult(-30),
      buildDatedResult(-29, { accuracy: 0.7 }),
      buildDatedResult(0, { gameId: 'categorySort' }),
    ]);

    expect(dailyScores).toEqual([{ date: '2026-12-10', score: 70 }]);
  });

  test('counts the plays of each game within the window', async () => {
    const { games } = await loadMemoryProgress([
      buildDatedResult(-30, { gameId: 'wordRecall' }),
      buildDatedResult(-29),
      buildDatedResult(0),
    ]);

    expect(games).toMatchObject([
      { gameId: 'memoryMatch', playCount: 2 },
      { gameId: 'wordRecall', playCount: 0 },
    ]);
  });
});

test('compares the longest span of a game with the 30 days before', async () => {
  const buildSpanResult = ([dayOffset, longestSpan, gameId = 'wordRecall']) =>
    buildDatedResult(dayOffset, { gameId, longestSpan });
  const gameResults = [
    [0, 3],
    [-29, 4],
    [-30, 5],
    [-59, 6],
    [-60, 7],
    [0, 8, 'numberSequence'],
    [-30, 9, 'numberSequence'],
  ].map(buildSpanResult);

  const { games } = await queryRecords(loadProgress, { gameResults });

  expect(games.find(game => game.gameId === 'wordRecall')).toMatchObject({
    longestSpan: 4,
    previousLongestSpan: 6,
  });
});
