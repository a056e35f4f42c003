import { createRange } from '../utils/arrays';
import { addLocalDays, getLatestDate } from '../utils/dates';
import { joinLabelParts, normalizeName } from '../utils/text';
import {
  hasScheduledDates,
  isFieldRequired,
  isFinishedMedication,
  isScheduledOn,
  listNextDates,
} from './schedule';

const OVERLAP_DAY_COUNT = 366;

// An end date is not among these: it changes none of the doses before it.
const SCHEDULE_FIELD_NAMES = [
  'dose',
  'frequency',
  'weekdays',
  'intervalDays',
  'times',
  'startDate',
];

/** Returns "Warfarin, 5 mg" for a medication or a tick. */
export const formatMedicationName = ({ name, dose }) =>
  joinLabelParts(name, dose);

/** Keeps a number and a short unit, as in "500 mg", on one line. */
export const insertNoBreakSpaces = text =>
  text.replace(/(\d) (?=[a-z]{1,3}\b)/gi, '$1\u00A0');

/** Like `formatMedicationName`, for text that wraps in a narrow column. */
export const formatMedicationTitle = medication =>
  insertNoBreakSpaces(formatMedicationName(medication));

/** Returns an instant since which the amount and the schedule are unchanged. */
export const getScheduleSavedAt = ({ scheduleSavedAt, updatedAt }) =>
  scheduleSavedAt ?? updatedAt;

/**
 * Tells whether the edit of `stored` to `edited` leaves the past doses as they
 * were. Resuming a finished medication does not, since its pause had none.
 */
export const hasSamePastDoses = (stored, edited, currentDateTime) => {
  const isResumed =
    isFinishedMedication(stored, currentDateTime) &&
    !isFinishedMedication(edited, currentDateTime);
  return (
    !isResumed &&
    SCHEDULE_FIELD_NAMES.every(
      fieldName => String(stored[fieldName]) === String(edited[fieldName]),
    )
  );
};

/** Tells whether `successor` has the name of `medication` and has started after its end. */
export const isReplacedBy = (medication, successor, currentDate) =>
  medication.endDate !== null &&
  successor.startDate !== null &&
  medication.endDate < successor.startDate &&
  successor.startDate <= currentDate &&
  normalizeName(medication.name) === normalizeName(successor.name);

/** Tells whether two records of one name could both list a dose, on or after `currentDate`. */
export const areMedicationsOverlapping = (first, second, currentDate) => {
  const startDate = getLatestDate(
    currentDate,
    first.startDate,
    second.startDate,
  );
  const hasEnded = ({ endDate }) => endDate !== null && endDate < startDate;
  if (
    normalizeName(first.name) !== normalizeName(second.name) ||
    hasEnded(first) ||
    hasEnded(second)
  ) {
    return false;
  }
  if (hasScheduledDates(first) && hasScheduledDates(second)) {
    return (
      first.times.some(time => second.times.includes(time)) &&
      createRange(OVERLAP_DAY_COUNT)
        .map(dayCount => addLocalDays(startDate, dayCount))
        .some(date => isScheduledOn(first, date) && isScheduledOn(second, date))
    );
  }
  // An as-needed record beside a scheduled one is an ordinary prescription.
  return (
    first.frequency === second.frequency ||
    first.frequency === null ||
    second.frequency === null
  );
};

/** Counts the current medications that no dose list can show. */
export const countUnscheduledMedications = (medications, currentDateTime) =>
  medications.filter(
    medication =>
      medication.frequency === null &&
      !isFinishedMedication(medication, currentDateTime),
  ).length;

/**
 * Returns the default schedule of a dose that replaces `medication`. It starts
 * tomorrow, or on the next date of a schedule that counts from its start, so
 * that a patch or an injection is not listed again on the day after the last.
 */
export const createReplacementSchedule = (medication, currentDate) => {
  const { frequency, weekdays, intervalDays, times, endDate } = medication;
  const earliestDate = addLocalDays(
    getLatestDate(currentDate, medication.startDate),
    1,
  );
  const [startDate] = isFieldRequired(frequency, 'startDate')
    ? listNextDates({ ...medication, endDate: null }, earliestDate, 1)
    : [earliestDate];
  return {
    frequency,
    weekdays,
    intervalDays,
    times,
    startDate,
    endDate: endDate && endDate >= startDate ? endDate : null,
  };
};
