import {
  checkGeneratedTurns,
  countDistinct,
} from '../../../test/gameProperties';
import rules from './rules';

test.each([
  [1, 3],
  [4, 4],
  [10, 5],
])('level %i fills distinct cells of a grid of size %i', (level, gridSize) => {
  checkGeneratedTurns(rules.createTurns, { level }, ([turn]) => {
    expect(turn.gridSize).toBe(gridSize);
    expect(countDistinct(turn.items)).toBe(turn.items.length);
    expect(Math.max(...turn.items)).toBeLessThan(gridSize ** 2);
  });
});
