import {
  checkGeneratedTurns,
  countDistinct,
} from '../../../test/gameProperties';
import { PICTURE_CATEGORIES } from '../pictureCategories';
import { applyInput, createTurns, emptyAnswer, HIDE_MISMATCH } from './rules';

const TURN = { cards: [...'ABCDABCD'].map(name => ({ name })) };

const applyInputs = inputs =>
  inputs.reduce(
    (answer, input) => applyInput(TURN, answer, input),
    emptyAnswer,
  );

const findCategory = card =>
  PICTURE_CATEGORIES.find(category => category.items.includes(card));

test.each([
  [1, 3, 5],
  [2, 4, 4],
  [3, 5, 3],
  [4, 6, 2],
  [5, 7, 2],
  [6, 8, 2],
  [7, 8, 2],
  [8, 8, 2],
  [9, 8, 2],
  [10, 8, 2],
])(
  'level %i deals %i distinct pairs in each of %i rounds',
  (level, pairCount, roundCount) => {
    checkGeneratedTurns(createTurns, { level }, turns => {
      expect(turns).toHaveLength(roundCount);
      for (const { cards } of turns) {
        const copyCounts = cards.map(
          card => cards.filter(other => other.name === card.name).length,
        );
        expect(copyCounts).toEqual(Array(2 * pairCount).fill(2));
      }
    });
  },
);

test.each([
  [6, 8],
  [7, 4],
  [8, 3],
  [9, 2],
  [10, 1],
])('level %i draws from %i categories', (level, categoryCount) => {
  checkGeneratedTurns(createTurns, { level }, ([{ cards }]) => {
    expect(countDistinct(cards.map(findCategory))).toBe(categoryCount);
  });
});

test('a mismatch of unseen cards with an unseen partner is free', () => {
  expect(applyInputs([0, 1, 2, 4]).errorCount).toBe(0);
});

test.each([
  ['the first card', [0, 2]],
  ['the second card', [2, 1]],
  ["the first card's partner", [4, 2]],
])('a mismatch is an error if %s was seen', (_, inputs) => {
  expect(applyInputs([0, 1, HIDE_MISMATCH, ...inputs]).errorCount).toBe(1);
});

test('a card does not match itself', () => {
  expect(applyInputs([0, 0])).toMatchObject({
    openIndexes: [0],
    matchedIndexes: [],
  });
});

test('a late mismatch timer leaves the next card open', () => {
  expect(applyInputs([0, 1, 2, HIDE_MISMATCH]).openIndexes).toEqual([2]);
});
