import {
  countDaysBetween,
  formatFullDate,
  formatLocalDate,
  getDatePart,
  getTimePart,
} from '../utils/dates';
import { formatTime } from '../utils/times';

export const isPastAppointment = (appointment, currentDateTime) =>
  appointment.startsAt < currentDateTime;

/** Reorders chronological `appointments`: the soonest first, then the latest past one. */
export const orderAppointments = (appointments, currentDateTime) => [
  ...appointments.filter(
    appointment => !isPastAppointment(appointment, currentDateTime),
  ),
  ...appointments
    .filter(appointment => isPastAppointment(appointment, currentDateTime))
    .reverse(),
];

const formatDay = (date, currentDate) => {
  const dayCount = countDaysBetween(currentDate, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Tomorrow';
  }
  return dayCount > 1 && dayCount < 7
    ? formatLocalDate(date, 'EEEE')
    : formatFullDate(date, currentDate);
};

/** Returns "Tuesday at 10:30 AM". A weekday alone means one of the next six days. */
export const formatAppointmentTime = (startsAt, currentDate) =>
  `${formatDay(getDatePart(startsAt), currentDate)} at ${formatTime(getTimePart(startsAt))}`;
