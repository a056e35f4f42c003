import {
  checkGeneratedTurns,
  hasAdjacentRepeat,
  LEVELS,
} from '../../../test/gameProperties';
import { splitIntoChunks } from '../../utils/arrays';
import { createTurns, scoreTurn } from './rules';

test.each(LEVELS)(
  'level %i grows each sequence in three steps to level + 2 colors',
  level => {
    checkGeneratedTurns(createTurns, { level }, turns => {
      const sequences = turns.map(turn => turn.sequence);
      expect(sequences).not.toHaveLength(0);
      for (const [first, second, third] of splitIntoChunks(sequences, 3)) {
        expect(third).toHaveLength(level + 2);
        expect([first, second]).toEqual([
          third.slice(0, -2),
          third.slice(0, -1),
        ]);
      }
    });
  },
);

test.each(LEVELS)('level %i has no adjacent equal colors', level => {
  checkGeneratedTurns(createTurns, { level }, turns => {
    expect(turns.filter(turn => hasAdjacentRepeat(turn.sequence))).toEqual([]);
  });
});

test('counts correct taps after a mistake', () => {
  const turn = { sequence: ['Red', 'Blue', 'Green'] };

  expect(scoreTurn(turn, ['Yellow', 'Blue', 'Green']).correctCount).toBe(2);
});
