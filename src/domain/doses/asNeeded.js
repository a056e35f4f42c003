import { isReplacedBy } from '../medications';
import { getListDate, isFinishedMedication } from '../schedule';
import { createTickRow } from './doseRows';
import {
  getTickListDate,
  isAsNeededTick,
  isUnderHoursOld,
  listMedicationTicks,
} from './ticks';

const isAvailableAsNeeded = (medication, clock) =>
  medication.frequency === 'asNeeded' &&
  (medication.startDate === null || medication.startDate <= clock.date) &&
  !isFinishedMedication(medication, clock.dateTime);

const createAsNeededRow = (medication, ticks, clock) => {
  const medicationTicks = listMedicationTicks(ticks, medication);
  return {
    medicationId: medication.id,
    name: medication.name,
    dose: medication.dose,
    medication,
    latestTick: medicationTicks[0] ?? null,
    recentTicks: medicationTicks.filter(tick =>
      isUnderHoursOld(tick.tickedAt, 24, clock),
    ),
  };
};

/**
 * `rows` has each as-needed medication with its `latestTick` and the
 * `recentTicks` of 24 hours. `tickRows` has the current list's as-needed ticks
 * that no row counts, because their medication was deleted or changed.
 */
export const listAsNeededRows = (medications, ticks, clock) => {
  const availableMedications = medications.filter(medication =>
    isAvailableAsNeeded(medication, clock),
  );
  // A record finishes at 4 AM, but its replacement starts at midnight.
  const isReplaced = medication =>
    availableMedications.some(other =>
      isReplacedBy(medication, other, clock.date),
    );
  const rows = availableMedications
    .filter(medication => !isReplaced(medication))
    .map(medication => createAsNeededRow(medication, ticks, clock));
  const countedTicks = new Set(rows.flatMap(row => row.recentTicks));
  const tickRows = ticks
    .filter(
      tick =>
        isAsNeededTick(tick) &&
        !countedTicks.has(tick) &&
        getTickListDate(tick) === getListDate(clock.dateTime),
    )
    .map(tick => createTickRow(tick, medications));
  return { rows, tickRows };
};
