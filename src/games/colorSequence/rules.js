import { scoreSequence } from '../../domain/scoring';
import { createRange } from '../../utils/arrays';
import { createSequence } from '../../utils/random';

// Indexed by level - 1.
const FINAL_LENGTHS = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const ROUND_COUNTS = [4, 3, 3, 2, 2, 2, 2, 1, 1, 1];

const COLOR_DURATION_MS = 1400;

export const COLOR_NAMES = ['Red', 'Blue', 'Green', 'Yellow'];

/** A round is three turns, in which one sequence grows to its final length. */
export const createTurns = ({ level, random }) => {
  const finalLength = FINAL_LENGTHS[level - 1];
  return createRange(ROUND_COUNTS[level - 1]).flatMap(roundIndex => {
    const sequence = createSequence(COLOR_NAMES, finalLength, random);
    return [finalLength - 2, finalLength - 1, finalLength].map(length => ({
      roundIndex,
      sequence: sequence.slice(0, length),
    }));
  });
};

export const getShowingPlan = ({ sequence }) => ({
  stepCount: sequence.length,
  stepDurationMs: COLOR_DURATION_MS,
});

export const applyInput = (turn, answer, colorName) => [...answer, colorName];

export const isAnswerComplete = ({ sequence }, answer) =>
  answer.length === sequence.length;

export const scoreTurn = ({ sequence }, answer) =>
  scoreSequence(sequence, answer);
