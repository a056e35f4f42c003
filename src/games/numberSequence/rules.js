import { scoreSequence } from '../../domain/scoring';
import { createRange } from '../../utils/arrays';
import { createSequence } from '../../utils/random';

// Indexed by level - 1.
const DIGIT_COUNTS = [3, 4, 5, 5, 6, 7, 7, 8, 9, 9];
const DIGIT_DURATIONS_MS = [
  1500, 1500, 1500, 1200, 1500, 1500, 1200, 1500, 1500, 1200,
];
const ROUND_COUNTS = [7, 6, 5, 5, 4, 4, 4, 4, 3, 3];

const BLANK_DURATION_MS = 300;

/** The input that removes the last digit. Any other input is a digit. */
export const UNDO = 'undo';

export const createTurns = ({ level, random }) =>
  createRange(ROUND_COUNTS[level - 1]).map(roundIndex => ({
    roundIndex,
    digits: createSequence(createRange(10), DIGIT_COUNTS[level - 1], random),
    digitDurationMs: DIGIT_DURATIONS_MS[level - 1],
  }));

export const getShowingPlan = ({ digits, digitDurationMs }) => ({
  stepCount: digits.length,
  stepDurationMs: digitDurationMs,
  blankDurationMs: BLANK_DURATION_MS,
});

export const applyInput = ({ digits }, answer, input) =>
  input === UNDO
    ? answer.slice(0, -1)
    : [...answer, input].slice(0, digits.length);

export const scoreTurn = ({ digits }, answer) => scoreSequence(digits, answer);
