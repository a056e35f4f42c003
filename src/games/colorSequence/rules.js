import { createRange } from '../../utils/arrays';
import { createSequence } from '../../utils/random';
import { SEQUENCE_RULES } from '../span/rules';

// Indexed by level - 1.
const START_LENGTHS = [2, 2, 3, 3, 4, 4, 5, 6, 7, 8];
const ROUND_COUNTS = [6, 7, 5, 6, 5, 6, 5, 5, 5, 3];

const MIN_LENGTH = 2;
const MAX_LENGTH = 12;
const MISS_LENGTH_DECREMENT = 2;
const COLOR_DURATION_MS = 1400;

export const COLOR_NAMES = ['Red', 'Blue', 'Green', 'Yellow'];

/** A turn's `items` are the first colors of its `fullSequence`. */
const createTurn = (roundIndex, fullSequence, length) => ({
  roundIndex,
  fullSequence,
  items: fullSequence.slice(0, length),
});

const createTurns = ({ level, random }) =>
  createRange(ROUND_COUNTS[level - 1]).map(roundIndex =>
    createTurn(
      roundIndex,
      createSequence(COLOR_NAMES, MAX_LENGTH, random),
      START_LENGTHS[level - 1],
    ),
  );

/** A correct round extends its sequence. A miss starts a new, shorter one. */
const rescheduleTurns = ([nextTurn, ...laterTurns], history) => {
  if (!nextTurn) {
    return [];
  }
  const { turn, marks } = history.at(-1);
  const { length } = turn.items;
  const adjustedTurn = marks[0]
    ? createTurn(nextTurn.roundIndex, turn.fullSequence, length + 1)
    : createTurn(
        nextTurn.roundIndex,
        nextTurn.fullSequence,
        Math.max(MIN_LENGTH, length - MISS_LENGTH_DECREMENT),
      );
  return [adjustedTurn, ...laterTurns];
};

const getShowingPlan = ({ items }) => ({
  stepCount: items.length,
  stepDurationMs: COLOR_DURATION_MS,
});

export default {
  ...SEQUENCE_RULES,
  createTurns,
  rescheduleTurns,
  getShowingPlan,
  applyInput: (turn, answer, colorName) => [...answer, colorName],
  isAnswerComplete: ({ items }, answer) => answer.length === items.length,
};
