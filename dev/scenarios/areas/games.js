import {
  GAME_COUNT_BY_LENGTH_MIN,
  GAME_IDS,
} from '../../../src/constants/games';
import { createRange } from '../../../src/utils/arrays';
import { createSeededRandom } from '../../fakes/random';
import {
  buildGameLevel,
  buildGameResult,
  buildSession,
  convertToTimestamp,
  getRelativeDate,
} from '../records';
import { listPastDates, padRecords, scaleCount } from './generators';

const LEVEL = 3;

const PLAYED_DAY_OFFSETS = [
  -52, -47, -41, -38, -33, -29, -28, -26, -24, -23, -21, -20, -17, -16, -14,
  -12, -11, -9, -6, -5, -3, -2, -1,
];

const SPANS_BY_GAME_ID = {
  wordRecall: 4,
  numberSequence: 5,
  patternRecognition: 4,
  colorSequence: 5,
};

// These games' spans were one shorter until 30 days ago.
const IMPROVED_GAME_IDS = ['numberSequence', 'patternRecognition'];

const getLongestSpan = (gameId, isRecent) => {
  const span = SPANS_BY_GAME_ID[gameId] ?? null;
  return !isRecent && IMPROVED_GAME_IDS.includes(gameId) ? span - 1 : span;
};

/** Returns the records of one complete session on each of `dates`. */
export const buildGameHistory = (dates, lengthMin) => {
  const random = createSeededRandom(7);
  const gameCount = GAME_COUNT_BY_LENGTH_MIN[lengthMin];
  const firstRecentDate = getRelativeDate(-29);
  const sessions = dates.map(date =>
    buildSession({
      lengthMin,
      startedAt: convertToTimestamp(date, '08:55'),
      endedAt: convertToTimestamp(date, '09:05'),
      gamesCompleted: gameCount,
      completedDate: date,
    }),
  );
  const gameResults = dates.flatMap((playedDate, dateIndex) =>
    createRange(gameCount).map(gameIndex => {
      const gameId =
        GAME_IDS[(dateIndex * gameCount + gameIndex) % GAME_IDS.length];
      return buildGameResult({
        gameId,
        sessionId: sessions[dateIndex].id,
        level: LEVEL,
        accuracy: Math.round(62 + 34 * random()) / 100,
        longestSpan: getLongestSpan(gameId, playedDate >= firstRecentDate),
        playedDate,
      });
    }),
  );
  const gameLevels = GAME_IDS.map(gameId =>
    buildGameLevel({
      gameId,
      level: LEVEL,
      recentAccuracies: [0.75, 0.8, 0.78],
    }),
  );
  return { sessions, gameResults, gameLevels };
};

export const buildSample = () =>
  buildGameHistory(PLAYED_DAY_OFFSETS.map(getRelativeDate), 7);

export const buildLongest = () => ({});

export const buildHeavyUse = dayCount => {
  const dates = listPastDates(dayCount);
  const history = buildGameHistory(dates, 10);
  return {
    ...history,
    gameResults: padRecords(
      history.gameResults,
      scaleCount(15_000, dayCount),
      index => buildGameResult({ playedDate: dates[(index * 9) % dayCount] }),
    ),
  };
};
