import fc from 'fast-check';
import { getNextReminderDate } from './reminder';

const MS_PER_HOUR = 3_600_000;

test('moves to tomorrow at the reminder time itself', () => {
  expect(getNextReminderDate('09:00', new Date('2027-01-08T09:00'))).toEqual(
    new Date('2027-01-09T09:00'),
  );
});

test('skips a day on which the clock never shows the time', () => {
  expect(getNextReminderDate('02:30', new Date('2027-03-13T12:00'))).toEqual(
    new Date('2027-03-15T02:30'),
  );
});

test('finds the nearest future 09:15 in any zone and season', () => {
  const zones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Europe/London',
  );
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(zones, instants, (timeZone, currentTime) => {
      setTimeZone(timeZone);

      const date = getNextReminderDate('09:15', currentTime);

      expect([date.getHours(), date.getMinutes()]).toEqual([9, 15]);
      expect(date - currentTime).toBeGreaterThan(0);
      expect(date - currentTime).toBeLessThanOrEqual(25 * MS_PER_HOUR);
    }),
  );
});
