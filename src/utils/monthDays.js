// A month-day, such as a birthday, is an `MM-dd` string.
import { isLocalDate, listDatesOfMonth } from './dates';
import { padTwoDigits } from './times';

const LEAP_YEAR = 2000;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const isMonthDay = value =>
  typeof value === 'string' && isLocalDate(`${LEAP_YEAR}-${value}`);

export const getMonthDay = localDate => localDate.slice(5);

/** `monthIndex` is 0 for January. */
export const splitMonthDay = monthDay => ({
  monthIndex: Number(monthDay.slice(0, 2)) - 1,
  day: Number(monthDay.slice(3)),
});

/** Returns the month-days of the month at `monthIndex`. February has 29. */
export const listMonthDays = monthIndex =>
  listDatesOfMonth(`${LEAP_YEAR}-${padTwoDigits(monthIndex + 1)}-01`).map(
    getMonthDay,
  );

/** Returns "March 14". */
export const formatAnnualDate = monthDay => {
  const { monthIndex, day } = splitMonthDay(monthDay);
  return `${MONTH_NAMES[monthIndex]} ${day}`;
};
