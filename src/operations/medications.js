import { listDoseTicks, moveDoseTick } from '../database/doseTicks';
import { findRecord, saveRecordRow } from '../database/records';
import { reassignDoseTicks } from '../domain/doses';
import { getLocalDate } from '../utils/dates';
import { commitWrite } from './commitWrite';

const moveCurrentTicks = async (transaction, { id, times }) => {
  const storedMedication = await findRecord(transaction, {
    table: 'medications',
    id,
  });
  const allTicks = await listDoseTicks(transaction, getLocalDate());
  const ticks = allTicks.filter(tick => tick.medicationId === id);
  for (const tick of reassignDoseTicks(ticks, storedMedication.times, times)) {
    await moveDoseTick(transaction, tick.id, tick.doseTime);
  }
};

export const saveMedication = medication =>
  commitWrite(async transaction => {
    if (medication.id) {
      await moveCurrentTicks(transaction, medication);
    }
    return saveRecordRow(transaction, 'medications', medication);
  });
