import {
  deleteMedicationRow,
  findMedication,
  saveMedicationRow,
} from '../database/medications';
import { listDoseTicks, moveDoseTick } from '../database/ticks';
import { reassignDoseTicks } from '../domain/doses';
import { getLocalDate } from '../utils/dates';
import { commitWrite } from './commitWrite';

const moveCurrentTicks = async (transaction, { id, times }) => {
  const storedMedication = await findMedication(transaction, id);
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
    await saveMedicationRow(transaction, medication);
  });

export const deleteMedication = id =>
  commitWrite(transaction => deleteMedicationRow(transaction, id));
