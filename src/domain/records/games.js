import { GAME_IDS, MAX_LEVEL, MIN_LEVEL } from '../../constants/games';
import { SESSION_LENGTHS_MIN } from '../../constants/settings';
import { HISTORY_LENGTH } from '../difficulty';
import {
  COUNT_FIELD,
  createArrayField,
  createBooleanField,
  createEnumField,
  createIntegerField,
  createNullableField,
  DATE_FIELD,
  ID_FIELD,
  TIMESTAMP_FIELD,
} from './fields';

const GAME_ID_FIELD = createEnumField(GAME_IDS);
const LEVEL_FIELD = createIntegerField(MIN_LEVEL, MAX_LEVEL);
const ACCURACY_FIELD = {
  isStorable: value => typeof value === 'number' && value >= 0 && value <= 1,
};

export const gameLevels = {
  fields: {
    gameId: GAME_ID_FIELD,
    level: LEVEL_FIELD,
    recentAccuracies: createArrayField(ACCURACY_FIELD, HISTORY_LENGTH),
  },
  uniqueKeys: [['gameId']],
};

export const sessions = {
  fields: {
    id: ID_FIELD,
    lengthMin: createEnumField(SESSION_LENGTHS_MIN),
    startedAt: TIMESTAMP_FIELD,
    endedAt: createNullableField(TIMESTAMP_FIELD),
    gamesCompleted: { ...COUNT_FIELD, defaultValue: 0 },
    // The local date on which the session reached its end with a completed game.
    completedDate: createNullableField(DATE_FIELD),
  },
};

export const gameResults = {
  fields: {
    id: ID_FIELD,
    gameId: GAME_ID_FIELD,
    sessionId: createNullableField(ID_FIELD),
    level: LEVEL_FIELD,
    accuracy: ACCURACY_FIELD,
    // The largest size that was fully correct in a span game.
    longestSpan: createNullableField(COUNT_FIELD),
    durationSec: COUNT_FIELD,
    playedAt: TIMESTAMP_FIELD,
    playedDate: DATE_FIELD,
    skipped: createBooleanField(false),
  },
  foreignKey: { field: 'sessionId', parentTable: 'sessions' },
};
