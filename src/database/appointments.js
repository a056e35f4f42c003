import { selectRows } from './rows';

/** Resolves, in order, the last `limit` appointments before `currentDate` and all later ones. */
export const listAppointments = (transaction, { currentDate, limit }) =>
  selectRows(
    transaction,
    `SELECT * FROM (
       SELECT id, title, startsAt, place FROM appointments
       ORDER BY startsAt DESC
       LIMIT ? + (SELECT count(*) FROM appointments WHERE startsAt >= ?))
     ORDER BY startsAt`,
    [limit, currentDate],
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
