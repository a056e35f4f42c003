import { deleteDoseTick, insertDoseTick } from '../database/doseTicks';
import { findRecord } from '../database/records';
import { getLocalDate, getTimestamp } from '../utils/dates';
import { commitWrite } from './commitWrite';

export const setDoseTick = ({ medicationId, doseTime }, isTicked) =>
  commitWrite(async transaction => {
    const { name, dose } = await findRecord(transaction, {
      table: 'medications',
      id: medicationId,
    });
    const tick = {
      medicationId,
      name,
      dose,
      doseTime,
      date: getLocalDate(),
      tickedAt: getTimestamp(),
    };
    await deleteDoseTick(transaction, tick);
    if (isTicked) {
      await insertDoseTick(transaction, tick);
    }
  });
