import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createRange } from '../utils/arrays';
import { getDatePart, getTimePart } from '../utils/dates';
import { parseIntegerInput } from './parseIntegerInput';
import { createEditableField, createEnumField } from './records/fields';

const MIN_VISIT_COUNT = 2;
export const MAX_VISIT_COUNT = 52;

const INTERVALS = {
  weekly: { weeks: 1, months: 0 },
  biweekly: { weeks: 2, months: 0 },
  monthly: { weeks: 0, months: 1 },
};

/**
 * Returns the `startsAt` of each visit, the first included. All keep the first
 * one's wall-clock time. A month without its day takes the month's last day.
 */
export const listVisitTimes = ({ startsAt, recurrence, visitCount }) => {
  const { weeks, months } = INTERVALS[recurrence];
  const firstDate = parseISO(getDatePart(startsAt));

  return createRange(visitCount).map(index => {
    const date = add(firstDate, {
      weeks: weeks * index,
      months: months * index,
    });
    return `${format(date, 'yyyy-MM-dd')}T${getTimePart(startsAt)}`;
  });
};

/** Returns `{ value }` or `{ error }`. */
export const parseVisitCount = text =>
  parseIntegerInput(text, MIN_VISIT_COUNT, MAX_VISIT_COUNT);

/** The editor's fields that are not columns. */
export const SERIES_FIELDS = {
  recurrence: createEditableField({
    ...createEnumField(['once', ...Object.keys(INTERVALS)]),
    defaultValue: 'once',
  }),
  visitCount: {
    defaultValue: '',
    parseInput: (text, { values }) =>
      values.recurrence === 'once' ? { value: 1 } : parseVisitCount(text),
  },
};
