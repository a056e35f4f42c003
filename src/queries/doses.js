import { listDoseTicks } from '../database/doseTicks';
import { listMedications } from '../database/medications';

export const loadDoseRecords = async (transaction, { currentDate }) => ({
  medications: await listMedications(transaction),
  ticks: await listDoseTicks(transaction, currentDate),
});
