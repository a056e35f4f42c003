// A row is a slot with `{ key, name, dose, medication, tick }`. `tick` is `null`
// in an open row, and `medication` is `null` after its deletion.
import { normalizeName } from '../../utils/text';
import { getSlotKey, getSlotListDate, listSlots } from './slots';
import { isAsNeededTick, listMedicationTicks, sortNewestFirst } from './ticks';

const createOpenRow = (slot, medication) => ({
  ...slot,
  key: getSlotKey(slot),
  name: medication.name,
  dose: medication.dose,
  medication,
  tick: null,
});

/** Returns the row of a tick that fills no scheduled slot. */
export const createTickRow = (tick, medications) => ({
  medicationId: tick.medicationId,
  date: tick.date,
  doseTime: tick.doseTime,
  key: tick.id ?? tick.tickedAt,
  name: tick.name,
  dose: tick.dose,
  medication: medications.find(({ id }) => id === tick.medicationId) ?? null,
  tick,
});

// Within one list, the time determines the date.
const isSameSlot = (tick, row) =>
  tick.medicationId === row.medicationId && tick.doseTime === row.doseTime;

const isSameDose = (tick, row) =>
  tick.doseTime === row.doseTime &&
  normalizeName(tick.name) === normalizeName(row.name) &&
  normalizeName(tick.dose) === normalizeName(row.dose);

/**
 * Returns the rows of the list of `listDate`: one for each slot, and one for
 * each other tick of that list. Every tick is in exactly one row. An open row's
 * `unscheduledTick` is such another tick of its name, which may be the same dose.
 */
export const listDoseRows = (medications, ticks, listDate) => {
  const openRows = medications.flatMap(medication =>
    listSlots(medication, listDate).map(slot =>
      createOpenRow(slot, medication),
    ),
  );
  const unassignedTicks = sortNewestFirst(
    ticks.filter(
      tick => !isAsNeededTick(tick) && getSlotListDate(tick) === listDate,
    ),
  ).reverse();

  const assignTick = (row, isMatch) => {
    const index = row.tick
      ? -1
      : unassignedTicks.findIndex(tick => isMatch(tick, row));
    if (index === -1) {
      return row;
    }
    const [tick] = unassignedTicks.splice(index, 1);
    return { ...row, name: tick.name, dose: tick.dose, tick };
  };

  // A medication that is deleted and added again has a new id. Its dose must
  // not be open beside the tick of the same name, amount and time.
  const isReplacedSlot = (tick, row) =>
    isSameDose(tick, row) &&
    !openRows.some(openRow => isSameSlot(tick, openRow));

  const addUnscheduledTick = row => {
    const [unscheduledTick] = listMedicationTicks(
      unassignedTicks,
      row.medication,
    );
    return row.tick ? row : { ...row, unscheduledTick };
  };

  const scheduledRows = openRows
    .map(row => assignTick(row, isSameSlot))
    .map(row => assignTick(row, isReplacedSlot))
    .map(addUnscheduledTick);
  return [
    ...scheduledRows,
    ...unassignedTicks.map(tick => createTickRow(tick, medications)),
  ];
};
