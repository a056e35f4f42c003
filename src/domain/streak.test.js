import fc from 'fast-check';
import { createRange } from '../utils/arrays';
import { addLocalDays, getLocalDate } from '../utils/dates';
import { calculateStreak } from './streak';

const getDatesInZone = (timeZone, timestamps) => {
  setTimeZone(timeZone);
  return timestamps.map(timestamp => getLocalDate(new Date(timestamp)));
};

test('continues while today is not played yet', () => {
  expect(calculateStreak(['2027-01-06', '2027-01-07'], '2027-01-08')).toBe(2);
});

test('is 0 after a missed day', () => {
  expect(calculateStreak(['2027-01-05', '2027-01-06'], '2027-01-08')).toBe(0);
});

test('counts three days across the spring clock change in Amsterdam', () => {
  const dates = getDatesInZone('Europe/Amsterdam', [
    '2026-03-28T23:30+01:00',
    '2026-03-29T23:30+02:00',
    '2026-03-30T00:30+02:00',
  ]);

  expect(calculateStreak(dates, dates[2])).toBe(3);
});

test('keeps two days from Singapore when it is still the first in Los Angeles', () => {
  const dates = getDatesInZone('Asia/Singapore', [
    '2026-04-10T09:00+08:00',
    '2026-04-11T09:00+08:00',
  ]);
  const [currentDate] = getDatesInZone('America/Los_Angeles', [
    '2026-04-11T10:00+08:00',
  ]);

  expect(currentDate).toBe('2026-04-10');
  expect(calculateStreak(dates, currentDate)).toBe(2);
});

test('equals the latest run of days, whatever precedes its gap', () => {
  fc.assert(
    fc.property(
      fc.nat(4000),
      fc.integer({ min: 1, max: 60 }),
      fc.array(fc.nat(50)),
      (dayOffset, runLength, earlierAges) => {
        const currentDate = addLocalDays('2024-01-01', dayOffset);
        const ages = [
          ...earlierAges.map(age => runLength + 1 + age),
          ...createRange(runLength),
        ];

        expect(
          calculateStreak(
            ages.map(age => addLocalDays(currentDate, -age)),
            currentDate,
          ),
        ).toBe(runLength);
      },
    ),
  );
});
