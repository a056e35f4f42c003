import {
  checkGeneratedTurns,
  countDistinct,
  LEVELS,
} from '../../../test/gameProperties';
import { applyInput, createTurns, scoreTurn } from './rules';
import { WORDS } from './words';

const TURN = { words: ['Kettle', 'River'] };

test('has at least 300 distinct words', () => {
  expect(countDistinct(WORDS)).toBe(WORDS.length);
  expect(WORDS.length).toBeGreaterThanOrEqual(300);
});

test('has no word of more than 8 letters', () => {
  expect(WORDS.filter(word => word.length > 8)).toEqual([]);
});

test.each([
  [1, 3, 3, 4],
  [2, 4, 4, 3],
  [3, 4, 6, 3],
  [4, 5, 5, 3],
  [5, 6, 6, 2],
  [6, 6, 8, 2],
  [7, 7, 9, 2],
  [8, 8, 8, 2],
  [9, 9, 9, 2],
  [10, 10, 10, 2],
])(
  'level %i mixes %i words with %i distractors in each of %i rounds',
  (level, wordCount, distractorCount, roundCount) => {
    checkGeneratedTurns(createTurns, { level }, turns => {
      expect(turns).toHaveLength(roundCount);
      for (const { words, choices } of turns) {
        expect(choices).toHaveLength(wordCount + distractorCount);
        expect(choices.filter(choice => words.includes(choice))).toHaveLength(
          wordCount,
        );
      }
    });
  },
);

test.each(LEVELS)('level %i repeats no word within a game', level => {
  checkGeneratedTurns(createTurns, { level }, turns => {
    const choices = turns.flatMap(turn => turn.choices);
    expect(countDistinct(choices)).toBe(choices.length);
  });
});

test('accepts no more words than were shown', () => {
  expect(applyInput(TURN, ['Lemon', 'River'], 'Kettle')).toEqual([
    'Lemon',
    'River',
  ]);
});

test('a second tap deselects a word', () => {
  expect(applyInput(TURN, ['Lemon', 'River'], 'Lemon')).toEqual(['River']);
});

test('counts the chosen words that were shown', () => {
  expect(scoreTurn(TURN, ['River', 'Lemon'])).toEqual({
    correctCount: 1,
    totalCount: 2,
  });
});
