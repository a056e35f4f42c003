import fc from 'fast-check';
import { buildMedication } from '../../dev/scenarios/records';
import { normalizeSpaces } from '../../test/doseStore';
import { addLocalDays, countDaysBetween } from '../utils/dates';
import {
  formatSchedule,
  isFinishedMedication,
  isScheduledOn,
  listNextDates,
} from './schedule';

const FRIDAY = '2027-01-08';
const COURSE = { startDate: '2027-01-08', endDate: '2027-01-14' };
const SUNDAYS = { frequency: 'weekly', weekdays: [0] };
const PATCH = {
  frequency: 'interval',
  intervalDays: 3,
  startDate: '2027-01-01',
};
const MONTH_END = { frequency: 'monthly', startDate: '2026-12-31' };

test.each([
  [COURSE, '2027-01-07', false],
  [COURSE, '2027-01-08', true],
  [COURSE, '2027-01-14', true],
  [COURSE, '2027-01-15', false],
  [SUNDAYS, FRIDAY, false],
  [SUNDAYS, '2027-01-10', true],
  [PATCH, '2026-12-29', false],
  [PATCH, '2027-01-04', true],
  [PATCH, '2027-01-05', false],
  [PATCH, '2027-03-17', true],
  [MONTH_END, '2027-02-28', true],
  [MONTH_END, '2027-03-28', false],
  [MONTH_END, '2027-03-31', true],
  [MONTH_END, '2028-02-28', false],
  [{ frequency: 'monthly', startDate: FRIDAY }, '2027-02-08', true],
  [{ frequency: 'asNeeded' }, FRIDAY, false],
  [{ frequency: null }, FRIDAY, false],
])('isScheduledOn(%j, %s) is %s', (schedule, date, expected) => {
  expect(isScheduledOn(buildMedication(schedule), date)).toBe(expected);
});

test('the next dates of an interval start within one interval and are one apart', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 180 }),
      fc.nat(4000),
      (intervalDays, dayCount) => {
        const fromDate = addLocalDays(PATCH.startDate, dayCount);

        const dates = listNextDates(
          buildMedication({ ...PATCH, intervalDays }),
          fromDate,
          2,
        );

        expect(countDaysBetween(fromDate, dates[0])).toBeLessThan(intervalDays);
        expect(countDaysBetween(...dates)).toBe(intervalDays);
      },
    ),
  );
});

test.each([
  ['2027-01-15T03:59', false],
  ['2027-01-15T04:00', true],
])(
  'at %s a course that ends on January 14 is finished: %s',
  (dateTime, expected) => {
    expect(isFinishedMedication(COURSE, dateTime)).toBe(expected);
  },
);

test.each([
  [{ times: ['09:00', '18:00'] }, 'Every day, 9:00 AM and 6:00 PM'],
  [SUNDAYS, 'Sundays, 8:00 AM'],
  [
    { ...SUNDAYS, weekdays: [1, 3, 5] },
    'Monday, Wednesday and Friday, 8:00 AM',
  ],
  [COURSE, 'Every day until January 14, 8:00 AM'],
  [{ startDate: '2028-01-09' }, 'Every day from January 9, 2028, 8:00 AM'],
  [PATCH, 'Every 3 days counting from January 7, 8:00 AM'],
  [
    { ...PATCH, startDate: '2027-01-09' },
    'Every 3 days from January 9, 8:00 AM',
  ],
  [
    { ...PATCH, endDate: '2027-01-05' },
    'Every 3 days counting from January 1 until January 5, 8:00 AM',
  ],
  [
    { ...MONTH_END, startDate: '2026-12-28' },
    'Once a month on the 28th, 8:00 AM',
  ],
  [
    MONTH_END,
    'Once a month on the 31st (or the last day of a shorter month), 8:00 AM',
  ],
  [{ frequency: 'asNeeded' }, 'As needed'],
  [{ frequency: null }, 'Days not entered, 8:00 AM'],
])('formatSchedule(%j) is "%s"', (schedule, expected) => {
  expect(
    normalizeSpaces(formatSchedule(buildMedication(schedule), FRIDAY)),
  ).toBe(expected);
});
