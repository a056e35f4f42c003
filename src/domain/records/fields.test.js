import { createFormValues } from './formValues';
import { RECORD_TYPES } from '.';

test.each([
  ['gameLevels', 'recentAccuracies', [1, 1, 1, 1, 1], true],
  ['gameLevels', 'recentAccuracies', [1, 1, 1, 1, 1, 1], false],
  ['notes', 'id', '00000000-0000-4000-8000-000000000001', true],
  ['notes', 'id', '', false],
  ['notes', 'id', '../a', false],
  ['doseTicks', 'tickedAt', '2027-01-08T14:41:00.000Z', true],
  ['doseTicks', 'tickedAt', '2027-01-08T09:41:00-05:00', false],
  ['doseTicks', 'tickedAt', 'yesterday', false],
])('%s.%s can store %j: %s', (table, fieldName, value, expected) => {
  expect(RECORD_TYPES[table].fields[fieldName].isStorable(value)).toBe(
    expected,
  );
});

test.each([
  ['people', 'name', 60],
  ['people', 'relationship', 40],
  ['people', 'notes', 1000],
  ['medications', 'name', 60],
  ['medications', 'dose', 40],
  ['appointments', 'title', 80],
  ['appointments', 'place', 120],
])('%s.%s can store at most %i characters', (table, fieldName, maxLength) => {
  const { isStorable } = RECORD_TYPES[table].fields[fieldName];

  expect(isStorable('x'.repeat(maxLength))).toBe(true);
  expect(isStorable('x'.repeat(maxLength + 1))).toBe(false);
});

test.each([
  ['people', { useInGames: true }],
  ['medications', { frequency: null }],
])('a new record in %s starts with %j', (table, expectedValues) => {
  expect(createFormValues(RECORD_TYPES[table].fields)).toMatchObject(
    expectedValues,
  );
});
