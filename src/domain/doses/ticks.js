// A tick records that a dose was checked off. Its name, amount, instant and UTC
// offset never change. A `clock` parameter is a value of `readClock`.
import {
  compareTimestamps,
  convertToLocalDateTime,
  MS_PER_MINUTE,
} from '../../utils/dates';
import { normalizeName } from '../../utils/text';
import { getListDate } from '../schedule';
import { getSlotKey } from './slots';

/** Returns the unsaved tick of a row. An as-needed row has no `date` or `doseTime`. */
export const createTick = (
  { medicationId, name, dose, date, doseTime },
  clock,
) => ({
  medicationId,
  name,
  dose,
  date: date ?? clock.date,
  doseTime: doseTime ?? null,
  tickedAt: clock.timestamp,
  utcOffsetMin: clock.utcOffsetMin,
});

export const isAsNeededTick = tick => tick.doseTime === null;

/** Ticks with the same key record the same dose. */
export const getDoseKey = tick =>
  isAsNeededTick(tick)
    ? `${tick.medicationId} ${tick.tickedAt}`
    : getSlotKey(tick);

/** Returns what the clock showed at the tick. A version 1 tick uses the device's zone. */
export const getTickDateTime = ({ tickedAt, utcOffsetMin }) =>
  convertToLocalDateTime(
    tickedAt,
    utcOffsetMin ?? -new Date(tickedAt).getTimezoneOffset(),
  );

/** Returns the date of the list that was current at the tick. */
export const getTickListDate = tick => getListDate(getTickDateTime(tick));

/**
 * The count is negative if the clock was set back to before `timestamp`. It is
 * 0 for a `timestamp` in the minute after the reading of `clock`.
 */
export const countElapsedMinutes = (timestamp, clock) =>
  Math.trunc(
    (Date.parse(clock.timestamp) - Date.parse(timestamp)) / MS_PER_MINUTE,
  );

export const isUnderHoursOld = (timestamp, hourCount, clock) =>
  countElapsedMinutes(timestamp, clock) < hourCount * 60;

/** Tells whether travel or daylight saving changed the clock after the tick. */
export const hasOtherUtcOffset = ({ utcOffsetMin }, clock) =>
  utcOffsetMin !== null && utcOffsetMin !== clock.utcOffsetMin;

export const sortNewestFirst = ticks =>
  [...ticks].sort((first, second) =>
    compareTimestamps(second.tickedAt, first.tickedAt),
  );

/** Returns the ticks under the name of `medication` or a former name, newest first. */
export const listMedicationTicks = (ticks, medication) => {
  const name = normalizeName(medication.name);
  return sortNewestFirst(
    ticks.filter(
      tick =>
        tick.medicationId === medication.id ||
        normalizeName(tick.name) === name,
    ),
  );
};
