import {
  checkGeneratedTurns,
  hasAdjacentRepeat,
  LEVELS,
} from '../../../test/gameProperties';
import { applyInput, createTurns, scoreTurn, UNDO } from './rules';

const TURN = { digits: [4, 0, 2] };

test.each(LEVELS)('level %i has 2 + ceil(level * 0.7) digits', level => {
  checkGeneratedTurns(createTurns, { level }, turns => {
    const digitCounts = new Set(turns.map(turn => turn.digits.length));
    expect([...digitCounts]).toEqual([2 + Math.ceil(level * 0.7)]);
  });
});

test.each(LEVELS)('level %i has no adjacent equal digits', level => {
  checkGeneratedTurns(createTurns, { level }, turns => {
    expect(turns.filter(turn => hasAdjacentRepeat(turn.digits))).toEqual([]);
  });
});

test('undo removes the last digit', () => {
  expect(applyInput(TURN, [4, 9], UNDO)).toEqual([4]);
});

test('accepts no more digits than were shown', () => {
  expect(applyInput(TURN, [1, 2, 3], 4)).toEqual([1, 2, 3]);
});

test('counts the digits in the correct position', () => {
  expect(scoreTurn(TURN, [2, 0, 4])).toEqual({
    correctCount: 1,
    totalCount: 3,
  });
});
