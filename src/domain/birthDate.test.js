import fc from 'fast-check';
import { addLocalDays, formatLocalDate } from '../utils/dates';
import { calculateAge, parseBirthDate } from './birthDate';

const CURRENT_DATE = '2027-01-08';

const parseInRegion = (input, regionCode = 'US') =>
  parseBirthDate(input, { currentDate: CURRENT_DATE, regionCode });

test.each([
  ['May 2, 1944', '1944-05-02'],
  ['the 2nd of may 1944', '1944-05-02'],
  ["Sept. 3rd '44", '1944-09-03'],
  ['02MAY1944', '1944-05-02'],
  ['5/2/1944', '1944-05-02'],
  ['5-2-28', '1928-05-02'],
  ['13.5.1944', '1944-05-13'],
  ['05021944', '1944-05-02'],
  ['19440502', '1944-05-02'],
  ['2/29/1944', '1944-02-29'],
  ['1/8/2027', '2027-01-08'],
  ['1/9/1906', '1906-01-09'],
  ['  ', null],
])('reads %j in the US as %s', (input, value) => {
  expect(parseInRegion(input)).toEqual({ value });
});

test.each([
  ['13/5/1944', '1944-05-13'],
  ['5/5/1944', '1944-05-05'],
  ['1944-05-02', '1944-05-02'],
])('reads the unambiguous %j in Great Britain as %s', (input, value) => {
  expect(parseInRegion(input, 'GB')).toEqual({ value });
});

test('names both readings of an ambiguous date outside the US', () => {
  expect(parseInRegion('5/2/1944', 'CA')).toEqual({
    error: 'That could be May 2 or February 5. Please spell out the month.',
  });
});

test.each([
  ['May 1944', /month, day and year/],
  ['Ju 2 1944', /month, day and year/],
  ['5/2/1944/1', /month, day and year/],
  ['5/2/27', /four digits/],
  ['5/2/194', /four digits/],
  ['2/29/1945', /isn't on the calendar/],
  ['13/13/1944', /isn't on the calendar/],
  ['May June 1944', /isn't on the calendar/],
  ['1/9/2027', /in the future/],
  ['1/8/1906', /too long ago/],
])('refuses %j with a message matching %s', (input, expectedError) => {
  expect(parseInRegion(input)).toEqual({
    error: expect.stringMatching(expectedError),
  });
});

test('reads back any date that has its month in words or its year first', () => {
  fc.assert(
    fc.property(
      fc.nat(40_000),
      fc.constantFrom('MMMM d, yyyy', 'do MMM yyyy', 'yyyy/M/d', 'yyyyMMdd'),
      fc.constantFrom('US', 'GB'),
      (dayCount, pattern, regionCode) => {
        const value = addLocalDays(CURRENT_DATE, -dayCount);

        expect(
          parseInRegion(formatLocalDate(value, pattern), regionCode),
        ).toEqual({ value });
      },
    ),
  );
});

test.each([
  ['1944-05-02', '2027-05-01', 82],
  ['1944-05-02', '2027-05-02', 83],
  ['1944-02-29', '2027-02-28', 83],
  ['1944-02-29', '2028-02-28', 83],
])(
  'someone born on %s is, on %s, %i',
  (birthDate, currentDate, expectedAge) => {
    expect(calculateAge(birthDate, currentDate)).toBe(expectedAge);
  },
);
