import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { setClock } from '../../../test/doseStore';
import { listDoseGroups } from './doseGroups';

const METFORMIN = buildMedication({ times: ['08:00', '14:00', '20:00'] });

const listRows = (medications, ticks, dateTime) =>
  listDoseGroups(medications, ticks, setClock(dateTime)).flatMap(
    group => group.rows,
  );

test.each([
  ['06:59', 'upcoming'],
  ['07:00', 'now'],
  ['10:00', 'now'],
  ['10:01', 'past'],
])('at %s a half-ticked 8:00 AM group is %s', (time, expected) => {
  const medications = [METFORMIN, buildMedication({ name: 'Aspirin' })];

  const [group] = listDoseGroups(
    medications,
    [buildDoseTick(METFORMIN)],
    setClock(`2027-01-08T${time}`),
  );

  expect(group.status).toBe(expected);
});

test.each([
  ['08T23:00', ['08T04:00', '08T22:00', '09T03:00']],
  ['09T02:59', ['08T04:00', '08T22:00', '09T03:00']],
  ['09T03:00', ['08T04:00', '08T22:00', '09T03:00', '09T04:00']],
  ['09T04:00', ['09T03:00', '09T04:00', '09T22:00', '10T03:00']],
  ['09T05:01', ['09T04:00', '09T22:00', '10T03:00']],
])('on January %s the list has %j', (dateTime, expected) => {
  const medication = buildMedication({ times: ['03:00', '04:00', '22:00'] });

  const groups = listDoseGroups(
    [medication],
    [],
    setClock(`2027-01-${dateTime}`),
  );

  expect(groups.map(group => group.dateTime.slice(8))).toEqual(expected);
});

test.each([
  ['Saturday', '2027-01-09T20:00', ['2027-01-10']],
  ['Sunday', '2027-01-10T20:00', []],
])(
  "a dose for Sundays at 12:30 AM, on %s's list",
  (_, dateTime, expectedDates) => {
    const medication = buildMedication({
      frequency: 'weekly',
      weekdays: [0],
      times: ['00:30'],
    });

    expect(listRows([medication], [], dateTime).map(row => row.date)).toEqual(
      expectedDates,
    );
  },
);

test('a clock time that daylight saving skips is one dose', () => {
  const medication = buildMedication({ times: ['02:30'] });

  expect(
    listDoseGroups([medication], [], setClock('2027-03-14T03:05')),
  ).toMatchObject([{ dateTime: '2027-03-14T02:30', status: 'now' }]);
});

test('a clock time that daylight saving repeats is one dose', () => {
  const medication = buildMedication({ times: ['01:30'] });
  const tick = buildDoseTick(medication, {
    date: '2027-11-07',
    tickedAt: '2027-11-07T05:30:00.000Z',
  });

  expect(
    listRows([medication], [tick], '2027-11-07T01:30-05:00'),
  ).toMatchObject([{ tick }]);
});

test('each of two ticks of one slot has a row, the earlier first', () => {
  const medication = buildMedication();
  const earlierTick = buildDoseTick(medication);
  const laterTick = buildDoseTick(medication, {
    tickedAt: '2027-01-08T14:00:00.000Z',
  });

  const rows = listRows(
    [medication],
    [laterTick, earlierTick],
    '2027-01-08T09:41',
  );

  expect(rows.map(row => row.tick)).toEqual([earlierTick, laterTick]);
  expect(rows[0].key).not.toBe(rows[1].key);
});

test.each([
  [{ name: 'metformin' }, [true]],
  [{ name: 'Aspirin' }, [false, true]],
  [{ dose: '850 mg' }, [false, true]],
  [{ times: ['07:00'] }, [false, true]],
])(
  "beside a deleted medication's tick, %j gives the ticked states %j",
  (fields, expected) => {
    const rows = listRows(
      [buildMedication(fields)],
      [buildDoseTick(METFORMIN)],
      '2027-01-08T09:41',
    );

    expect(rows.map(row => row.tick !== null)).toEqual(expected);
  },
);

test('the second tick of a slot does not tick an identical medication', () => {
  const medications = [buildMedication(), buildMedication()];
  const ticks = [buildDoseTick(medications[1]), buildDoseTick(medications[1])];

  expect(listRows(medications, ticks, '2027-01-08T09:41')[0].tick).toBeNull();
});

test.each([
  ['Friday', '2027-01-08', ['5 mg']],
  ['Saturday', '2027-01-09', ['2.5 mg']],
])('amounts that differ by weekday give one row on %s', (_, date, expected) => {
  const medications = [
    { dose: '5 mg', weekdays: [1, 3, 5] },
    { dose: '2.5 mg', weekdays: [0, 2, 4, 6] },
  ].map(fields => buildMedication({ frequency: 'weekly', ...fields }));

  const rows = listRows(medications, [], `${date}T09:41`);

  expect(rows.map(row => row.dose)).toEqual(expected);
});
