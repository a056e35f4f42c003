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
import { DECADE_DAY_COUNT, listPastDates, padRecords } from './generators';

const LEVEL = 3;

const PLAYED_DAY_OFFSETS = [
  -29, -28, -26, -24, -23, -21, -20, -17, -16, -14, -12, -11, -9, -6, -5, -3,
  -2, -1,
];

/** Returns the records of one complete session on each of `dates`. */
export const buildGameHistory = (dates, lengthMin) => {
  const random = createSeededRandom(7);
  const gameCount = GAME_COUNT_BY_LENGTH_MIN[lengthMin];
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
    createRange(gameCount).map(gameIndex =>
      buildGameResult({
        gameId: GAME_IDS[(dateIndex * gameCount + gameIndex) % GAME_IDS.length],
        sessionId: sessions[dateIndex].id,
        level: LEVEL,
        accuracy: Math.round(62 + 34 * random()) / 100,
        playedDate,
      }),
    ),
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

export const buildLarge = () => {
  const dates = listPastDates(DECADE_DAY_COUNT);
  const history = buildGameHistory(dates, 10);
  return {
    ...history,
    gameResults: padRecords(history.gameResults, 15_000, index =>
      buildGameResult({ playedDate: dates[index * 9] }),
    ),
  };
};
