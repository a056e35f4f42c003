import { listNextDates } from '../schedule';
import { getSlotDateTime, getSlotKey } from './slots';

/** Returns the date-time of the first open dose after `clock`, or `null`. */
export const findNextDoseDateTime = (medications, ticks, clock) => {
  const tickedSlotKeys = new Set(ticks.map(getSlotKey));
  const dateTimes = medications
    .flatMap(medication =>
      // The times of the first date may all have passed.
      listNextDates(medication, clock.date, 2).flatMap(date =>
        medication.times.map(doseTime => ({
          medicationId: medication.id,
          date,
          doseTime,
        })),
      ),
    )
    .filter(slot => !tickedSlotKeys.has(getSlotKey(slot)))
    .map(getSlotDateTime);
  return dateTimes.sort().find(dateTime => dateTime > clock.dateTime) ?? null;
};
