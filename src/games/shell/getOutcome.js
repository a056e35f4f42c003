const findLongestSpan = ({ getSpan }, history) => {
  const correctTurns = history
    .filter(({ marks }) => marks.every(Boolean))
    .map(({ turn }) => turn);
  return getSpan && correctTurns.length > 0
    ? Math.max(...correctTurns.map(getSpan))
    : null;
};

/** Returns what the play state of a complete game contributes to its result. */
export const getOutcome = ({ rules, history, activeDurationMs }) => ({
  marks: history.flatMap(({ marks }) => marks),
  longestSpan: findLongestSpan(rules, history),
  recallOutcomes: rules.listRecallOutcomes?.(history) ?? [],
  durationSec: Math.round(activeDurationMs / 1000),
});
