import {
  addLocalDays,
  countDaysBetween,
  formatFullDate,
  formatLocalDate,
  formatMonthDay,
  getDatePart,
  getTimePart,
  getWeekday,
} from '../utils/dates';
import { formatTime } from '../utils/times';

const DAYS_PER_WEEK = 7;
const WEEK_TITLES = ['This week', 'Next week'];

export const isPastAppointment = (appointment, currentDateTime) =>
  appointment.startsAt < currentDateTime;

/**
 * Returns `{ title, appointments }` for each week, Sunday to Saturday, that has
 * one of the chronological `appointments`.
 */
export const groupAppointmentsByWeek = (appointments, currentDate) => {
  const firstSunday = addLocalDays(currentDate, -getWeekday(currentDate));
  const groupsByWeekIndex = new Map();

  for (const appointment of appointments) {
    const weekIndex = Math.floor(
      countDaysBetween(firstSunday, getDatePart(appointment.startsAt)) /
        DAYS_PER_WEEK,
    );
    if (!groupsByWeekIndex.has(weekIndex)) {
      const sunday = addLocalDays(firstSunday, weekIndex * DAYS_PER_WEEK);
      const title =
        WEEK_TITLES[weekIndex] ??
        `Week of ${formatMonthDay(sunday, currentDate)}`;
      groupsByWeekIndex.set(weekIndex, { title, appointments: [] });
    }
    groupsByWeekIndex.get(weekIndex).appointments.push(appointment);
  }
  return [...groupsByWeekIndex.values()];
};

const formatDay = (date, currentDate, formatDate) => {
  const dayCount = countDaysBetween(currentDate, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Tomorrow';
  }
  return dayCount > 1 && dayCount < DAYS_PER_WEEK
    ? formatLocalDate(date, 'EEEE')
    : formatDate(date, currentDate);
};

/**
 * Returns "Tuesday at 10:30 AM". A weekday alone means one of the next six
 * days. `formatDate(date, currentDate)` formats any earlier or later date.
 */
export const formatAppointmentTime = (
  startsAt,
  currentDate,
  formatDate = formatFullDate,
) =>
  `${formatDay(getDatePart(startsAt), currentDate, formatDate)} at ${formatTime(getTimePart(startsAt))}`;

/** Like `formatAppointmentTime`, and says in words that an appointment is past. */
export const formatAppointmentStatus = (
  appointment,
  currentDateTime,
  formatDate,
) => {
  const { startsAt } = appointment;
  const currentDate = getDatePart(currentDateTime);
  const timeText = formatAppointmentTime(startsAt, currentDate, formatDate);
  if (!isPastAppointment(appointment, currentDateTime)) {
    return timeText;
  }
  return getDatePart(startsAt) === currentDate
    ? `Earlier today at ${formatTime(getTimePart(startsAt))}`
    : `Past: ${timeText}`;
};

/** Returns the save warnings of `appointment`: one if it is new and in the past. */
export const listPastTimeWarnings = (appointment, currentDateTime) =>
  !appointment.id && isPastAppointment(appointment, currentDateTime)
    ? [
        {
          title: 'This time has already passed',
          message: `${formatAppointmentTime(appointment.startsAt, getDatePart(currentDateTime))} is in the past. Save it anyway?`,
          confirmLabel: 'Save anyway',
        },
      ]
    : [];
