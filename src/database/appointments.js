import { deleteRow, findRow, saveRow, selectRows } from './rows';

export const listAppointments = transaction =>
  selectRows(
    transaction,
    'SELECT id, title, startsAt, place FROM appointments ORDER BY startsAt',
  );

/** Resolves the appointments on `date` and the first one after it, in order. */
export const listNearestAppointments = (transaction, date) =>
  selectRows(
    transaction,
    `SELECT id, title, startsAt, place FROM appointments
     WHERE startsAt >= ?1 ORDER BY startsAt
     LIMIT 1 + (SELECT count(*) FROM appointments
                WHERE startsAt BETWEEN ?1 AND ?1 || 'T23:59')`,
    [date],
  );

export const findAppointment = (transaction, id) =>
  findRow(transaction, 'appointments', id);

export const saveAppointmentRow = (transaction, appointment) =>
  saveRow(transaction, 'appointments', appointment);

export const deleteAppointmentRow = (transaction, id) =>
  deleteRow(transaction, 'appointments', id);
