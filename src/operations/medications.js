import { listLatestSlotTicks, reassignTicks } from '../database/doseTicks';
import { findRecord, saveRecordRow } from '../database/records';
import { updateRow } from '../database/rows';
import { LATE_DOSE_DAY_COUNT } from '../domain/doses/history';
import { moveSlot } from '../domain/doses/slots';
import { getScheduleSavedAt, hasSamePastDoses } from '../domain/medications';
import {
  addLocalDays,
  getLocalDate,
  getLocalDateTime,
  getTimestamp,
} from '../utils/dates';
import { commitWrite } from './commitWrite';

const findMedication = (transaction, id) =>
  findRecord(transaction, { table: 'medications', id });

const saveMedicationRow = async (transaction, medication) => {
  const storedMedication =
    medication.id && (await findMedication(transaction, medication.id));
  const scheduleSavedAt =
    storedMedication &&
    hasSamePastDoses(storedMedication, medication, getLocalDateTime())
      ? getScheduleSavedAt(storedMedication)
      : getTimestamp();
  return saveRecordRow(transaction, 'medications', {
    ...medication,
    scheduleSavedAt,
  });
};

/** A tick older than every dose list stays as it is, since no row could show it. */
const moveLatestTicks = async (transaction, medicationId, timeChanges) => {
  const startDate = addLocalDays(getLocalDate(), -LATE_DOSE_DAY_COUNT - 1);
  // All reads come first: one change's `time` can be another's `storedTime`.
  const moves = [];
  for (const { storedTime, time } of timeChanges) {
    const ticks = await listLatestSlotTicks(transaction, {
      medicationId,
      doseTime: storedTime,
      startDate,
    });
    moves.push(...ticks.map(tick => [tick.id, moveSlot(tick, time)]));
  }
  for (const [id, slot] of moves) {
    await updateRow(transaction, 'doseTicks', id, slot);
  }
};

/** Never extends a medication that already ends earlier. */
const endMedicationBefore = async (transaction, id, date) => {
  const medication = await findMedication(transaction, id);
  if (medication.endDate === null || medication.endDate >= date) {
    await saveMedicationRow(transaction, {
      ...medication,
      endDate: addLocalDays(date, -1),
    });
  }
};

/**
 * Saves a medication and resolves its id. Each of `timeChanges` is a
 * `{ storedTime, time }` whose latest tick follows it. The medication with
 * `replacedId` ends the day before this one starts, and its later ticks pass to
 * this one, so that a dose that was taken is not listed again.
 */
export const saveMedication = ({
  timeChanges = [],
  replacedId = null,
  ...medication
}) =>
  commitWrite(async transaction => {
    const medicationId = await saveMedicationRow(transaction, medication);
    if (replacedId) {
      const { startDate } = medication;
      await endMedicationBefore(transaction, replacedId, startDate);
      await reassignTicks(transaction, { replacedId, medicationId, startDate });
    }
    await moveLatestTicks(transaction, medicationId, timeChanges);
    return medicationId;
  });
