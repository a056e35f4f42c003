// A game's one measure is its marks, a boolean for each thing that it counts.
// Their score is `{ correctCount, totalCount }`.

export const countMarks = marks => ({
  correctCount: marks.filter(Boolean).length,
  totalCount: marks.length,
});

export const calculateAccuracy = ({ correctCount, totalCount }) =>
  correctCount / totalCount;

/** Returns "6 of 8". No-break spaces keep it on one line. */
export const formatScore = score =>
  `${score.correctCount}\u00A0of\u00A0${score.totalCount}`;

/** Either span can be `null`. A first span is no best: it has nothing to exceed. */
export const isNewBestSpan = (span, previousBestSpan) =>
  previousBestSpan !== null && span > previousBestSpan;
