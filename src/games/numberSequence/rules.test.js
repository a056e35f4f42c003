import {
  checkGeneratedTurns,
  hasAdjacentRepeat,
} from '../../../test/gameProperties';
import rules, { UNDO } from './rules';

const TURN = { items: [4, 9, 2] };

test('no digit follows itself', () => {
  checkGeneratedTurns(rules.createTurns, { level: 10 }, turns => {
    expect(turns.filter(turn => hasAdjacentRepeat(turn.items))).toEqual([]);
  });
});

test('"Undo" removes the last digit', () => {
  expect(rules.applyInput(TURN, [4, 8], UNDO)).toEqual([4]);
});

test('"Undo" is accepted on a full answer', () => {
  expect(rules.findInputHint(TURN, [4, 9, 1], UNDO)).toBeNull();
});
