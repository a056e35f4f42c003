import {
  buildAppointment,
  buildMedication,
  buildPerson,
} from '../../../dev/scenarios/records';
import { createSearchRunner } from '../../../test/searchData';

// Today is Friday, January 8, 2027.
test.each([
  ['yesterday', ['2027-01-07']],
  ['last week', ['2027-01-02', '2026-12-27']],
  ['this week', ['2027-01-09', '2027-01-07', '2027-01-03']],
  ['next week', ['2027-01-10', '2027-01-16']],
  ['last month', ['2026-12-27', '2026-12-26']],
])('%j finds the appointments of %j', (query, expectedDates) => {
  const runSearch = createSearchRunner({
    appointments: [
      '2026-12-26',
      '2026-12-27',
      '2027-01-02',
      '2027-01-03',
      '2027-01-07',
      '2027-01-09',
      '2027-01-10',
      '2027-01-16',
      '2027-01-17',
    ].map(date => buildAppointment({ title: date, startsAt: `${date}T10:00` })),
  });

  expect(runSearch(query).names).toEqual(expectedDates);
});

test.each([
  ['6:00', ['Aspirin', 'Warfarin']],
  ['6am', ['Aspirin']],
  ['18:00', ['Warfarin']],
  ['600', []],
])('the time %j finds %j', (query, expectedNames) => {
  const runSearch = createSearchRunner({
    medications: [
      buildMedication({ name: 'Aspirin', times: ['06:00'] }),
      buildMedication({ name: 'Warfarin', times: ['18:00'] }),
    ],
  });

  expect(runSearch(query).names).toEqual(expectedNames);
});

test('a day does not leave out a medication whose days are not entered', () => {
  const runSearch = createSearchRunner({
    medications: [
      buildMedication({ name: 'Warfarin', frequency: null }),
      buildMedication({ frequency: 'weekly', weekdays: [6] }),
    ],
  });

  expect(runSearch('pills today').names).toEqual(['Warfarin']);
});

test.each([
  ['birthdays', ['Tom', 'Lily', 'Rosa', 'Sam']],
  ['birthdays today', ['Tom', 'Lily']],
])('on February 28 of a common year, %j finds %j', (query, expectedNames) => {
  const people = [
    { name: 'Sam', birthday: '02-27' },
    { name: 'Rosa', birthday: '03-01' },
    { name: 'Lily', birthday: '02-29' },
    { name: 'Tom', birthday: '02-28' },
  ].map(buildPerson);

  const runSearch = createSearchRunner({ people }, '2027-02-28');

  expect(runSearch(query).names).toEqual(expectedNames);
});
