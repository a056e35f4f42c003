import fc from 'fast-check';
import { createSeededRandom } from '../../../dev/fakes/random';
import {
  checkGeneratedTurns,
  countDistinct,
  LEVELS,
} from '../../../test/gameProperties';
import { playRules } from '../../../test/playRules';
import { listCorrectInputs } from '../../../test/solvers/memoryMatch';
import { PICTURE_CATEGORIES } from '../pictureCategories';
import rules, { HIDE_MISMATCH } from './rules';

const TURN = { cards: [...'ABCABC'] };
const MATCHING_INPUTS = [0, 3, 1, 4, 2, 5];

const applyInputs = inputs =>
  inputs.reduce(
    (answer, input) => rules.applyInput(TURN, answer, input),
    rules.emptyAnswer,
  );

const findCategory = name =>
  Object.values(PICTURE_CATEGORIES).find(category => name in category);

describe('createTurns', () => {
  test.each([
    [1, 3],
    [2, 4],
    [5, 7],
    [6, 8],
    [7, 8],
    [10, 8],
  ])('level %i deals %i pairs', (level, pairCount) => {
    checkGeneratedTurns(rules.createTurns, { level }, turns => {
      for (const { cards } of turns) {
        const copyCounts = cards.map(
          name => cards.filter(other => other === name).length,
        );
        expect(copyCounts).toEqual(Array(2 * pairCount).fill(2));
      }
    });
  });

  test.each([
    [1, 3],
    [5, 7],
    [6, 5],
    [7, 4],
    [8, 3],
    [9, 2],
    [10, 1],
  ])('a deal at level %i draws on %i categories', (level, categoryCount) => {
    checkGeneratedTurns(rules.createTurns, { level }, ([{ cards }]) => {
      expect(countDistinct(cards.map(findCategory))).toBe(categoryCount);
    });
  });

  test.each(LEVELS)('no picture returns in a later deal at level %i', level => {
    checkGeneratedTurns(rules.createTurns, { level }, turns => {
      const cards = turns.flatMap(turn => turn.cards);
      expect(countDistinct(cards)).toBe(cards.length / 2);
    });
  });
});

describe('applyInput', () => {
  test.each([
    ['first', 2, 5, 'C'],
    ['second', 3, 0, 'A'],
  ])(
    'a press on the %s card of an open mismatch starts a move with it',
    (_, index, partnerIndex, name) => {
      expect(applyInputs([2, 3, index, partnerIndex]).matchedNames).toEqual([
        name,
      ]);
    },
  );

  test('a third card closes a mismatch', () => {
    expect(applyInputs([0, 1, 2]).openIndexes).toEqual([2]);
  });

  test('the timeout closes a mismatch', () => {
    expect(applyInputs([0, 1, HIDE_MISMATCH]).openIndexes).toEqual([]);
  });

  test('a late timeout leaves the next move open', () => {
    expect(applyInputs([0, 1, 2, HIDE_MISMATCH]).openIndexes).toEqual([2]);
  });

  test('a card does not match itself', () => {
    expect(applyInputs([0, 0])).toEqual(applyInputs([0]));
  });

  test('a matched card ignores a press', () => {
    expect(applyInputs([0, 3, 1, 3])).toEqual(applyInputs([0, 3, 1]));
  });

  test('after any inputs, the deal can be finished with one mark a pair', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(0, 1, 2, 3, 4, 5, HIDE_MISMATCH)),
        inputs => {
          const { openIndexes } = applyInputs(inputs);
          const closingInputs =
            openIndexes.length === 1 ? [(openIndexes[0] + 3) % 6] : [];

          const answer = applyInputs([
            ...inputs,
            ...closingInputs,
            ...MATCHING_INPUTS,
          ]);

          expect(rules.isAnswerComplete(TURN, answer)).toBe(true);
          expect(rules.markTurn(TURN, answer)).toHaveLength(3);
        },
      ),
    );
  });
});

describe('markTurn', () => {
  test.each([
    ['a mismatch of two unseen cards', [0, 1], [true, true, true]],
    [
      'a first card that was seen, but not its partner',
      [0, 1, 0, 2],
      [true, true, true],
    ],
    ['a second card whose partner was seen', [0, 1, 2, 3], [true, true, true]],
    [
      'a forgotten partner that was turned first',
      [0, 1, 3, 2],
      [false, true, true],
    ],
    [
      'a forgotten partner that was turned second',
      [0, 1, 4, 2],
      [true, false, true],
    ],
    ['a partner forgotten twice', [0, 1, 3, 2, 3, 1], [false, true, true]],
  ])('marks the pairs after %s', (_, inputs, expected) => {
    const answer = applyInputs([...inputs, ...MATCHING_INPUTS]);

    expect(rules.markTurn(TURN, answer)).toEqual(expected);
  });

  test('a perfect memory gets every pair, whatever the deal', () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(...LEVELS), (seed, level) => {
        const setup = { level, random: createSeededRandom(seed) };

        const { marks } = playRules(rules, setup, listCorrectInputs);

        expect(marks).not.toContain(false);
      }),
      { numRuns: 30 },
    );
  });
});
