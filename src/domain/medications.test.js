import { buildMedication } from '../../dev/scenarios/records';
import {
  areMedicationsOverlapping,
  countUnscheduledMedications,
  createReplacementSchedule,
  formatMedicationTitle,
} from './medications';
import { RECORD_TYPES } from './records';

const FRIDAY = '2027-01-08';
const AS_NEEDED = { frequency: 'asNeeded', times: [] };

const createWeekly = (...weekdays) => ({ frequency: 'weekly', weekdays });

const createInterval = (intervalDays, startDate) => ({
  frequency: 'interval',
  intervalDays,
  startDate,
});

test('a title can wrap after the name, and not inside a short amount', () => {
  expect(formatMedicationTitle(buildMedication())).toBe(
    'Metformin, 500\u00A0mg',
  );
});

test.each([
  [{ name: 'Vitamin D' }, { name: 'vitamin  d' }, true],
  [{}, { name: 'Aspirin' }, false],
  [{ times: ['08:00', '17:00'] }, { times: ['17:00'] }, true],
  [{}, { times: ['17:00'] }, false],
  [createWeekly(1, 3, 5), createWeekly(0, 2, 4, 6), false],
  [createWeekly(1, 3, 5), createWeekly(2, 3), true],
  [createInterval(2, FRIDAY), createInterval(2, '2027-01-09'), false],
  [{}, { startDate: '2029-01-01' }, true],
  [{ endDate: FRIDAY }, {}, true],
  [{ endDate: FRIDAY }, { startDate: '2027-01-09' }, false],
  [AS_NEEDED, AS_NEEDED, true],
  [AS_NEEDED, { ...AS_NEEDED, endDate: '2027-01-07' }, false],
  [AS_NEEDED, {}, false],
  [{ frequency: null }, {}, true],
])('%j and %j overlap: %s', (firstFields, secondFields, expected) => {
  const [first, second] = [firstFields, secondFields].map(buildMedication);

  expect(areMedicationsOverlapping(first, second, FRIDAY)).toBe(expected);
  expect(areMedicationsOverlapping(second, first, FRIDAY)).toBe(expected);
});

test.each([
  ['starts tomorrow', {}, '2027-01-09', null],
  [
    'keeps the end of a course',
    { endDate: '2027-01-09' },
    '2027-01-09',
    '2027-01-09',
  ],
  ['drops an end that has passed', { endDate: FRIDAY }, '2027-01-09', null],
  [
    'follows a future step of a taper',
    { startDate: '2027-01-11' },
    '2027-01-12',
    null,
  ],
  ['keeps the cycle of a patch', createInterval(3, FRIDAY), '2027-01-11', null],
  [
    'keeps the day of the month',
    { frequency: 'monthly', startDate: FRIDAY },
    '2027-02-08',
    null,
  ],
])('a replacement %s', (_, fields, startDate, endDate) => {
  expect(
    createReplacementSchedule(buildMedication(fields), FRIDAY),
  ).toMatchObject({ startDate, endDate });
});

test('only current medications without a frequency count as unscheduled', () => {
  const medications = [
    {},
    AS_NEEDED,
    { frequency: null },
    { frequency: null, endDate: '2027-01-07' },
  ].map(buildMedication);

  expect(countUnscheduledMedications(medications, `${FRIDAY}T09:41`)).toBe(1);
});

test.each([
  [{}, true],
  [AS_NEEDED, true],
  [{ frequency: null }, true],
  [createInterval(3, FRIDAY), true],
  [{ times: [] }, false],
  [{ times: ['08:00', '08:00'] }, false],
  [createWeekly(), false],
  [createWeekly(1, 1), false],
  [createInterval(null, FRIDAY), false],
  [createInterval(3, null), false],
  [{ frequency: 'monthly' }, false],
])('a backup can hold %j: %s', (fields, expected) => {
  expect(
    RECORD_TYPES.medications.isStorableRecord(buildMedication(fields)),
  ).toBe(expected);
});
