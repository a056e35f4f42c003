import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { readClock } from '../../utils/dates';
import { groupTicksByDate, listPastDoseRows } from './history';
import { getSlotDateTime } from './slots';

const METFORMIN = buildMedication({ times: ['08:00', '21:00'] });

const listPastDateTimes = medication =>
  listPastDoseRows([medication], [], readClock()).map(getSlotDateTime);

test('groups ticks by the local date on which they were made, newest first', () => {
  const eveningTick = buildDoseTick(METFORMIN, {
    date: '2027-01-07',
    doseTime: '21:00',
  });
  const morningTick = buildDoseTick(METFORMIN);
  const lateTick = buildDoseTick(METFORMIN, {
    date: '2027-01-05',
    tickedAt: '2027-01-08T14:00:00.000Z',
  });

  expect(groupTicksByDate([morningTick, eveningTick, lateTick])).toEqual([
    { date: '2027-01-08', ticks: [lateTick, morningTick] },
    { date: '2027-01-07', ticks: [eveningTick] },
  ]);
});

test('offers the doses from now back to seven days ago', () => {
  const dateTimes = listPastDateTimes(METFORMIN);

  expect(dateTimes).toHaveLength(15);
  expect([dateTimes[0], dateTimes.at(-1)]).toEqual([
    '2027-01-08T08:00',
    '2027-01-01T08:00',
  ]);
});

test.each(['scheduleSavedAt', 'updatedAt'])(
  'offers no dose from a day before %s',
  fieldName => {
    const thursdayEvening = '2027-01-08T04:30:00.000Z';

    expect(
      listPastDateTimes({ ...METFORMIN, [fieldName]: thursdayEvening }),
    ).toEqual(['2027-01-08T08:00', '2027-01-07T21:00', '2027-01-07T08:00']);
  },
);

test("keeps a deleted medication's tick", () => {
  const tick = buildDoseTick(METFORMIN);

  expect(listPastDoseRows([], [tick], readClock())).toMatchObject([{ tick }]);
});
