import fc from 'fast-check';
import { sumBy } from '../utils/arrays';
import {
  calculateGarden,
  formatGarden,
  listBloomCounts,
  listRecentPlants,
} from './garden';

test.each([
  [0, 0, 'tulip', 0],
  [6, 0, 'tulip', 6],
  [7, 1, 'sunflower', 0],
  [85, 12, 'tulip', 1],
])(
  '%i played days give %i blooms and a %s at stage %i',
  (dayCount, bloomCount, kind, stage) => {
    expect(calculateGarden(dayCount)).toEqual({
      bloomCount,
      growingPlant: { kind, stage },
    });
  },
);

test.each([
  [3, ['tulip 3']],
  [15, ['tulip 7', 'sunflower 7', 'lavender 1']],
  [93, ['bluebell 7', 'marigold 7', 'tulip 7', 'sunflower 2']],
])('after %i played days the porch shows %j', (dayCount, expected) => {
  expect(
    listRecentPlants(dayCount).map(({ kind, stage }) => `${kind} ${stage}`),
  ).toEqual(expected);
});

test('the fourteenth bloom is the second sunflower', () => {
  expect(listBloomCounts(14 * 7).slice(0, 3)).toEqual([
    { kind: 'tulip', count: 2 },
    { kind: 'sunflower', count: 2 },
    { kind: 'lavender', count: 1 },
  ]);
});

test('lists no kind that has not bloomed', () => {
  expect(listBloomCounts(13)).toEqual([{ kind: 'tulip', count: 1 }]);
});

test('the counts add up to one bloom for each seven played days', () => {
  fc.assert(
    fc.property(fc.nat(4000), dayCount => {
      expect(sumBy(listBloomCounts(dayCount), ({ count }) => count)).toBe(
        Math.floor(dayCount / 7),
      );
    }),
  );
});

test.each([
  [0, 'It grows when you play'],
  [1, '1 day played'],
  [25, '25 days played, 3 in bloom'],
])('%i played days read "%s"', (dayCount, expected) => {
  expect(formatGarden(dayCount)).toBe(expected);
});
