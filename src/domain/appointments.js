import { capitalizeText } from '../utils/capitalizeText';
import {
  countDaysBetween,
  findUpcomingDayName,
  formatFullDate,
  formatMonthDay,
  getDatePart,
  getTimePart,
  getWeekStart,
} from '../utils/dates';
import { groupBySortedKey } from '../utils/groups';
import { formatTime } from '../utils/times';

const DAYS_PER_WEEK = 7;
const WEEK_TITLES = ['This week', 'Next week'];

export const isPastAppointment = (appointment, currentDateTime) =>
  appointment.startsAt < currentDateTime;

const formatWeekTitle = (sunday, currentDate) =>
  WEEK_TITLES[
    countDaysBetween(getWeekStart(currentDate), sunday) / DAYS_PER_WEEK
  ] ?? `Week of ${formatMonthDay(sunday, currentDate)}`;

/**
 * Returns `{ title, appointments }` for each week, Sunday to Saturday, that has
 * one of the chronological `appointments`.
 */
export const groupAppointmentsByWeek = (appointments, currentDate) =>
  groupBySortedKey(appointments, ({ startsAt }) =>
    getWeekStart(getDatePart(startsAt)),
  ).map(([sunday, weekAppointments]) => ({
    title: formatWeekTitle(sunday, currentDate),
    appointments: weekAppointments,
  }));

/**
 * Returns "Tuesday at 10:30 AM". A weekday alone means one of the next six
 * days. `formatDate(date, currentDate)` formats any earlier or later date.
 */
export const formatAppointmentTime = (
  startsAt,
  currentDate,
  formatDate = formatFullDate,
) => {
  const date = getDatePart(startsAt);
  const dayText =
    findUpcomingDayName(date, currentDate) ?? formatDate(date, currentDate);
  return `${capitalizeText(dayText)} at ${formatTime(getTimePart(startsAt))}`;
};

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
