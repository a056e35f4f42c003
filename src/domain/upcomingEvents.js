import { addLocalDays, getDatePart } from '../utils/dates';
import { isPastAppointment } from './appointments';
import { matchBirthdays } from './birthdays';

/** Returns the dates that "Coming up" covers in full: today and tomorrow. */
export const listUpcomingDates = currentDate => [
  currentDate,
  addLocalDays(currentDate, 1),
];

/**
 * Returns the events of "Coming up" in order, each `{ appointment }` or a
 * birthday's `{ date, person }`. `appointments` must be in chronological order.
 */
export const listUpcomingEvents = (
  { appointments, people },
  currentDateTime,
) => {
  const dates = listUpcomingDates(getDatePart(currentDateTime));
  const events = dates.flatMap(date => [
    ...matchBirthdays(people, date),
    ...appointments
      .filter(appointment => getDatePart(appointment.startsAt) === date)
      .map(appointment => ({ appointment })),
  ]);
  const nextAppointment = appointments.find(
    appointment => !isPastAppointment(appointment, currentDateTime),
  );

  return nextAppointment &&
    !dates.includes(getDatePart(nextAppointment.startsAt))
    ? [...events, { appointment: nextAppointment }]
    : events;
};
