// Keywords find a record although the user did not type them into it: the name
// of its type, and its dates and times.
import { createRange } from '../../utils/arrays';
import {
  addLocalDays,
  getDatePart,
  getTimePart,
  getWeekday,
  getWeekStart,
  listDatesOfMonth,
} from '../../utils/dates';
import { formatAnnualDate, getMonthDay } from '../../utils/monthDays';
import { getDayPeriod } from '../../utils/times';
import { listBirthdaysOn } from '../birthdays';
import { RECORD_TYPES } from '../records';
import { isScheduledOn, WEEKDAY_NAMES } from '../schedule';

const listWeekDates = firstDate =>
  createRange(7).map(dayOffset => addLocalDays(firstDate, dayOffset));

const listWeekendDates = currentDate => {
  const sunday = addLocalDays(currentDate, (7 - getWeekday(currentDate)) % 7);
  return [addLocalDays(sunday, -1), sunday];
};

/** Returns `{ name, dates, birthdays }` for "today", "next week" and the like. */
const listPeriods = currentDate => {
  const sunday = getWeekStart(currentDate);
  const monthDates = listDatesOfMonth(currentDate);
  return Object.entries({
    yesterday: [addLocalDays(currentDate, -1)],
    today: [currentDate],
    tomorrow: [addLocalDays(currentDate, 1)],
    weekend: listWeekendDates(currentDate),
    'last week': listWeekDates(addLocalDays(sunday, -7)),
    'this week': listWeekDates(sunday),
    'next week': listWeekDates(addLocalDays(sunday, 7)),
    'last month': listDatesOfMonth(addLocalDays(monthDates[0], -1)),
    'this month': monthDates,
    'next month': listDatesOfMonth(addLocalDays(monthDates.at(-1), 1)),
  }).map(([name, dates]) => ({
    name,
    dates: new Set(dates),
    birthdays: new Set(dates.flatMap(listBirthdaysOn)),
  }));
};

const getWeekdayName = date => WEEKDAY_NAMES[getWeekday(date)];

/** Returns "t0500" for 5:00 AM. The letter keeps the query "500" from matching it. */
export const createTimeKeyword = localTime => `t${localTime.replace(':', '')}`;

const listTimeKeywords = localTime => [
  getDayPeriod(localTime),
  createTimeKeyword(localTime),
];

const listAppointmentKeywords = ({ startsAt }, { periods }) => {
  const date = getDatePart(startsAt);
  return [
    date.slice(0, 4),
    getWeekdayName(date),
    formatAnnualDate(getMonthDay(date)),
    ...listTimeKeywords(getTimePart(startsAt)),
    ...periods.filter(({ dates }) => dates.has(date)).map(({ name }) => name),
  ];
};

const listPersonKeywords = ({ birthday }, { periods }) =>
  birthday === null
    ? []
    : [
        'birthday',
        formatAnnualDate(birthday),
        ...periods
          .filter(({ birthdays }) => birthdays.has(birthday))
          .map(({ name }) => name),
      ];

const listMedicationKeywords = (medication, { nextDates }) => {
  // A medication whose days are not entered may belong to any day.
  const isListedOn = date =>
    medication.frequency === null || isScheduledOn(medication, date);
  return [
    ...['today', 'tomorrow'].filter((_, index) => isListedOn(nextDates[index])),
    ...nextDates.filter(isListedOn).map(getWeekdayName),
    ...medication.times.flatMap(listTimeKeywords),
  ];
};

const KEYWORD_LISTERS = {
  appointments: listAppointmentKeywords,
  people: listPersonKeywords,
  medications: listMedicationKeywords,
  emergencyContacts: () => ['emergency help call phone number'],
  routineItems: () => ['daily today'],
};

/** Returns `getKeywords(table, record)`, whose text has the form of `createSearchText`. */
export const createKeywordGetter = currentDate => {
  const calendar = {
    periods: listPeriods(currentDate),
    nextDates: listWeekDates(currentDate),
  };
  return (table, record) => {
    const { singular, plural } = RECORD_TYPES[table].nouns;
    const keywords = KEYWORD_LISTERS[table]?.(record, calendar) ?? [];
    return ` ${[singular, plural, ...keywords].join(' ').toLowerCase()} `;
  };
};
