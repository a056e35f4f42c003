// Each function returns the texts of a `ConfirmDialog`.
import { countMinutesBetween } from '../../utils/dates';
import { formatMedicationTitle } from '../medications';
import { getSlotDateTime } from './slots';
import { isUnderHoursOld, listMedicationTicks } from './ticks';
import {
  formatAsNeededSummary,
  formatDayAndTime,
  formatTick,
} from './tickText';

const MAX_EARLY_MIN = 120;
const REPEAT_HOUR_COUNT = 2;

const TICK_LABELS = { cancelLabel: 'Cancel', confirmLabel: 'Yes, I took it' };

const joinParagraphs = (...paragraphs) =>
  paragraphs.filter(Boolean).join('\n\n');

const describeTick = (tick, clock) =>
  `${tick.name} was checked off ${formatTick(tick, clock)}.`;

/** Returns the sentence about a tick of the last two hours under the row's name, or ''. */
const describeRecentTick = ({ medication }, ticks, clock) => {
  const [latestTick] = listMedicationTicks(ticks, medication);
  return latestTick &&
    isUnderHoursOld(latestTick.tickedAt, REPEAT_HOUR_COUNT, clock)
    ? describeTick(latestTick, clock)
    : '';
};

const formatDueTime = (row, clock) =>
  formatDayAndTime(getSlotDateTime(row), clock.date);

/** Returns `null` if ticking the open `row` needs no question. */
export const getTickConfirmation = (row, clock, ticks) => {
  const recentTickText = describeRecentTick(row, ticks, clock);
  if (
    countMinutesBetween(clock.dateTime, getSlotDateTime(row)) > MAX_EARLY_MIN
  ) {
    return {
      ...TICK_LABELS,
      title: 'Was this already taken?',
      message: joinParagraphs(
        `This dose of ${row.name} is for later: ${formatDueTime(row, clock)}.`,
        recentTickText,
      ),
      cancelLabel: 'Not yet',
    };
  }
  return recentTickText
    ? {
        ...TICK_LABELS,
        title: 'Check off another dose?',
        message: recentTickText,
      }
    : null;
};

export const getLateTickConfirmation = (row, clock, ticks) => ({
  ...TICK_LABELS,
  title: 'Was this dose taken?',
  message: joinParagraphs(
    `${formatMedicationTitle(row)} was due ${formatDueTime(row, clock)}.`,
    describeRecentTick(row, ticks, clock),
  ),
});

export const getAsNeededConfirmation = (row, clock) => ({
  ...TICK_LABELS,
  title: 'Check off a dose now?',
  message: joinParagraphs(
    formatMedicationTitle(row),
    formatAsNeededSummary(row, clock),
  ),
});

export const getUntickConfirmation = (tick, clock) => ({
  title: 'Remove the check mark?',
  message: `${describeTick(tick, clock)} If it was taken, keep the mark.`,
  cancelLabel: 'Keep it',
  confirmLabel: 'Remove',
});
