import fc from 'fast-check';
import { applyAccuracy, applyLevelOffer, findLevelOffer } from './difficulty';

const applyAccuracies = (level, accuracies) =>
  accuracies.reduce(applyAccuracy, { level, recentAccuracies: [] });

const accuraciesArbitrary = fc.array(fc.constantFrom(0, 0.3, 0.7, 0.9, 1), {
  size: 'medium',
});

test('perfect games give levels 1, 1, 2, 3, 4', () => {
  const levels = [1, 2, 3, 4, 5].map(
    gameCount => applyAccuracies(1, Array(gameCount).fill(1)).level,
  );

  expect(levels).toEqual([1, 1, 2, 3, 4]);
});

test.each([
  [[0.85, 0.85, 0.85], 6],
  [[0.85, 0.85, 0.84], 5],
  [[0.6, 0.7, 0.2], 5],
  [[0.5, 0.5, 0.49], 4],
  [[0, 0], 5],
])('%j takes level 5 to %i', (accuracies, expectedLevel) => {
  expect(applyAccuracies(5, accuracies).level).toBe(expectedLevel);
});

test.each([
  [[0, 0, 1, 1], 1, 6],
  [[1, 1, 0.4, 0.4], 0.4, 4],
])(
  'the level follows the last three of %j and %d',
  (recentAccuracies, accuracy, expectedLevel) => {
    const { level } = applyAccuracy({ level: 5, recentAccuracies }, accuracy);

    expect(level).toBe(expectedLevel);
  },
);

test('the level stays from 1 to 10', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10 }),
      accuraciesArbitrary,
      (initialLevel, accuracies) => {
        const { level } = applyAccuracies(initialLevel, accuracies);

        expect(level).toBeGreaterThanOrEqual(1);
        expect(level).toBeLessThanOrEqual(10);
      },
    ),
  );
});

test('the history holds the last five accuracies', () => {
  fc.assert(
    fc.property(accuraciesArbitrary, accuracies => {
      expect(applyAccuracies(1, accuracies).recentAccuracies).toEqual(
        accuracies.slice(-5),
      );
    }),
  );
});

test.each([
  [9, 1, 'harder'],
  [5, 0.99, null],
  [5, 0.5, null],
  [2, 0.49, 'easier'],
  [10, 1, null],
  [1, 0, null],
])('level %i with accuracy %d offers %s', (level, accuracy, expectedOffer) => {
  expect(findLevelOffer(level, accuracy)).toBe(expectedOffer);
});

test.each([
  [5, 'harder', 7],
  [5, 'easier', 3],
  [9, 'harder', 10],
  [2, 'easier', 1],
])('level %i made %s is %i', (level, direction, expectedLevel) => {
  expect(applyLevelOffer(level, direction).level).toBe(expectedLevel);
});
