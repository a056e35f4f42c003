// An as-needed tick has no dose time, so it belongs to no slot.
import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { readClock } from '../../utils/dates';
import { listDoseRows } from './doseRows';
import { formatHistoryDetail, formatRowTick } from './tickText';

const IBUPROFEN = buildMedication({
  name: 'Ibuprofen',
  dose: '1 tablet',
  frequency: 'asNeeded',
  times: [],
});

test('has no row among the scheduled doses', () => {
  const ticks = [buildDoseTick(IBUPROFEN)];

  expect(listDoseRows([IBUPROFEN], ticks, '2027-01-08')).toEqual([]);
});

test('has no due time in History', () => {
  expect(formatHistoryDetail(buildDoseTick(IBUPROFEN), readClock())).toBe(
    '1 tablet',
  );
});

test('shows its time alone, also after midnight', () => {
  jest.setSystemTime(new Date('2027-01-08T01:30'));
  const clock = readClock();
  const tick = buildDoseTick(IBUPROFEN, { tickedAt: clock.timestamp });

  expect(formatRowTick(tick, clock)).toMatch(/^Checked off at 1:30\sAM$/);
});
