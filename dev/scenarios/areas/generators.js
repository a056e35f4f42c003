import { createRange } from '../../../src/utils/arrays';
import { addLocalDays, getLocalDate } from '../../../src/utils/dates';

export const DECADE_DAY_COUNT = 3653;
const SCREEN_RECORD_COUNT = 14;

const WORDS = [
  'Margaret',
  'Eleanor',
  'Whitfield',
  'from',
  'the',
  'garden',
  'club',
];

/** Returns `length` characters. Each `variant` starts with a different word. */
export const createText = (length, variant = 0) =>
  createRange(length)
    .map(index => WORDS[(index + variant) % WORDS.length])
    .join(' ')
    .slice(0, length)
    .replace(/ $/, 's');

/** Returns `records` followed by `buildRecord(index)` up to `totalCount`. */
export const padRecords = (records, totalCount, buildRecord) => [
  ...records,
  ...createRange(totalCount - records.length).map(buildRecord),
];

/** Returns the `dayCount` dates before today, oldest first. */
export const listPastDates = dayCount => {
  const currentDate = getLocalDate();
  return createRange(dayCount).map(index =>
    addLocalDays(currentDate, index - dayCount),
  );
};

/** Scales a ten-year record count to `dayCount`, but always fills a screen. */
export const scaleCount = (decadeCount, dayCount) =>
  Math.max(
    SCREEN_RECORD_COUNT,
    Math.round((decadeCount * dayCount) / DECADE_DAY_COUNT),
  );
