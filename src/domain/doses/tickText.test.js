import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { normalizeSpaces, setClock } from '../../../test/doseStore';
import { readClock } from '../../utils/dates';
import {
  formatHistoryDetail,
  formatLatestTick,
  formatRowTick,
} from './tickText';

const METFORMIN = buildMedication();

test.each([
  ['America/New_York', '2027-01-09T08:00Z', 'Checked off at 8:00 AM'],
  [
    'America/Los_Angeles',
    '2027-01-09T08:59Z',
    'Checked off at 8:00 AM, 19 hours ago, before the clock changed',
  ],
  [
    'America/Chicago',
    '2027-01-08T13:40Z',
    'Checked off at 8:00 AM, 40 minutes ago, before the clock changed',
  ],
  ['America/Chicago', '2027-01-11T13:00Z', 'Checked off at 8:00 AM'],
  [
    'America/New_York',
    '2027-01-08T12:00Z',
    'Checked off at 8:00 AM, before the clock changed',
  ],
])(
  'a tick from New York, read in %s at %s: %s',
  (timeZone, instant, expected) => {
    const tick = buildDoseTick(METFORMIN);
    setTimeZone(timeZone);

    expect(normalizeSpaces(formatRowTick(tick, setClock(instant)))).toBe(
      expected,
    );
  },
);

test("a version 1 tick has no offset, and shows in the phone's zone", () => {
  const tick = buildDoseTick(METFORMIN, { utcOffsetMin: null });

  expect(normalizeSpaces(formatRowTick(tick, readClock()))).toBe(
    'Checked off at 8:00 AM',
  );
});

test.each([
  [formatRowTick, '2027-01-05', 'Checked off today at 9:30 AM'],
  [
    formatLatestTick,
    '2027-01-05',
    'Last checked off today at 9:30 AM, 500 mg, for January 5',
  ],
  [formatLatestTick, '2027-01-08', 'Last checked off today at 9:30 AM, 500 mg'],
  [formatHistoryDetail, '2027-01-05', '500 mg, due January 5 at 8:00 AM'],
  [formatHistoryDetail, '2027-01-08', '500 mg, due 8:00 AM'],
])('%p of a tick made today for %s is "%s"', (formatText, date, expected) => {
  const tick = buildDoseTick(METFORMIN, {
    date,
    tickedAt: '2027-01-08T14:30:00.000Z',
  });

  expect(normalizeSpaces(formatText(tick, readClock()))).toBe(expected);
});
