import { addLocalDays, formatLocalDate, getDatePart } from '../utils/dates';
import { normalizeName } from '../utils/text';
import { formatMedicationName, isReplacedBy } from './medications';
import { isFinishedMedication } from './schedule';

// A tick from version 1 has no amount.
const hasSameNameAndDose = (tick, medication) =>
  normalizeName(tick.name) === normalizeName(medication.name) &&
  (tick.dose === '' ||
    normalizeName(tick.dose) === normalizeName(medication.dose));

/**
 * Returns the dates on which `medication` was ticked, as `{ formerName, dates }`
 * groups. `formerName` is the name and amount before an edit, or `null` for the
 * current ones. `ticks` are in date order, and `medications` are all stored
 * records. The ticks of a finished record count for the one that replaced it,
 * and those of a deleted record count if it was added again.
 */
export const groupTickedDates = (
  medication,
  { ticks, medications, currentDateTime },
) => {
  const isPredecessor = other =>
    isFinishedMedication(other, currentDateTime) &&
    isReplacedBy(other, medication, getDatePart(currentDateTime));
  const storedIds = new Set(medications.map(({ id }) => id));
  const ownIds = [medication, ...medications.filter(isPredecessor)].map(
    ({ id }) => id,
  );
  const isOwnTick = tick =>
    storedIds.has(tick.medicationId)
      ? ownIds.includes(tick.medicationId)
      : hasSameNameAndDose(tick, medication);

  const datesByFormerName = new Map();
  for (const tick of ticks.filter(isOwnTick)) {
    const formerName = hasSameNameAndDose(tick, medication)
      ? null
      : formatMedicationName(tick);
    datesByFormerName.set(
      formerName,
      (datesByFormerName.get(formerName) ?? new Set()).add(tick.date),
    );
  }
  return [...datesByFormerName].map(([formerName, dates]) => ({
    formerName,
    dates: [...dates],
  }));
};

const splitIntoRanges = dates => {
  const ranges = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && addLocalDays(lastRange.endDate, 1) === date) {
      lastRange.endDate = date;
    } else {
      ranges.push({ startDate: date, endDate: date });
    }
  }
  return ranges;
};

/** Names the month only if it differs from that of `previousDate`. */
const formatListedDate = (date, previousDate) =>
  formatLocalDate(
    date,
    previousDate?.slice(0, 7) === date.slice(0, 7) ? 'd' : 'MMMM\u00A0d',
  );

/** Returns "December 10 to 14, 20, 28 to January 2" for ascending `dates`. */
export const formatDateRanges = dates =>
  splitIntoRanges(dates)
    .map(({ startDate, endDate }, index, ranges) => {
      const startText = formatListedDate(startDate, ranges[index - 1]?.endDate);
      return startDate === endDate
        ? startText
        : `${startText} to ${formatListedDate(endDate, startDate)}`;
    })
    .join(', ');
