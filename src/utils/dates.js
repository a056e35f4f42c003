// Local values are strings without a time zone: a date is `yyyy-MM-dd`, a time
// is `HH:mm` and a date-time is `yyyy-MM-ddTHH:mm`. They compare as text.
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { createRange } from './arrays';
import { formatTime, isLocalTime, padTwoDigits } from './times';

export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

const DAY_NAMES_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/**
 * Hermes's `Date` keeps the time zone it started in. A new
 * `Intl.DateTimeFormat` reads the device's current zone, so none is reused.
 */
export const getLocalDateTime = (instant = new Date()) => {
  const parts = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return `${year}-${month}-${day}T${hour}:${minute}`;
};

export const getDatePart = localDateTime => localDateTime.slice(0, 10);

export const getTimePart = localDateTime => localDateTime.slice(11);

export const getLocalDate = instant => getDatePart(getLocalDateTime(instant));

export const getLocalTime = instant => getTimePart(getLocalDateTime(instant));

/** Returns the current instant in the stored form: ISO 8601 in UTC. */
export const getTimestamp = () => new Date().toISOString();

/** A comparator that sorts `null` first, then the oldest timestamp. */
export const compareTimestamps = (first, second) =>
  (first ? Date.parse(first) : 0) - (second ? Date.parse(second) : 0);

export const isLocalDate = value =>
  typeof value === 'string' &&
  /^\d{4}-\d{2}-\d{2}$/.test(value) &&
  isValid(parseISO(value));

export const isLocalDateTime = value =>
  typeof value === 'string' &&
  value[10] === 'T' &&
  isLocalDate(getDatePart(value)) &&
  isLocalTime(getTimePart(value));

/** Returns 0 for Sunday to 6. A date-only string parses as UTC. */
export const getWeekday = localDate => new Date(localDate).getUTCDay();

/** Ignores a `null` among `localDates`. */
export const getLatestDate = (...localDates) =>
  localDates.filter(Boolean).sort().at(-1);

export const addLocalDays = (localDate, dayCount) =>
  getDatePart(
    new Date(Date.parse(localDate) + dayCount * MS_PER_DAY).toISOString(),
  );

/** Returns the Sunday on or before `localDate`. */
export const getWeekStart = localDate =>
  addLocalDays(localDate, -getWeekday(localDate));

export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;

export const parseAsUtc = localDateTime => Date.parse(`${localDateTime}:00Z`);

/** Counts wall-clock minutes, so a daylight saving change has no effect. */
export const countMinutesBetween = (startDateTime, endDateTime) =>
  (parseAsUtc(endDateTime) - parseAsUtc(startDateTime)) / MS_PER_MINUTE;

/** Returns the local date-time of `timestamp` at `utcOffsetMin`, without `Intl`. */
export const convertToLocalDateTime = (timestamp, utcOffsetMin) =>
  new Date(Date.parse(timestamp) + utcOffsetMin * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 16);

/** Returns one reading of the device clock: the instant, its local form and their offset. */
export const readClock = () => {
  const timestamp = getTimestamp();
  const dateTime = getLocalDateTime(new Date(timestamp));
  return {
    timestamp,
    dateTime,
    date: getDatePart(dateTime),
    utcOffsetMin: countMinutesBetween(
      convertToLocalDateTime(timestamp, 0),
      dateTime,
    ),
  };
};

export const listDatesOfMonth = localDate =>
  createRange(getDaysInMonth(parseISO(localDate))).map(
    index => `${localDate.slice(0, 8)}${padTwoDigits(index + 1)}`,
  );

/** Returns the local time of a stored instant, as "8:05 AM". */
export const formatTimestampTime = timestamp =>
  formatTime(getLocalTime(new Date(timestamp)));

/** `pattern` is a date-fns format pattern. */
export const formatLocalDate = (localDate, pattern) =>
  format(parseISO(localDate), pattern);

export const formatWeekday = localDate => formatLocalDate(localDate, 'EEEE');

export const formatDateWithYear = localDate =>
  formatLocalDate(localDate, 'MMMM d, yyyy');

/** Returns "January 4", with the year if it differs from `currentDate`'s. */
export const formatMonthDay = (localDate, currentDate) => {
  const isCurrentYear = localDate.slice(0, 4) === currentDate.slice(0, 4);
  return formatLocalDate(
    localDate,
    isCurrentYear ? 'MMMM\u00A0d' : 'MMMM\u00A0d, yyyy',
  );
};

/** Returns "Monday, January 4", with the year as in `formatMonthDay`. */
export const formatFullDate = (localDate, currentDate) =>
  `${formatWeekday(localDate)}, ${formatMonthDay(localDate, currentDate)}`;

/** Returns "yesterday", "today", "tomorrow" or undefined. */
export const findRelativeDayName = (localDate, currentDate) =>
  DAY_NAMES_BY_OFFSET[countDaysBetween(currentDate, localDate)];

/** Returns "today", "tomorrow", the weekday of the five days after those, or undefined. */
export const findUpcomingDayName = (localDate, currentDate) =>
  localDate >= currentDate && countDaysBetween(currentDate, localDate) < 7
    ? (findRelativeDayName(localDate, currentDate) ?? formatWeekday(localDate))
    : undefined;

/** Returns "today", "yesterday" or the month and day. Travel west makes a past date a later one. */
export const formatPastDate = (localDate, currentDate) =>
  localDate > currentDate
    ? 'today'
    : (findRelativeDayName(localDate, currentDate) ??
      formatMonthDay(localDate, currentDate));
