import { getTimestamp } from '../src/utils/dates';

/** The argument of `recordGameResult`, by default a perfect game that ends now. */
export const buildGameOutcome = fields => ({
  gameId: 'wordRecall',
  sessionId: null,
  level: 1,
  marks: [true, true],
  longestSpan: null,
  recallOutcomes: [],
  durationSec: 120,
  playedAt: getTimestamp(),
  ...fields,
});
