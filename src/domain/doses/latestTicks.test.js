import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { setClock } from '../../../test/doseStore';
import { listDoseGroups } from './doseGroups';

const METFORMIN = buildMedication({ times: ['08:00', '14:00', '20:00'] });

const listRowsWithLatestTick = (medication, ticks, dateTime) =>
  listDoseGroups([medication], ticks, setClock(dateTime))
    .flatMap(group => group.rows)
    .filter(row => row.latestTick);

const listTimesWithLatestTick = (ticks, dateTime) =>
  listRowsWithLatestTick(METFORMIN, ticks, dateTime).map(row => row.doseTime);

test.each([
  ['09:41', ['14:00']],
  ['15:59', ['14:00']],
  ['16:00', []],
])('a tick from 8:00 AM shows at %s on %j', (time, expected) => {
  const ticks = [buildDoseTick(METFORMIN)];

  expect(listTimesWithLatestTick(ticks, `2027-01-08T${time}`)).toEqual(
    expected,
  );
});

test('a tick also shows on a "Now" row that follows an open row', () => {
  const ticks = [buildDoseTick(METFORMIN, { doseTime: '14:00' })];

  expect(listTimesWithLatestTick(ticks, '2027-01-08T19:30')).toEqual([
    '08:00',
    '20:00',
  ]);
});

test('a tick of any age and any record of the name shows if the medication is not daily', () => {
  const warfarin = buildMedication({
    name: 'Warfarin',
    frequency: 'weekly',
    weekdays: [5],
  });
  const ticks = [
    buildDoseTick(warfarin, { date: '2027-01-01' }),
    buildDoseTick(buildMedication({ name: 'warfarin' }), {
      date: '2027-01-05',
    }),
    buildDoseTick(METFORMIN, { date: '2027-01-06' }),
  ];

  expect(
    listRowsWithLatestTick(warfarin, ticks, '2027-01-08T09:41'),
  ).toMatchObject([{ latestTick: ticks[1] }]);
});

test.each([
  ['its name', ['14:00'], buildMedication({ name: 'metformin' })],
  ['a former name', ['14:00'], { ...METFORMIN, name: 'Glucophage' }],
  ['another name', [], buildMedication({ name: 'Aspirin' })],
])(
  'beside an unscheduled tick under %s, a tick of ten hours ago shows on %j',
  (_, expected, medication) => {
    const ticks = [
      buildDoseTick(medication, { doseTime: '07:00' }),
      buildDoseTick(METFORMIN),
    ];

    expect(listTimesWithLatestTick(ticks, '2027-01-08T18:00')).toEqual(
      expected,
    );
  },
);

test.each([
  ['08:00', true],
  ['21:59', true],
  ['22:00', false],
])(
  "on Saturday at %s in Tokyo, Friday's 8:00 AM tick from New York shows: %s",
  (time, expected) => {
    const ticks = [buildDoseTick(METFORMIN)];
    setTimeZone('Asia/Tokyo');

    const times = listTimesWithLatestTick(ticks, `2027-01-09T${time}`);

    expect(times.includes('08:00')).toBe(expected);
  },
);
