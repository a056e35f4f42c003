import { getListDate, listNextDates } from '../schedule';
import { listDoseRows } from './doseRows';
import { getSlotDateTime } from './slots';

/** Returns the date-time of the first open dose after `clock`, or `null`. */
export const findNextDoseDateTime = (medications, ticks, clock) => {
  const hasOpenRow = dateTime =>
    listDoseRows(medications, ticks, getListDate(dateTime)).some(
      row => !row.tick && getSlotDateTime(row) === dateTime,
    );
  const laterDateTimes = medications
    .flatMap(medication =>
      // The times of the first date may all have passed.
      listNextDates(medication, clock.date, 2).flatMap(date =>
        medication.times.map(doseTime => getSlotDateTime({ date, doseTime })),
      ),
    )
    .filter(dateTime => dateTime > clock.dateTime);
  return laterDateTimes.sort().find(hasOpenRow) ?? null;
};
