import fc from 'fast-check';
import { DOMAIN_IDS_BY_GAME_ID, GAME_IDS } from '../constants/games';
import { DOMAIN_IDS } from '../constants/progress';
import { sumBy } from '../utils/arrays';
import {
  calculateDailyScores,
  calculateMeanScore,
  countSessions,
  filterByDomain,
  getDateWindow,
} from './progress';

describe('getDateWindow', () => {
  test.each([
    ['a new year', '2027-01-08', '2026-12-10'],
    ['a leap day', '2028-03-01', '2028-02-01'],
    ['the spring clock change', '2027-03-20', '2027-02-19'],
    ['the fall clock change', '2026-11-10', '2026-10-12'],
  ])('spans 30 days across %s', (_, endDate, startDate) => {
    expect(getDateWindow(endDate)).toEqual({ startDate, endDate });
  });
});

describe('filterByDomain', () => {
  test.each([
    ['memory', ['memoryMatch', 'wordRecall']],
    ['attention', ['colorSequence', 'numberSequence']],
    ['patterns', ['colorSequence', 'patternRecognition']],
    ['spatialReasoning', ['objectRecall', 'patternRecognition']],
    ['association', ['facesAndNames', 'objectRecall']],
    ['executiveFunction', ['categorySort']],
  ])('credits %s with %j', (domainId, expectedGameIds) => {
    const results = GAME_IDS.map(gameId => ({ gameId }));

    const credited = filterByDomain(results, domainId);

    expect(credited.map(({ gameId }) => gameId).sort()).toEqual(
      expectedGameIds,
    );
  });

  test('has a definition for each domain that a game credits', () => {
    const creditedIds = Object.values(DOMAIN_IDS_BY_GAME_ID).flat();

    expect(new Set(DOMAIN_IDS)).toEqual(new Set(creditedIds));
  });
});

describe('calculateMeanScore', () => {
  test('returns null without a result', () => {
    expect(calculateMeanScore([])).toBeNull();
  });

  test('returns 0 for a result without a correct answer', () => {
    expect(calculateMeanScore([{ accuracy: 0 }])).toBe(0);
  });

  test('rounds an exact half up', () => {
    expect(calculateMeanScore([{ accuracy: 23 / 40 }])).toBe(58);
  });

  test('equals the rounded mean of whole percentages', () => {
    const percentageLists = fc.array(fc.nat(100), { minLength: 1 });

    fc.assert(
      fc.property(percentageLists, percentages => {
        const results = percentages.map(value => ({ accuracy: value / 100 }));
        const mean = sumBy(percentages, value => value) / percentages.length;

        expect(calculateMeanScore(results)).toBe(Math.round(mean));
      }),
    );
  });
});

describe('calculateDailyScores', () => {
  test('averages the results of one day', () => {
    const results = [
      { playedDate: '2027-01-05', accuracy: 1 },
      { playedDate: '2027-01-05', accuracy: 0.5 },
    ];

    expect(calculateDailyScores(results)).toEqual([
      { date: '2027-01-05', score: 75 },
    ]);
  });

  test('lists each played date once, in order, and no other date', () => {
    const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-08'];

    fc.assert(
      fc.property(fc.array(fc.constantFrom(...dates)), playedDates => {
        const results = playedDates.map(playedDate => ({
          playedDate,
          accuracy: 1,
        }));

        expect(calculateDailyScores(results).map(({ date }) => date)).toEqual(
          dates.filter(date => playedDates.includes(date)),
        );
      }),
    );
  });
});

describe('countSessions', () => {
  test('counts a session with several results once', () => {
    const results = [
      { sessionId: 'a' },
      { sessionId: 'a' },
      { sessionId: 'b' },
    ];

    expect(countSessions(results)).toBe(2);
  });

  test('does not count a standalone game', () => {
    expect(countSessions([{ sessionId: null }])).toBe(0);
  });
});
