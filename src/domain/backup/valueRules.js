// Field rules for the values that the app stores and no editor shows.
import { GAME_IDS, MAX_LEVEL, MIN_LEVEL } from '../../constants/games';
import { SESSION_LENGTHS_MIN } from '../../constants/settings';
import { isLocalDate } from '../../utils/dates';
import { isBase64 } from '../../utils/encoding';
import { isLocalTime } from '../../utils/times';
import { HISTORY_LENGTH } from '../difficulty';
import { createOptionalRule, createRule } from '../fieldRules';

const createValueRule = isValid => createRule(isValid, 'Invalid stored value');

const isAccuracy = value =>
  typeof value === 'number' && value >= 0 && value <= 1;

export const idRule = createValueRule(
  value => typeof value === 'string' && /^[\w-]{1,64}$/.test(value),
);

export const dateRule = createValueRule(isLocalDate);

export const timeRule = createValueRule(isLocalTime);

/** Queries compare timestamps as text, so only the stored form is valid. */
export const timestampRule = createValueRule(
  value => typeof value === 'string' && new Date(value).toJSON() === value,
);

export const optionalTimestampRule = createOptionalRule(timestampRule, null);

export const unsignedIntegerRule = createValueRule(
  value => Number.isSafeInteger(value) && value >= 0,
);

export const photoRule = createOptionalRule(createValueRule(isBase64), null);

export const gameIdRule = createValueRule(value => GAME_IDS.includes(value));

export const levelRule = createValueRule(
  value => Number.isInteger(value) && value >= MIN_LEVEL && value <= MAX_LEVEL,
);

export const accuracyRule = createValueRule(isAccuracy);

export const accuracyListRule = createValueRule(
  value =>
    Array.isArray(value) &&
    value.length <= HISTORY_LENGTH &&
    value.every(isAccuracy),
);

export const sessionLengthRule = createValueRule(value =>
  SESSION_LENGTHS_MIN.includes(value),
);
