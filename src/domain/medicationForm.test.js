import { buildMedication } from '../../dev/scenarios/records';
import { createDoseStore, normalizeSpaces } from '../../test/doseStore';
import { findOverlapWarnings } from '../queries/overlapWarnings';
import { formatNextDates } from './formatNextDates';
import {
  getMedicationFormValues,
  MEDICATION_FORM_FIELDS,
  setRowTime,
} from './medicationForm';
import { parseFormValues } from './records/formValues';

const FRIDAY = '2027-01-08';
const MEDICATION = buildMedication({ times: ['08:00', '18:00'] });
const VALUES = getMedicationFormValues(MEDICATION);
const INTERVAL = { frequency: 'interval', startDate: FRIDAY };
const INSTEAD = {
  otherDose: { ...MEDICATION, startDate: FRIDAY },
  replacedId: MEDICATION.id,
};

const parseChanges = changes =>
  parseFormValues(MEDICATION_FORM_FIELDS, { ...VALUES, ...changes });

test.each([
  [{ frequency: null, times: [] }, []],
  [{ frequency: null }, ['frequency']],
  [{ times: [] }, ['times']],
  [{ frequency: 'asNeeded', times: [] }, []],
  [{ frequency: 'weekly' }, ['weekdays']],
  [{ frequency: 'monthly' }, ['startDate']],
  [{ frequency: 'interval' }, ['intervalDays', 'startDate']],
  [{ ...INTERVAL, intervalDays: '1' }, ['intervalDays']],
  [{ ...INTERVAL, intervalDays: ' 2 ' }, []],
  [{ ...INTERVAL, intervalDays: '2.5' }, ['intervalDays']],
  [{ ...INTERVAL, intervalDays: '180' }, []],
  [{ ...INTERVAL, intervalDays: '181' }, ['intervalDays']],
  [{ startDate: FRIDAY, endDate: FRIDAY }, []],
  [{ startDate: FRIDAY, endDate: '2027-01-07' }, ['endDate']],
])('%j has errors in %j', (changes, expected) => {
  expect(Object.keys(parseChanges(changes).errors)).toEqual(expected);
});

test.each([
  [
    'an answer',
    getMedicationFormValues({ otherDose: MEDICATION }),
    'replacedId',
  ],
  ['a first day', INSTEAD, 'startDate'],
  [
    'a first day after that of the other dose',
    { ...INSTEAD, startDate: FRIDAY },
    'startDate',
  ],
])('a different dose needs %s', (_, changes, expectedField) => {
  expect(Object.keys(parseChanges(changes).errors)).toEqual([expectedField]);
});

test('the hidden fields of another frequency are not stored', () => {
  const { record } = parseChanges({
    frequency: 'asNeeded',
    weekdays: [1],
    intervalDays: '3',
    times: setRowTime(VALUES.times, VALUES.times[0], '09:00'),
  });

  expect(record).toMatchObject({
    weekdays: [],
    intervalDays: null,
    times: [],
    timeChanges: [],
  });
});

describe('the time rows', () => {
  const NEW_ROW = { storedTime: null };

  test('a row that changes twice records its stored and its final time', () => {
    const rows = setRowTime(VALUES.times, VALUES.times[0], '09:00');

    expect(
      parseChanges({ times: setRowTime(rows, rows[0], '20:00') }).record,
    ).toMatchObject({
      times: ['18:00', '20:00'],
      timeChanges: [{ storedTime: '08:00', time: '20:00' }],
    });
  });

  test('removing one time and adding another records no change', () => {
    const times = setRowTime(VALUES.times.slice(1), NEW_ROW, '22:00');

    expect(parseChanges({ times }).record).toMatchObject({
      times: ['18:00', '22:00'],
      timeChanges: [],
    });
  });

  test("changing a row to another row's time is refused", () => {
    const times = setRowTime(VALUES.times, VALUES.times[0], '18:00');

    expect(parseChanges({ times }).errors.times).toMatch(
      /^6:00\sPM is here twice/,
    );
  });

  test('adding a time that is there adds no row', () => {
    expect(setRowTime(VALUES.times, NEW_ROW, '18:00')).toEqual(VALUES.times);
  });
});

test.each([
  [{}, 'Next: today, then tomorrow'],
  [{ frequency: 'weekly', weekdays: [1, 3, 5] }, 'Next: today, then Monday'],
  [{ frequency: 'weekly', weekdays: [5] }, 'Next: today, then January 15'],
  [{ startDate: '2027-01-09', endDate: '2027-01-09' }, 'Only tomorrow'],
  [{ endDate: '2027-01-07' }, 'No days are left'],
])('the next dates of %j read "%s"', (fields, expected) => {
  expect(
    normalizeSpaces(formatNextDates(buildMedication(fields), FRIDAY)),
  ).toBe(expected);
});

describe('the overlap warning', () => {
  const DUPLICATE = buildMedication();
  const NOON_DOSE = { ...DUPLICATE, times: ['12:00'] };

  test.each([
    ['an edit that creates an overlap', DUPLICATE, NOON_DOSE, 1],
    ['an edit that keeps a confirmed overlap', DUPLICATE, DUPLICATE, 0],
    [
      'an edit of the only record',
      MEDICATION,
      { ...MEDICATION, times: ['12:00'] },
      0,
    ],
    ['a replacement', { ...DUPLICATE, replacedId: MEDICATION.id }, null, 0],
  ])('for %s', async (_, record, storedRecord, expectedCount) => {
    const { runQuery } = await createDoseStore({ medications: [MEDICATION] });

    expect(
      await runQuery(findOverlapWarnings, { record, storedRecord }),
    ).toHaveLength(expectedCount);
  });
});
