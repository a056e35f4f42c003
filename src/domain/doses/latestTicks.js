import { normalizeName } from '../../utils/text';
import {
  hasOtherUtcOffset,
  isUnderHoursOld,
  listMedicationTicks,
} from './ticks';

const RECENT_HOUR_COUNT = 8;
// After a flight east, the next day's dose is listed in under 24 hours.
const RECENT_HOUR_COUNT_AFTER_TRAVEL = 24;

const isRecentTick = (tick, clock) =>
  isUnderHoursOld(
    tick.tickedAt,
    hasOtherUtcOffset(tick, clock)
      ? RECENT_HOUR_COUNT_AFTER_TRAVEL
      : RECENT_HOUR_COUNT,
    clock,
  );

const findRelevantTick = ({ medication, unscheduledTick }, ticks, clock) => {
  const [latestTick] = listMedicationTicks(ticks, medication);
  const isRelevant =
    latestTick &&
    (medication.frequency !== 'daily' ||
      unscheduledTick ||
      isRecentTick(latestTick, clock));
  return isRelevant ? latestTick : null;
};

/**
 * Adds `latestTick` to the first open row of each name, and to the open rows
 * that say "Now", which the user reads even if an earlier row is still open.
 */
export const addLatestTicks = (groups, ticks, clock) => {
  const openNames = new Set();

  const findLatestTick = (row, status) => {
    const name = normalizeName(row.name);
    if (row.tick || (openNames.has(name) && status !== 'now')) {
      return null;
    }
    openNames.add(name);
    return findRelevantTick(row, ticks, clock);
  };

  return groups.map(group => ({
    ...group,
    rows: group.rows.map(row => ({
      ...row,
      latestTick: findLatestTick(row, group.status),
    })),
  }));
};
