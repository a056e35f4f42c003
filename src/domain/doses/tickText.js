import {
  findRelativeDayName,
  formatFullDate,
  formatMonthDay,
  getDatePart,
  getTimePart,
} from '../../utils/dates';
import { formatCount, joinLabelParts } from '../../utils/text';
import { formatTime } from '../../utils/times';
import { insertNoBreakSpaces } from '../medications';
import { getSlotListDate } from './slots';
import {
  countElapsedMinutes,
  getTickDateTime,
  getTickListDate,
  hasOtherUtcOffset,
  isAsNeededTick,
  isUnderHoursOld,
} from './ticks';

// Beyond this age the date of a tick says more than its elapsed time.
const CLOCK_CHANGE_HOUR_COUNT = 72;

const COUNT_WORDS = ['None', 'Once', 'Twice'];

/** Returns "today at 6:05 PM" or "Sunday, January 3 at 7:00 AM". */
export const formatDayAndTime = (dateTime, currentDate) => {
  const date = getDatePart(dateTime);
  const dayText =
    findRelativeDayName(date, currentDate) ?? formatFullDate(date, currentDate);
  return `${dayText} at ${formatTime(getTimePart(dateTime))}`;
};

/** Returns "9:05 AM", as the clock showed it at the tick. */
export const formatTickTime = tick =>
  formatTime(getTimePart(getTickDateTime(tick)));

/** Returns "19 hours ago, before the clock changed", or '' if the clock did not change. */
const formatClockChange = (tick, clock) => {
  const elapsedMin = countElapsedMinutes(tick.tickedAt, clock);
  if (elapsedMin < 0) {
    return 'before the clock changed';
  }
  if (
    !hasOtherUtcOffset(tick, clock) ||
    !isUnderHoursOld(tick.tickedAt, CLOCK_CHANGE_HOUR_COUNT, clock)
  ) {
    return '';
  }
  const elapsedText =
    elapsedMin < 60
      ? formatCount(elapsedMin, 'minute')
      : formatCount(Math.floor(elapsedMin / 60), 'hour');
  return `${elapsedText} ago, before the clock changed`;
};

/** Returns "for January 7" if the tick was made on a list after its dose's date, or ''. */
const formatLateDoseDate = (tick, clock) =>
  !isAsNeededTick(tick) && tick.date < getTickListDate(tick)
    ? `for ${formatMonthDay(tick.date, clock.date)}`
    : '';

/** Returns "today at 6:05 PM, 5 mg", with the notes about a late dose and a clock change. */
export const formatTick = (tick, clock) =>
  joinLabelParts(
    formatDayAndTime(getTickDateTime(tick), clock.date),
    insertNoBreakSpaces(tick.dose),
    formatLateDoseDate(tick, clock),
    formatClockChange(tick, clock),
  );

export const formatLatestTick = (tick, clock) =>
  `Last checked off ${formatTick(tick, clock)}`;

/** Returns "Checked off at 9:05 AM", with the day if the row is on another day's list. */
export const formatRowTick = (tick, clock) => {
  const isOwnList =
    isAsNeededTick(tick) || getTickListDate(tick) === getSlotListDate(tick);
  const timeText = isOwnList
    ? `at ${formatTickTime(tick)}`
    : formatDayAndTime(getTickDateTime(tick), clock.date);
  return joinLabelParts(
    `Checked off ${timeText}`,
    formatClockChange(tick, clock),
  );
};

/** Returns "Last at 1:10 PM. Twice in the last 24 hours." for an as-needed row. */
export const formatAsNeededSummary = (
  { dose, latestTick, recentTicks },
  clock,
) => {
  if (!latestTick) {
    return 'Not checked off yet.';
  }
  // The row's own amount before the count would read as a dosing instruction.
  const otherDose = latestTick.dose === dose ? '' : latestTick.dose;
  const isTimeSufficient =
    isAsNeededTick(latestTick) && latestTick.date === clock.date && !otherDose;
  const latestText = isTimeSufficient
    ? joinLabelParts(
        `Last at ${formatTickTime(latestTick)}`,
        formatClockChange(latestTick, clock),
      )
    : formatLatestTick({ ...latestTick, dose: otherDose }, clock);
  const countText =
    COUNT_WORDS[recentTicks.length] ?? `${recentTicks.length} times`;
  return `${latestText}. ${countText} in the last 24\u00A0hours.`;
};

/** Returns "500 mg, due 9:00 AM" for History, with the due date if the tick is from another. */
export const formatHistoryDetail = (tick, clock) => {
  const dueDateText =
    tick.date === getDatePart(getTickDateTime(tick))
      ? ''
      : `${formatMonthDay(tick.date, clock.date)} at `;
  return joinLabelParts(
    insertNoBreakSpaces(tick.dose),
    !isAsNeededTick(tick) && `due ${dueDateText}${formatTime(tick.doseTime)}`,
    formatClockChange(tick, clock),
  );
};
