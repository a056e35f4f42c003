import { formatDayAndTime } from '../../../domain/doses/tickText';
import { formatMedicationTitle } from '../../../domain/medications';
import { getListDate } from '../../../domain/schedule';
import { formatWeekday, getDatePart, getTimePart } from '../../../utils/dates';
import { formatList } from '../../../utils/text';
import { formatTime, getDayPeriod } from '../../../utils/times';

/** Tells whether `dateTime` is on the list of the date before its own. */
export const isAfterMidnight = dateTime =>
  getListDate(dateTime) !== getDatePart(dateTime);

export const formatSectionTitle = clock =>
  isAfterMidnight(clock.dateTime)
    ? `${formatWeekday(getListDate(clock.dateTime))}'s medications`
    : 'Medications';

/** Returns "9:00 AM", with its day wherever the time alone could mean two doses. */
export const formatGroupTitle = (dateTime, clock) => {
  const date = getDatePart(dateTime);
  const time = getTimePart(dateTime);
  if (date < clock.date) {
    return `${formatTime(time)}, ${time >= '18:00' ? 'last night' : 'yesterday'}`;
  }
  return isAfterMidnight(dateTime) || isAfterMidnight(clock.dateTime)
    ? `${formatTime(time)}, ${formatWeekday(date)}`
    : formatTime(time);
};

/** Returns "Next: 9:00 AM, in the morning", or the day and time on a later date. */
export const formatNextDose = (dateTime, clock) => {
  if (getDatePart(dateTime) !== clock.date) {
    return `Next: ${formatDayAndTime(dateTime, clock.date)}`;
  }
  const time = getTimePart(dateTime);
  const period = time < '12:00' ? 'morning' : getDayPeriod(time);
  const periodText = period === 'night' ? 'at night' : `in the ${period}`;
  return `Next: ${formatTime(time)}, ${periodText}`;
};

/** Names the open rows if the note could be read as about a ticked one. */
export const formatOpenNote = rows => {
  const openRows = rows.filter(row => !row.tick);
  const note = 'Not checked off.\nIt may still have been taken.';
  return openRows.length === rows.length
    ? note
    : `${formatList(openRows.map(formatMedicationTitle))}: ${note}`;
};
