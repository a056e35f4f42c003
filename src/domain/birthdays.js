// A birthday is an `MM-dd` string.
import { isLocalDate } from '../utils/dates';
import { getMonthDay } from '../utils/monthDays';

const LEAP_DAY = '02-29';

/** Returns the birthdays on `date`. Outside leap years, February 28 has two. */
export const listBirthdaysOn = date => {
  const birthday = getMonthDay(date);
  const isLeapYear = isLocalDate(`${date.slice(0, 4)}-${LEAP_DAY}`);
  return birthday === '02-28' && !isLeapYear
    ? [birthday, LEAP_DAY]
    : [birthday];
};

/** Returns `{ date, person }` for each of `people` with a birthday on `date`. */
export const matchBirthdays = (people, date) =>
  people
    .filter(person => listBirthdaysOn(date).includes(person.birthday))
    .map(person => ({ date, person }));
