import { addLocalDays, formatLocalDate } from '../utils/dates';
import { normalizeName } from '../utils/text';
import { formatMedicationName } from './medications';

// A tick from version 1 has no amount.
const hasSameNameAndDose = (tick, medication) =>
  normalizeName(tick.name) === normalizeName(medication.name) &&
  (tick.dose === '' ||
    normalizeName(tick.dose) === normalizeName(medication.dose));

/**
 * Returns the dates on which `medication` was ticked, as `{ formerName, dates }`
 * groups. `formerName` is the name and amount before an edit, or `null` for the
 * current ones. `ticks` are in date order. Those of a deleted record count if it
 * was added again, which `medications`, all stored records, reveal.
 */
export const groupTickedDates = (medication, { ticks, medications }) => {
  const storedIds = new Set(medications.map(({ id }) => id));
  const isOwnTick = tick =>
    storedIds.has(tick.medicationId)
      ? tick.medicationId === medication.id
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
