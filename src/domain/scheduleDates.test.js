// The dates that a schedule starts on, counts from and ends on.
import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { readClock } from '../utils/dates';
import { findNextDoseDateTime } from './doses/nextDose';
import {
  countUnscheduledMedications,
  createReplacementSchedule,
} from './medications';
import { formatSchedule, listNextDates } from './schedule';

const CURRENT_DATE = '2027-01-08';

test.each([
  ['2026-12-28', false],
  ['2026-12-29', true],
])(
  'a monthly schedule from %s mentions shorter months: %s',
  (startDate, expected) => {
    const medication = buildMedication({ frequency: 'monthly', startDate });

    const text = formatSchedule(medication, CURRENT_DATE);

    expect(text.includes('the last day of a shorter month')).toBe(expected);
  },
);

test.each(['2027-01-08', '2027-02-01'])(
  'an interval that runs until %s counts from its latest date',
  endDate => {
    const medication = buildMedication({
      frequency: 'interval',
      intervalDays: 3,
      startDate: '2027-01-01',
      endDate,
    });

    expect(formatSchedule(medication, CURRENT_DATE)).toMatch(
      /counting from January\s7 /,
    );
  },
);

test('a schedule that lacks a required field has no next dates', () => {
  const schedule = buildMedication({ frequency: 'daily', times: [] });

  expect(listNextDates(schedule, CURRENT_DATE, 2)).toEqual([]);
});

test('the replacement of a weekly dose starts tomorrow, whatever its weekday', () => {
  const medication = buildMedication({ frequency: 'weekly', weekdays: [3] });

  expect(createReplacementSchedule(medication, CURRENT_DATE).startDate).toBe(
    '2027-01-09',
  );
});

test('the next dose skips a time that was ticked early', () => {
  const medication = buildMedication({ times: ['10:00', '18:00'] });
  const ticks = [
    buildDoseTick(medication, {
      doseTime: '10:00',
      tickedAt: readClock().timestamp,
    }),
  ];

  expect(findNextDoseDateTime([medication], ticks, readClock())).toBe(
    '2027-01-08T18:00',
  );
});

test('a course has no next dose from the time of its last one', () => {
  const medication = buildMedication({
    times: ['09:41'],
    endDate: CURRENT_DATE,
  });

  expect(findNextDoseDateTime([medication], [], readClock())).toBeNull();
});

test.each([
  ['2027-01-07', 0],
  ['2027-01-08', 1],
])(
  'a medication without a frequency that ends on %s counts as %i unscheduled',
  (endDate, expectedCount) => {
    const medications = [buildMedication({ frequency: null, endDate })];

    expect(
      countUnscheduledMedications(medications, `${CURRENT_DATE}T09:41`),
    ).toBe(expectedCount);
  },
);
