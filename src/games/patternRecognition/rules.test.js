import {
  checkGeneratedTurns,
  countDistinct,
} from '../../../test/gameProperties';
import { applyInput, createTurns, getShowingPlan } from './rules';

test.each([
  [1, 2, 3, 8],
  [2, 3, 3, 7],
  [3, 4, 3, 6],
  [4, 4, 4, 6],
  [5, 5, 4, 5],
  [6, 6, 4, 5],
  [7, 6, 5, 5],
  [8, 7, 5, 4],
  [9, 8, 5, 4],
  [10, 9, 5, 4],
])(
  'level %i fills %i cells of a grid of size %i in each of %i rounds',
  (level, filledCount, expectedGridSize, roundCount) => {
    checkGeneratedTurns(createTurns, { level }, turns => {
      expect(turns).toHaveLength(roundCount);
      for (const { gridSize, filledIndexes } of turns) {
        expect(gridSize).toBe(expectedGridSize);
        expect(
          countDistinct(filledIndexes.filter(index => index < gridSize ** 2)),
        ).toBe(filledCount);
      }
    });
  },
);

test('shows a pattern for 3 seconds plus 1 per filled cell', () => {
  expect(getShowingPlan({ filledIndexes: [0, 4] }).stepDurationMs).toBe(5000);
});

test('accepts no more cells than were shown', () => {
  expect(applyInput({ filledIndexes: [0, 4] }, [1, 2], 3)).toEqual([1, 2]);
});
