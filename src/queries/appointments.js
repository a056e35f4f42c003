import {
  listAppointmentsBefore,
  listAppointmentsFrom,
} from '../database/appointments';
import { groupAppointmentsByWeek } from '../domain/appointments';

/** Resolves the `weeks` from today on, and the last `limit` `pastAppointments`. */
export const loadAppointments = async (
  transaction,
  { currentDate, limit },
) => ({
  weeks: groupAppointmentsByWeek(
    await listAppointmentsFrom(transaction, { date: currentDate }),
    currentDate,
  ),
  pastAppointments: await listAppointmentsBefore(transaction, {
    date: currentDate,
    limit,
  }),
});
