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

export const FREQUENCIES = [
  'daily',
  'weekly',
  'interval',
  'monthly',
  'asNeeded',
];
export const MIN_INTERVAL_DAYS = 2;
export const MAX_INTERVAL_DAYS = 180;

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

const isMonthlyDate = (startDate, date) => {
  const monthDates = listDatesOfMonth(date);
  const dayIndex = Number(startDate.slice(8)) - 1;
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

export const isFinishedMedication = ({ endDate }, currentDateTime) =>
  endDate !== null && endDate < getListDate(currentDateTime);

const formatDays = ({ frequency, weekdays, intervalDays, startDate }) => {
  switch (frequency) {
    case 'daily':
      return 'Every day';
    case 'weekly':
      return weekdays.length === 1
        ? `${WEEKDAY_NAMES[weekdays[0]]}s`
        : formatList(weekdays.map(weekday => WEEKDAY_NAMES[weekday]));
    case 'interval':
      return `Every ${intervalDays} days`;
    case 'monthly':
      return `Once a month on the ${formatLocalDate(startDate, 'do')}`;
    case 'asNeeded':
      return 'As needed';
    default:
      return 'Days not entered';
  }
};

/** Returns "Every day until January 12, 9:00 AM and 9:00 PM". */
export const formatSchedule = (medication, currentDate) => {
  const { startDate, endDate, times } = medication;
  const startText =
    startDate > currentDate
      ? ` from ${formatMonthDay(startDate, currentDate)}`
      : '';
  const endText = endDate
    ? ` until ${formatMonthDay(endDate, currentDate)}`
    : '';
  return joinLabelParts(
    formatDays(medication) + startText + endText,
    formatList(times.map(formatTime)),
  );
};
