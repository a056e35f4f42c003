import { DOMAIN_IDS } from '../constants/progress';
import { listCompletedResults } from '../database/completedResults';
import {
  calculateDailyScores,
  calculateMeanScore,
  countPlays,
  countSessions,
  filterByDomain,
  getDateWindow,
  getPlayedDates,
} from '../domain/progress';
import { loadGameStatuses } from './games';
import { loadPlayHistory } from './playHistory';

/** Loads the figures that Progress and the PDF summary share. */
export const loadProgress = async (transaction, { currentDate }) => {
  const dateWindow = getDateWindow(currentDate);
  const results = await listCompletedResults(transaction, dateWindow);

  return {
    dateWindow,
    playedDates: getPlayedDates(results),
    sessionCount: countSessions(results),
    ...(await loadPlayHistory(transaction, { currentDate })),
    domainScores: DOMAIN_IDS.map(domainId => ({
      domainId,
      score: calculateMeanScore(filterByDomain(results, domainId)),
    })),
  };
};

export const loadDomainProgress = async (
  transaction,
  { currentDate, domainId },
) => {
  const dateWindow = getDateWindow(currentDate);
  const allResults = await listCompletedResults(transaction, dateWindow);
  const gameStatuses = await loadGameStatuses(transaction);
  const results = filterByDomain(allResults, domainId);

  return {
    dateWindow,
    score: calculateMeanScore(results),
    dailyScores: calculateDailyScores(results),
    games: filterByDomain(gameStatuses, domainId).map(status => ({
      ...status,
      playCount: countPlays(results, status.gameId),
    })),
  };
};
