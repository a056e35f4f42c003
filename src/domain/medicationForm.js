// The editor's values differ from the stored record in these fields:
// - `times` has a `{ time, storedTime }` for each row. `storedTime` is the row's
//   time when the editor opened, or `null` in an added row.
// - `intervalDays` is the typed text.
// - `otherDose` is the record from which "Add a different dose" started.
// - `replacedId` is that record's id for "Instead" and `null` for "As well".
//   It is `NO_ANSWER` until the user chooses.
import { formatLocalDate } from '../utils/dates';
import { formatTime } from '../utils/times';
import { parseIntegerInput } from './parseIntegerInput';
import {
  isFieldRequired,
  MAX_INTERVAL_DAYS,
  MIN_INTERVAL_DAYS,
} from './schedule';

const NO_ANSWER = '';

const listTimeRows = ({ frequency, times }) =>
  frequency === 'asNeeded' ? [] : times;

export const isReplacement = values => Boolean(values.replacedId);

export const isStartDateRequired = values =>
  isReplacement(values) || isFieldRequired(values.frequency, 'startDate');

const parseReplacedId = replacedId =>
  replacedId === NO_ANSWER
    ? { error: 'Please choose one of these.' }
    : { value: replacedId };

const parseFrequency = (frequency, { values }) =>
  frequency === null && values.times.length > 0
    ? { error: 'Please choose how often.' }
    : { value: frequency };

const parseWeekdays = (weekdays, { values }) => {
  if (!isFieldRequired(values.frequency, 'weekdays')) {
    return { value: [] };
  }
  return weekdays.length > 0
    ? { value: weekdays }
    : { error: 'Please choose at least one day.' };
};

const parseIntervalDays = (text, { values }) =>
  isFieldRequired(values.frequency, 'intervalDays')
    ? parseIntegerInput(text, MIN_INTERVAL_DAYS, MAX_INTERVAL_DAYS)
    : { value: null };

// Merging two equal times would move one row's tick to the other row's dose.
const parseTimes = (_, { values }) => {
  const times = listTimeRows(values)
    .map(row => row.time)
    .sort();
  const repeatedTime = times.find((time, index) => time === times[index + 1]);
  if (repeatedTime) {
    return {
      error: `${formatTime(repeatedTime)} is here twice. Please change or remove one.`,
    };
  }
  return times.length === 0 && isFieldRequired(values.frequency, 'times')
    ? { error: 'Please choose a time.' }
    : { value: times };
};

const parseTimeChanges = (_, { values }) => ({
  value: listTimeRows(values).filter(
    row => row.storedTime !== null && row.storedTime !== row.time,
  ),
});

const parseStartDate = (startDate, { values }) => {
  if (startDate === null) {
    return isStartDateRequired(values)
      ? { error: 'Please choose the first day.' }
      : { value: null };
  }
  const replacedStartDate = isReplacement(values) && values.otherDose.startDate;
  if (replacedStartDate && startDate <= replacedStartDate) {
    return {
      error: `The other dose starts on ${formatLocalDate(replacedStartDate, 'MMMM d')}. Please choose a later day.`,
    };
  }
  return { value: startDate };
};

const parseEndDate = (endDate, { values: { startDate } }) =>
  startDate && endDate && endDate < startDate
    ? { error: 'The last day is before the first day. Please choose again.' }
    : { value: endDate };

export const MEDICATION_FORM_FIELDS = {
  replacedId: { parseInput: parseReplacedId },
  frequency: { parseInput: parseFrequency },
  weekdays: { parseInput: parseWeekdays },
  intervalDays: { parseInput: parseIntervalDays },
  times: { parseInput: parseTimes },
  timeChanges: { parseInput: parseTimeChanges },
  startDate: { parseInput: parseStartDate },
  endDate: { parseInput: parseEndDate },
};

/** `medication` is a stored record, or the initial values of a new one. */
export const getScheduleValues = medication => ({
  frequency: medication.frequency ?? null,
  weekdays: medication.weekdays ?? [],
  intervalDays: String(medication.intervalDays ?? ''),
  times: (medication.times ?? []).map(time => ({
    time,
    storedTime: medication.id ? time : null,
  })),
  startDate: medication.startDate ?? null,
  endDate: medication.endDate ?? null,
});

export const getMedicationFormValues = medication => ({
  ...getScheduleValues(medication),
  otherDose: medication.otherDose ?? null,
  replacedId: medication.otherDose ? NO_ANSWER : null,
});

/**
 * Returns the time rows after `changedRow`, which may be new, gets `time`. Two
 * stored rows can hold one time while the user shifts them one after another.
 */
export const setRowTime = (rows, changedRow, time) => {
  const otherRows = rows.filter(row => row !== changedRow);
  if (
    changedRow.storedTime === null &&
    otherRows.some(row => row.time === time)
  ) {
    return otherRows;
  }
  const nextRow = { time, storedTime: changedRow.storedTime };
  return rows.includes(changedRow)
    ? rows.map(row => (row === changedRow ? nextRow : row))
    : [...rows, nextRow];
};
