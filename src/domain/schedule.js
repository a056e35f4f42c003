import {
  addLocalDays,
  countDaysBetween,
  formatLocalDate,
  formatMonthDay,
  getDatePart,
  getTimePart,
  getWeekday,
  listDatesOfMonth,
} from '../utils/dates';
import { formatList, joinLabelParts } from '../utils/text';
import { formatTime } from '../utils/times';

// The frequencies that have dates, with the fields that each one requires.
const REQUIRED_FIELDS = {
  daily: ['times'],
  weekly: ['weekdays', 'times'],
  interval: ['intervalDays', 'startDate', 'times'],
  monthly: ['startDate', 'times'],
};

export const FREQUENCIES = [...Object.keys(REQUIRED_FIELDS), 'asNeeded'];
export const MIN_INTERVAL_DAYS = 2;
export const MAX_INTERVAL_DAYS = 180;
const MIN_MONTH_LENGTH = 28;

/** A day's dose list runs from this time to the same time of the next date. */
export const LIST_START_TIME = '04:00';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Returns the date of the dose list that `localDateTime` belongs to. */
export const getListDate = localDateTime =>
  getTimePart(localDateTime) < LIST_START_TIME
    ? addLocalDays(getDatePart(localDateTime), -1)
    : getDatePart(localDateTime);

export const hasScheduledDates = ({ frequency }) =>
  Object.hasOwn(REQUIRED_FIELDS, frequency);

export const isFieldRequired = (frequency, fieldName) =>
  REQUIRED_FIELDS[frequency]?.includes(fieldName) ?? false;

/** Returns the names of the empty fields that `schedule.frequency` requires. */
export const listMissingScheduleFields = schedule =>
  (REQUIRED_FIELDS[schedule.frequency] ?? []).filter(
    fieldName =>
      schedule[fieldName] === null || schedule[fieldName].length === 0,
  );

const getDayOfMonth = date => Number(date.slice(8));

const isMonthlyDate = (startDate, date) => {
  const monthDates = listDatesOfMonth(date);
  const dayIndex = getDayOfMonth(startDate) - 1;
  return date === (monthDates[dayIndex] ?? monthDates.at(-1));
};

export const isScheduledOn = (
  { frequency, weekdays, intervalDays, startDate, endDate },
  date,
) => {
  if ((startDate && date < startDate) || (endDate && date > endDate)) {
    return false;
  }
  switch (frequency) {
    case 'daily':
      return true;
    case 'weekly':
      return weekdays.includes(getWeekday(date));
    case 'interval':
      return countDaysBetween(startDate, date) % intervalDays === 0;
    case 'monthly':
      return isMonthlyDate(startDate, date);
    default:
      return false;
  }
};

/** Returns the first `maxCount` scheduled dates on or after `fromDate`. */
export const listNextDates = (schedule, fromDate, maxCount) => {
  if (
    !hasScheduledDates(schedule) ||
    listMissingScheduleFields(schedule).length > 0
  ) {
    return [];
  }
  const { startDate, endDate } = schedule;
  const dates = [];
  let date = startDate && startDate > fromDate ? startDate : fromDate;
  while (dates.length < maxCount && (!endDate || date <= endDate)) {
    if (isScheduledOn(schedule, date)) {
      dates.push(date);
    }
    date = addLocalDays(date, 1);
  }
  return dates;
};

export const isFinishedMedication = ({ endDate }, currentDateTime) =>
  endDate !== null && endDate < getListDate(currentDateTime);

const formatWeekdays = weekdays => {
  const names = WEEKDAY_NAMES.filter((_, weekday) =>
    weekdays.includes(weekday),
  );
  return names.length === 1 ? `${names[0]}s` : formatList(names);
};

const formatDayOfMonth = date => {
  const ordinal = formatLocalDate(date, 'do');
  return getDayOfMonth(date) > MIN_MONTH_LENGTH
    ? `${ordinal} (or the last day of a shorter month)`
    : ordinal;
};

const formatDays = ({ frequency, weekdays, intervalDays, startDate }) => {
  switch (frequency) {
    case 'daily':
      return 'Every day';
    case 'weekly':
      return formatWeekdays(weekdays);
    case 'interval':
      return `Every ${intervalDays} days`;
    case 'monthly':
      return `Once a month on the ${formatDayOfMonth(startDate)}`;
    case 'asNeeded':
      return 'As needed';
    default:
      return 'Days not entered';
  }
};

/** A running interval names its latest date, because "Every 3 days" identifies none. */
const formatStart = (
  { frequency, intervalDays, startDate, endDate },
  currentDate,
) => {
  if (startDate && startDate > currentDate) {
    return ` from ${formatMonthDay(startDate, currentDate)}`;
  }
  if (frequency !== 'interval') {
    return '';
  }
  const referenceDate =
    endDate && endDate < currentDate
      ? startDate
      : addLocalDays(
          currentDate,
          -(countDaysBetween(startDate, currentDate) % intervalDays),
        );
  return ` counting from ${formatMonthDay(referenceDate, currentDate)}`;
};

/** Returns "Every day until January 12, 9:00 AM and 9:00 PM". */
export const formatSchedule = (medication, currentDate) => {
  const { frequency, endDate, times } = medication;
  const endText = endDate
    ? ` until ${formatMonthDay(endDate, currentDate)}`
    : '';
  return joinLabelParts(
    formatDays(medication) + formatStart(medication, currentDate) + endText,
    frequency !== 'asNeeded' && formatList(times.map(formatTime)),
  );
};
