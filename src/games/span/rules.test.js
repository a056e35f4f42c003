import { checkGeneratedTurns, LEVELS } from '../../../test/gameProperties';
import { loadRules } from '../../../test/loadRules';
import { createFeedbackPrompt } from './prompts';
import { countInPosition, createSelectionRules, SEQUENCE_RULES } from './rules';

const TURN = { items: ['Bread', 'Milk'] };
const SELECTION_RULES = createSelectionRules('First tap the words.');

test.each([
  ['wordRecall', [3, 4, 4, 5, 6, 6, 7, 8, 9, 10]],
  ['numberSequence', [3, 4, 5, 5, 6, 7, 7, 8, 9, 9]],
  ['patternRecognition', [2, 3, 4, 4, 5, 6, 6, 7, 8, 9]],
  ['colorSequence', [2, 2, 3, 3, 4, 4, 5, 6, 7, 8]],
])('%s starts levels 1 to 10 with %j items', (gameId, expectedSizes) => {
  for (const level of LEVELS) {
    checkGeneratedTurns(loadRules(gameId).createTurns, { level }, ([turn]) => {
      expect(turn.items).toHaveLength(expectedSizes[level - 1]);
    });
  }
});

test.each([
  [['Bread', 'Milk'], true],
  [['Milk', 'Bread'], false],
  [['Bread'], false],
])('the sequence %j earns the mark %s', (answer, expectedMark) => {
  expect(SEQUENCE_RULES.markTurn(TURN, answer)).toEqual([expectedMark]);
});

test('feedback counts the items in position after a mistake', () => {
  expect(countInPosition([1, 2, 3, 4], [2, 1, 3, 4])).toBe(2);
});

test.each([
  [2, "That's right"],
  [1, 'You found 1\u00A0of\u00A02'],
  [0, 'Good try'],
])('feedback on %i of 2 items says "%s"', (correctCount, expectedTitle) => {
  expect(createFeedbackPrompt(TURN, { correctCount }).title).toBe(
    expectedTitle,
  );
});

describe('a selection', () => {
  const { applyInput, findInputHint, findSubmitHint, markTurn } =
    SELECTION_RULES;

  test.each([
    [['Milk', 'Bread'], true],
    [['Milk', 'Eggs'], false],
    [['Milk'], false],
  ])('of %j earns the mark %s', (answer, expectedMark) => {
    expect(markTurn(TURN, answer)).toEqual([expectedMark]);
  });

  test('loses an item on its second tap', () => {
    expect(applyInput(TURN, ['Eggs', 'Milk'], 'Eggs')).toEqual(['Milk']);
  });

  test.each([
    [['Eggs', 'Milk'], 'Bread', 'To change one, tap it again.'],
    [['Eggs', 'Milk'], 'Eggs', null],
    [['Eggs'], 'Bread', null],
  ])('of %j answers %s with the hint %s', (answer, item, expectedHint) => {
    expect(findInputHint(TURN, answer, item)).toBe(expectedHint);
  });

  test.each([
    [[], 'First tap the words.'],
    [['Eggs'], null],
  ])('of %j answers "Done" with the hint %s', (answer, expectedHint) => {
    expect(findSubmitHint(TURN, answer)).toBe(expectedHint);
  });
});
