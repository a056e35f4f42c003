import { PREVIEW_LENGTH } from '../utils/text';
import { selectRows } from './rows';

const CARD_COLUMNS = `id, title, startsAt, place,
  substr(notes, 1, ${PREVIEW_LENGTH}) AS notes`;

// Matches the visits that follow the appointment with the id ?1 in its series.
const IS_LATER_VISIT = `seriesId = (SELECT seriesId FROM appointments WHERE id = ?1)
  AND startsAt > (SELECT startsAt FROM appointments WHERE id = ?1)`;

/** Resolves the appointments on or after `date`, earliest first. */
export const listAppointmentsFrom = (transaction, { date }) =>
  selectRows(
    transaction,
    `SELECT ${CARD_COLUMNS} FROM appointments
     WHERE startsAt >= ? ORDER BY startsAt`,
    [date],
  );

/** Resolves the last `limit` appointments before `date`, latest first. */
export const listAppointmentsBefore = (transaction, { date, limit }) =>
  selectRows(
    transaction,
    `SELECT ${CARD_COLUMNS} FROM appointments
     WHERE startsAt < ? ORDER BY startsAt DESC LIMIT ?`,
    [date, limit],
  );

/** Resolves the appointments from `startDate` to `endDate` and the next one, in order. */
export const listNearestAppointments = (transaction, { startDate, endDate }) =>
  selectRows(
    transaction,
    `SELECT ${CARD_COLUMNS} FROM appointments
     WHERE startsAt >= ?1 ORDER BY startsAt
     LIMIT 1 + (SELECT count(*) FROM appointments
                WHERE startsAt BETWEEN ?1 AND ?2 || 'T23:59')`,
    [startDate, endDate],
  );

export const countLaterVisits = async (transaction, { id }) => {
  const [{ visitCount }] = await transaction.execute(
    `SELECT count(*) AS visitCount FROM appointments WHERE ${IS_LATER_VISIT}`,
    [id],
  );
  return visitCount;
};

export const deleteLaterVisits = (transaction, { id }) =>
  transaction.execute(`DELETE FROM appointments WHERE ${IS_LATER_VISIT}`, [id]);
