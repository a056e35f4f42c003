// `results` are completed games, as `listCompletedResults` resolves them.
import { DOMAIN_IDS_BY_GAME_ID } from '../constants/games';
import { MAX_DOMAIN_SCORE, WINDOW_DAY_COUNT } from '../constants/progress';
import { sumBy } from '../utils/arrays';
import { addLocalDays } from '../utils/dates';
import { groupBySortedKey } from '../utils/groups';

// Floating-point error would round an exact half, such as 0.575 × 100, down.
const ROUNDING_TOLERANCE = 1e-9;

export const getDateWindow = currentDate => ({
  startDate: addLocalDays(currentDate, 1 - WINDOW_DAY_COUNT),
  endDate: currentDate,
});

/** Returns the `records` whose `gameId` credits `domainId`. */
export const filterByDomain = (records, domainId) =>
  records.filter(({ gameId }) =>
    DOMAIN_IDS_BY_GAME_ID[gameId].includes(domainId),
  );

/** Returns the mean accuracy from 0 to 100, or `null` without a result. */
export const calculateMeanScore = results => {
  if (results.length === 0) {
    return null;
  }
  const meanAccuracy =
    sumBy(results, result => result.accuracy) / results.length;
  return Math.round(meanAccuracy * MAX_DOMAIN_SCORE + ROUNDING_TOLERANCE);
};

/** Returns each date that has a result, oldest first. */
export const getPlayedDates = results =>
  [...new Set(results.map(result => result.playedDate))].sort();

/** Returns `{ date, score }` per played date, oldest first. */
export const calculateDailyScores = results =>
  groupBySortedKey(results, result => result.playedDate).map(
    ([date, dateResults]) => ({ date, score: calculateMeanScore(dateResults) }),
  );

export const countSessions = results =>
  new Set(results.map(result => result.sessionId).filter(Boolean)).size;

const findLongestSpan = results =>
  Math.max(0, ...results.map(result => result.longestSpan ?? 0));

/**
 * Adds `playCount`, `longestSpan` and `previousLongestSpan` to a game's status.
 * A span is 0 without a fully correct round.
 */
export const summarizeGame = (status, { results, previousResults }) => {
  const isOfGame = result => result.gameId === status.gameId;
  const gameResults = results.filter(isOfGame);
  return {
    ...status,
    playCount: gameResults.length,
    longestSpan: findLongestSpan(gameResults),
    previousLongestSpan: findLongestSpan(previousResults.filter(isOfGame)),
  };
};
