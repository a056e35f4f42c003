import { GAME_COUNT_BY_LENGTH_MIN, GAME_IDS } from '../constants/games';
import { compareTimestamps } from '../utils/dates';

/**
 * Returns the ids of the least recently offered available games that fill
 * `lengthMin`. Each game status is `{ gameId, lastOfferedAt, isLocked, isPlayable }`.
 */
export const selectSessionGames = (gameStatuses, lengthMin) =>
  gameStatuses
    .filter(status => !status.isLocked && status.isPlayable)
    .sort(
      (first, second) =>
        compareTimestamps(first.lastOfferedAt, second.lastOfferedAt) ||
        GAME_IDS.indexOf(first.gameId) - GAME_IDS.indexOf(second.gameId),
    )
    .slice(0, GAME_COUNT_BY_LENGTH_MIN[lengthMin])
    .map(status => status.gameId);
