import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { readClock } from '../../utils/dates';
import { formatRowTick } from './tickText';

/** Returns the row text, at `instant` in `timeZone`, of a tick made at 13:00 UTC in New York. */
const formatTickAt = (instant, timeZone) => {
  const tick = buildDoseTick(buildMedication());
  setTimeZone(timeZone);
  jest.setSystemTime(new Date(instant));
  return formatRowTick(tick, readClock());
};

test('a tick of the current minute reports no clock change', () => {
  expect(formatTickAt('2027-01-08T13:00Z', 'America/New_York')).toMatch(
    /^Checked off at 8:00\sAM$/,
  );
});

test.each([
  ['2027-01-08T13:59Z', /, 59\sminutes ago,/],
  ['2027-01-08T14:00Z', /, 1\shour ago,/],
])(
  'at %s in another zone, the elapsed time matches %s',
  (instant, expected) => {
    expect(formatTickAt(instant, 'America/Chicago')).toMatch(expected);
  },
);
