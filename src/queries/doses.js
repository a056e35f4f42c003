import { listCurrentTicks, listNewestTicks } from '../database/doseTicks';
import { listMedications } from '../database/medications';
import { addLocalDays } from '../utils/dates';

// Covers the adjacent 4 AM lists, and 24 hours in any time zone.
const MARGIN_DAY_COUNT = 2;

/** Loads what the dose lists of `currentDate` and of `pastDayCount` days before it need. */
export const loadDoseRecords = async (
  transaction,
  { currentDate, pastDayCount = 0 },
) => ({
  medications: await listMedications(transaction),
  ticks: await listCurrentTicks(transaction, {
    startDate: addLocalDays(currentDate, -pastDayCount - MARGIN_DAY_COUNT),
    endDate: addLocalDays(currentDate, MARGIN_DAY_COUNT),
  }),
});

export const loadMedicationList = async transaction => ({
  medications: await listMedications(transaction),
  hasTicks: (await listNewestTicks(transaction, { limit: 1 })).length > 0,
});
