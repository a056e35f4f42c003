import { formatDayAndTime } from '../../../domain/doses/tickText';
import { getListDate } from '../../../domain/schedule';
import { formatWeekday, getDatePart, getTimePart } from '../../../utils/dates';
import { createPreview } from '../../../utils/text';
import {
  DAY_PERIOD_PHRASES,
  formatTime,
  getDayPeriod,
} from '../../../utils/times';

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
    return `${formatTime(time)}, ${time >= '18:00' ? 'last\u00A0night' : 'yesterday'}`;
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
  return `Next: ${formatTime(time)}, ${DAY_PERIOD_PHRASES[period]}`;
};

/** Returns the whole `notes`, since a tap on a dose cannot open them, or the start of very long ones. */
export const formatDoseNotes = notes => {
  const preview = createPreview(notes);
  return preview === notes
    ? notes
    : `${preview.replace(/\s\S*$/, '')}…\nThe rest is under Health.`;
};
