import { formatAppointmentStatus, listPastTimeWarnings } from './appointments';

const CURRENT_DATE_TIME = '2027-01-08T09:41';

test.each([
  ['2026-12-15T09:00', 'Past: Tuesday, December 15, 2026 at 9:00 AM'],
  ['2027-01-08T09:40', 'Earlier today at 9:40 AM'],
  ['2027-01-08T09:41', 'Today at 9:41 AM'],
  ['2027-01-09T10:30', 'Tomorrow at 10:30 AM'],
  ['2027-01-14T10:30', 'Thursday at 10:30 AM'],
  ['2027-01-15T14:00', 'Friday, January 15 at 2:00 PM'],
])('%s reads "%s"', (startsAt, expected) => {
  expect(
    formatAppointmentStatus({ startsAt }, CURRENT_DATE_TIME).replace(
      /\s/g,
      ' ',
    ),
  ).toBe(expected);
});

test.each(['Asia/Tokyo', 'Pacific/Honolulu'])(
  '10:30 stays 10:30 in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(
      formatAppointmentStatus(
        { startsAt: '2027-01-12T10:30' },
        CURRENT_DATE_TIME,
      ),
    ).toMatch(/^Tuesday at 10:30\sAM$/);
  },
);

test.each([
  ['a new past', { startsAt: '2027-01-08T09:00' }, 1],
  ['a new future', { startsAt: '2027-01-08T10:00' }, 0],
  ['a stored past', { id: 'stored', startsAt: '2027-01-08T09:00' }, 0],
])(
  'saving %s appointment %j gives %i warnings',
  (_, appointment, warningCount) => {
    expect(listPastTimeWarnings(appointment, CURRENT_DATE_TIME)).toHaveLength(
      warningCount,
    );
  },
);
