import { createRange } from '../../utils/arrays';
import { createSequence } from '../../utils/random';
import { SEQUENCE_RULES } from '../span/rules';

// Indexed by level - 1.
const DIGIT_COUNTS = [3, 4, 5, 5, 6, 7, 7, 8, 9, 9];
const DIGIT_DURATIONS_MS = [
  1500, 1500, 1500, 1200, 1500, 1500, 1200, 1500, 1500, 1200,
];
const ROUND_COUNTS = [7, 6, 6, 6, 5, 5, 5, 4, 4, 4];

const BLANK_DURATION_MS = 300;

/** The input that removes the last digit. Any other input is a digit. */
export const UNDO = 'undo';

const createTurns = ({ level, random }) =>
  createRange(ROUND_COUNTS[level - 1]).map(roundIndex => ({
    roundIndex,
    items: createSequence(createRange(10), DIGIT_COUNTS[level - 1], random),
    digitDurationMs: DIGIT_DURATIONS_MS[level - 1],
  }));

const getShowingPlan = ({ items, digitDurationMs }) => ({
  stepCount: items.length,
  stepDurationMs: digitDurationMs,
  blankDurationMs: BLANK_DURATION_MS,
});

const applyInput = (turn, answer, input) =>
  input === UNDO ? answer.slice(0, -1) : [...answer, input];

const findInputHint = ({ items }, answer, input) =>
  answer.length === items.length && input !== UNDO
    ? 'To change one, tap Undo.'
    : null;

const findSubmitHint = (turn, answer) =>
  answer.length === 0 ? 'First tap the numbers.' : null;

export default {
  ...SEQUENCE_RULES,
  createTurns,
  getShowingPlan,
  applyInput,
  findInputHint,
  submitButton: { label: 'Done' },
  findSubmitHint,
};
