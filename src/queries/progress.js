import { DOMAIN_IDS, WINDOW_DAY_COUNT } from '../constants/progress';
import { listCompletedResults } from '../database/completedResults';
import { findEmergencyCard } from '../database/emergencyCards';
import {
  calculateDailyScores,
  calculateMeanScore,
  countSessions,
  filterByDomain,
  getDateWindow,
  getPlayedDates,
  summarizeGame,
} from '../domain/progress';
import { addLocalDays } from '../utils/dates';
import { loadGameStatuses } from './games';
import { loadPlayHistory } from './playHistory';

const loadWindowResults = async (transaction, currentDate) => {
  const dateWindow = getDateWindow(currentDate);
  const results = await listCompletedResults(transaction, dateWindow);
  const previousResults = await listCompletedResults(
    transaction,
    getDateWindow(addLocalDays(currentDate, -WINDOW_DAY_COUNT)),
  );
  const games = (await loadGameStatuses(transaction)).map(status =>
    summarizeGame(status, { results, previousResults }),
  );
  return { dateWindow, results, games };
};

const summarizeDomain = (domainId, { results, games }) => ({
  domainId,
  score: calculateMeanScore(filterByDomain(results, domainId)),
  games: filterByDomain(games, domainId),
});

/** Loads the figures that Progress and the PDF summary share. */
export const loadProgress = async (transaction, { currentDate }) => {
  const { dateWindow, results, games } = await loadWindowResults(
    transaction,
    currentDate,
  );
  return {
    ...(await loadPlayHistory(transaction, { currentDate })),
    dateWindow,
    playedDates: getPlayedDates(results),
    sessionCount: countSessions(results),
    games,
    domains: DOMAIN_IDS.map(domainId =>
      summarizeDomain(domainId, { results, games }),
    ),
    emergencyCard: await findEmergencyCard(transaction),
  };
};

export const loadDomainProgress = async (
  transaction,
  { currentDate, domainId },
) => {
  const { dateWindow, results, games } = await loadWindowResults(
    transaction,
    currentDate,
  );
  return {
    ...summarizeDomain(domainId, { results, games }),
    dateWindow,
    dailyScores: calculateDailyScores(filterByDomain(results, domainId)),
  };
};
