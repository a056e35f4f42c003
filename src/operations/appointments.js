import { deleteLaterVisits } from '../database/appointments';
import { deleteRecordRow, saveRecordRow } from '../database/records';
import { generateId, insertRow } from '../database/rows';
import { listVisitTimes } from '../domain/appointmentSeries';
import { commitWrite } from './commitWrite';

const TABLE = 'appointments';

/**
 * Saves `appointment` and resolves its id. Unless `recurrence` is 'once', it
 * becomes the first of `visitCount` records that share a new `seriesId`.
 */
export const saveAppointment = ({ recurrence, visitCount, ...appointment }) =>
  commitWrite(async transaction => {
    if (recurrence === 'once') {
      return saveRecordRow(transaction, TABLE, appointment);
    }
    const visit = { ...appointment, seriesId: await generateId(transaction) };
    const id = await saveRecordRow(transaction, TABLE, visit);
    const visitTimes = listVisitTimes({ ...visit, recurrence, visitCount });
    for (const startsAt of visitTimes.slice(1)) {
      await insertRow(transaction, TABLE, { ...visit, startsAt });
    }
    return id;
  });

/** Deletes the appointment with `id` and the later visits of its series. */
export const deleteRemainingVisits = id =>
  commitWrite(async transaction => {
    await deleteLaterVisits(transaction, { id });
    await deleteRecordRow(transaction, TABLE, id);
  });
