// A score is `{ correctCount, totalCount }`. Memory Match adds `errorCount`.
import { sumBy } from '../utils/arrays';

/** Counts the items of `answer` that are at their position in `expected`. */
export const scoreSequence = (expected, answer) => ({
  correctCount: expected.filter((item, index) => item === answer[index]).length,
  totalCount: expected.length,
});

/** Counts the items of `expected` that `answer` contains. */
export const scoreSelection = (expected, answer) => ({
  correctCount: expected.filter(item => answer.includes(item)).length,
  totalCount: expected.length,
});

export const scoreChoice = (expected, answer) => ({
  correctCount: answer === expected ? 1 : 0,
  totalCount: 1,
});

export const sumScores = scores => ({
  correctCount: sumBy(scores, score => score.correctCount),
  totalCount: sumBy(scores, score => score.totalCount),
  errorCount: sumBy(scores, score => score.errorCount ?? 0),
});

export const calculateAccuracy = ({
  correctCount,
  totalCount,
  errorCount = 0,
}) => Math.max(0, correctCount - errorCount) / totalCount;

export const isAllCorrect = score => score.correctCount === score.totalCount;

/** Returns "6 of 8". No-break spaces keep it on one line. */
export const formatScore = score =>
  `${score.correctCount}\u00A0of\u00A0${score.totalCount}`;
