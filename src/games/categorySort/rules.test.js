import {
  checkGeneratedTurns,
  countDistinct,
  LEVELS,
} from '../../../test/gameProperties';
import { PICTURE_CATEGORIES } from '../pictureCategories';
import { createTurns } from './rules';

test('has 8 categories of 10 items that no other category has', () => {
  const items = PICTURE_CATEGORIES.flatMap(category => category.items);

  expect(PICTURE_CATEGORIES.map(category => category.items.length)).toEqual(
    Array(8).fill(10),
  );
  expect(countDistinct(items.map(item => item.name))).toBe(80);
});

test.each([
  [1, 18, 2],
  [2, 20, 2],
  [3, 22, 2],
  [4, 24, 2],
  [5, 18, 3],
  [6, 21, 3],
  [7, 24, 3],
  [8, 16, 4],
  [9, 20, 4],
  [10, 24, 4],
])(
  'level %i sorts %i distinct items into %i bins',
  (level, itemCount, binCount) => {
    checkGeneratedTurns(createTurns, { level }, turns => {
      expect(countDistinct(turns.map(turn => turn.item.name))).toBe(itemCount);
      expect(turns.map(turn => turn.bins.length)).toEqual(
        Array(itemCount).fill(binCount),
      );
    });
  },
);

test.each(LEVELS)('level %i offers the correct bin once per item', level => {
  checkGeneratedTurns(createTurns, { level }, turns => {
    for (const { bins, correctBinName } of turns) {
      expect(bins.filter(bin => bin.name === correctBinName)).toHaveLength(1);
    }
  });
});
