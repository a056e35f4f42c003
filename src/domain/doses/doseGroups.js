import { addLocalDays, countMinutesBetween } from '../../utils/dates';
import { groupBySortedKey } from '../../utils/groups';
import { getListDate } from '../schedule';
import { listDoseRows } from './doseRows';
import { addLatestTicks } from './latestTicks';
import { getSlotDateTime } from './slots';

const NOW_LEAD_MIN = 60;
const NOW_LAG_MIN = 120;

const getOpenStatus = (slotDateTime, clock) => {
  const elapsedMin = countMinutesBetween(slotDateTime, clock.dateTime);
  if (elapsedMin < -NOW_LEAD_MIN) {
    return 'upcoming';
  }
  return elapsedMin <= NOW_LAG_MIN ? 'now' : 'past';
};

/** Around 4 AM a row of the adjacent list can be current. A tick does not remove it. */
const listCurrentRows = (medications, ticks, clock) => {
  const listDate = getListDate(clock.dateTime);
  return [-1, 0, 1].flatMap(dayOffset =>
    listDoseRows(medications, ticks, addLocalDays(listDate, dayOffset)).filter(
      row =>
        dayOffset === 0 || getOpenStatus(getSlotDateTime(row), clock) === 'now',
    ),
  );
};

/**
 * Returns the current list as `{ dateTime, status, rows }` groups in time order.
 * `status` is 'finished', or with an open row 'upcoming', 'now' or 'past'.
 */
export const listDoseGroups = (medications, ticks, clock) => {
  const groups = groupBySortedKey(
    listCurrentRows(medications, ticks, clock),
    getSlotDateTime,
  ).map(([dateTime, rows]) => ({
    dateTime,
    status: rows.every(row => row.tick)
      ? 'finished'
      : getOpenStatus(dateTime, clock),
    rows,
  }));
  return addLatestTicks(groups, ticks, clock);
};
