import fc from 'fast-check';
import { addLocalDays } from '../utils/dates';
import {
  listVisitTimes,
  parseVisitCount,
  SERIES_FIELDS,
} from './appointmentSeries';
import { parseFormValues } from './records/formValues';

const MS_PER_DAY = 86_400_000;

test('a monthly visit on the 31st takes the last day of a shorter month', () => {
  expect(
    listVisitTimes({
      startsAt: '2027-12-31T09:00',
      recurrence: 'monthly',
      visitCount: 4,
    }),
  ).toEqual([
    '2027-12-31T09:00',
    '2028-01-31T09:00',
    '2028-02-29T09:00',
    '2028-03-31T09:00',
  ]);
});

test.each([
  ['weekly', 7],
  ['biweekly', 14],
])(
  '%s visits are %i days apart at one wall-clock time, across clock changes',
  (recurrence, intervalDays) => {
    // Santiago's clocks skip midnight.
    setTimeZone('America/Santiago');

    fc.assert(
      fc.property(
        fc.nat(800),
        fc.integer({ min: 2, max: 52 }),
        (dayOffset, visitCount) => {
          const startsAt = `${addLocalDays('2027-01-01', dayOffset)}T00:30`;

          const dayOffsets = listVisitTimes({
            startsAt,
            recurrence,
            visitCount,
          }).map(
            time =>
              (Date.parse(`${time}Z`) - Date.parse(`${startsAt}Z`)) /
              MS_PER_DAY,
          );

          expect(dayOffsets).toEqual(
            Array.from(
              { length: visitCount },
              (_, index) => index * intervalDays,
            ),
          );
        },
      ),
      { numRuns: 30 },
    );
  },
);

test.each([
  ['2', 2],
  [' 12 ', 12],
  ['52', 52],
])('accepts the visit count %j', (text, value) => {
  expect(parseVisitCount(text)).toEqual({ value });
});

test.each(['', '1', '53', '2.5', '1e1', '-4', 'six'])(
  'refuses the visit count %j',
  text => {
    expect(parseVisitCount(text)).toEqual({
      error: 'Please enter a number from 2 to 52.',
    });
  },
);

test.each([
  ['once', []],
  ['weekly', ['visitCount']],
])(
  'with recurrence=%s and no count, the invalid fields are %j',
  (recurrence, expected) => {
    const { errors } = parseFormValues(SERIES_FIELDS, {
      recurrence,
      visitCount: '',
    });

    expect(Object.keys(errors)).toEqual(expected);
  },
);
