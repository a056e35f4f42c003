import { createSeededRandom } from '../../../dev/fakes/random';
import {
  checkGeneratedTurns,
  hasAdjacentRepeat,
} from '../../../test/gameProperties';
import { playRules } from '../../../test/playRules';
import rules from './rules';

/** Returns the sequence of each round for a player who misses `missedIndexes`. */
const listSequences = (level, missedIndexes) =>
  playRules(rules, { level, random: createSeededRandom(1) }, turn =>
    missedIndexes.includes(turn.roundIndex)
      ? turn.items.map(() => 'Red')
      : turn.items,
  ).history.map(({ turn }) => turn.items);

test.each([
  [5, [], [4, 5, 6, 7, 8]],
  [5, [2], [4, 5, 6, 4, 5]],
  [3, [0, 1], [3, 2, 2, 3, 4]],
])(
  'level %i with misses in rounds %j has lengths %j',
  (level, misses, expectedLengths) => {
    const lengths = listSequences(level, misses).map(items => items.length);

    expect(lengths).toEqual(expectedLengths);
  },
);

test('a correct round extends the same sequence', () => {
  const [first, second] = listSequences(10, []);

  expect(second.slice(0, -1)).toEqual(first);
});

test('a miss starts a new sequence', () => {
  const [first, second] = listSequences(10, [0]);

  expect(second).not.toEqual(first.slice(0, second.length));
});

test('a sequence grows no further than 12 colors', () => {
  checkGeneratedTurns(rules.createTurns, { level: 10 }, ([first, ...later]) => {
    const turn = { ...first, items: first.fullSequence };

    const [nextTurn] = rules.rescheduleTurns(later, [{ turn, marks: [true] }]);

    expect(nextTurn.items).toHaveLength(12);
  });
});

test('no color follows itself', () => {
  checkGeneratedTurns(rules.createTurns, { level: 1 }, turns => {
    expect(turns.filter(turn => hasAdjacentRepeat(turn.fullSequence))).toEqual(
      [],
    );
  });
});
