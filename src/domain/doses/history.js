import { createRange } from '../../utils/arrays';
import {
  addLocalDays,
  convertToLocalDateTime,
  getDatePart,
} from '../../utils/dates';
import { groupBySortedKey } from '../../utils/groups';
import { getScheduleSavedAt } from '../medications';
import { getListDate } from '../schedule';
import { listDoseRows } from './doseRows';
import { getSlotDateTime } from './slots';
import { getTickDateTime, sortNewestFirst } from './ticks';

/** How many lists before the current one can still be ticked. */
export const LATE_DOSE_DAY_COUNT = 7;

/** Returns `{ date, ticks }` by the date of the tick itself, both newest first. */
export const groupTicksByDate = ticks =>
  groupBySortedKey(sortNewestFirst(ticks), tick =>
    getDatePart(getTickDateTime(tick)),
  )
    .reverse()
    .map(([date, dateTicks]) => ({ date, ticks: dateTicks }));

/** Before this list the medication did not exist, or had another amount or schedule. */
const getFirstListDate = (medication, clock) =>
  getListDate(
    convertToLocalDateTime(getScheduleSavedAt(medication), clock.utcOffsetMin),
  );

/** Returns the rows of the current list and the seven before it whose time has come, newest first. */
export const listPastDoseRows = (medications, ticks, clock) => {
  const rows = createRange(LATE_DOSE_DAY_COUNT + 1)
    .map(dayCount => addLocalDays(getListDate(clock.dateTime), -dayCount))
    .flatMap(listDate =>
      listDoseRows(medications, ticks, listDate).filter(
        row => row.tick || getFirstListDate(row.medication, clock) <= listDate,
      ),
    )
    .filter(row => getSlotDateTime(row) <= clock.dateTime);
  return groupBySortedKey(rows, getSlotDateTime)
    .reverse()
    .flatMap(([, timeRows]) => timeRows);
};
