import {
  formatDateWithYear,
  formatLocalDate,
  isLocalDate,
} from '../utils/dates';
import { MONTH_NAMES } from '../utils/monthDays';
import { padTwoDigits } from '../utils/times';

const MAX_AGE = 120;

// Elsewhere "5/2/1944" is February 5, or is written both ways.
const MONTH_FIRST_REGION_CODE = 'US';

const IGNORED_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'the'];

const FORMAT_ERROR = 'Please enter the month, day and year, like May 2, 1944.';

/** In other years, someone born on February 29 ages on the 28th. */
export const calculateAge = (birthDate, currentDate) => {
  const currentYear = currentDate.slice(0, 4);
  const birthday = [birthDate.slice(4), '-02-28']
    .map(monthAndDay => currentYear + monthAndDay)
    .find(isLocalDate);
  return currentYear - birthDate.slice(0, 4) - (currentDate < birthday ? 1 : 0);
};

/** Returns the numbers and words of `input`. Eight digits are split around their year. */
const splitTokens = input =>
  (
    input
      .normalize('NFKC')
      .toLowerCase()
      .trim()
      .replace(/^(\d\d)(\d\d)((?:19|20)\d\d)$/, '$1 $2 $3')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
      .match(/\d+|\p{L}+/gu) ?? []
  ).filter(token => !IGNORED_WORDS.includes(token));

/** Returns 1 to 12 for a name or its abbreviation, and otherwise 0. */
const parseMonthName = token =>
  MONTH_NAMES.findIndex(
    name => token.length >= 3 && name.toLowerCase().startsWith(token),
  ) + 1;

/** Returns each `[year, month, day]` that the tokens can mean, month first. */
const listDateCandidates = ([first, second, third]) =>
  /^\d{4}$/.test(first)
    ? [[first, second, third]]
    : [
        [third, first, second],
        [third, second, first],
      ];

/** A year of two digits is in the 1900s unless it could also be in the 2000s. */
const expandYear = (year, currentDate) =>
  /^\d\d$/.test(year) && year > currentDate.slice(2, 4) ? `19${year}` : year;

const findDateError = (dates, currentDate) => {
  if (dates.length === 0) {
    return "That date isn't on the calendar. Please check the month and the day.";
  }
  if (dates.length > 1) {
    const [first, second] = dates.map(date => formatLocalDate(date, 'MMMM d'));
    return `That could be ${first} or ${second}. Please spell out the month.`;
  }
  if (dates[0] > currentDate) {
    return 'That date is in the future. Please check the year.';
  }
  return calculateAge(dates[0], currentDate) > MAX_AGE
    ? 'That date is too long ago. Please check the year.'
    : null;
};

/** Returns `{ value }`, a local date or `null` for blank `input`, or `{ error }`. */
export const parseBirthDate = (input, { currentDate, regionCode }) => {
  if (input.trim() === '') {
    return { value: null };
  }
  const tokens = splitTokens(input);
  const hasUnknownWord = tokens.some(
    token => !/\d/.test(token) && !parseMonthName(token),
  );
  if (tokens.length !== 3 || hasUnknownWord) {
    return { error: FORMAT_ERROR };
  }
  const candidates = listDateCandidates(tokens);
  const year = expandYear(candidates[0][0], currentDate);
  if (!/^\d{4}$/.test(year)) {
    return { error: 'Please enter all four digits of the year.' };
  }

  const validDates = candidates
    .map(
      ([, month, day]) =>
        `${year}-${padTwoDigits(parseMonthName(month) || month)}-${padTwoDigits(day)}`,
    )
    .filter(isLocalDate);
  const dates =
    regionCode === MONTH_FIRST_REGION_CODE
      ? validDates.slice(0, 1)
      : [...new Set(validDates)];
  const error = findDateError(dates, currentDate);
  return error ? { error } : { value: dates[0] };
};

/** Returns "May 2, 1944 (age 82)". */
export const formatBirthDateWithAge = (birthDate, currentDate) =>
  `${formatDateWithYear(birthDate)} (age\u00A0${calculateAge(birthDate, currentDate)})`;
