import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { formatDateRanges, groupTickedDates } from './tickedDates';

describe('groupTickedDates', () => {
  const warfarin = buildMedication({ name: 'Warfarin', dose: '5 mg' });
  const eveningWarfarin = buildMedication({
    name: 'Warfarin',
    dose: '5 mg',
    times: ['18:00'],
  });
  const groupTicks = (...tickFields) =>
    groupTickedDates(warfarin, {
      currentDateTime: '2027-01-08T09:41',
      medications: [warfarin, eveningWarfarin],
      ticks: tickFields.map(fields => buildDoseTick(warfarin, fields)),
    });

  test('separates the days of an earlier amount', () => {
    expect(
      groupTicks({ date: '2027-01-07', dose: '2 mg' }, { date: '2027-01-08' }),
    ).toEqual([
      { formerName: 'Warfarin, 2 mg', dates: ['2027-01-07'] },
      { formerName: null, dates: ['2027-01-08'] },
    ]);
  });

  test.each([
    ['03:59', []],
    ['04:00', [{ formerName: 'warfarin, 2 mg', dates: ['2027-01-07'] }]],
  ])(
    'at %s on its first day a replacement takes the groups %j',
    (currentTime, expected) => {
      const replaced = buildMedication({
        name: 'warfarin',
        dose: '2 mg',
        endDate: '2027-01-07',
      });
      const replacement = { ...warfarin, startDate: '2027-01-08' };

      const groups = groupTickedDates(replacement, {
        currentDateTime: `2027-01-08T${currentTime}`,
        medications: [replaced, replacement],
        ticks: [buildDoseTick(replaced, { date: '2027-01-07' })],
      });

      expect(groups).toEqual(expected);
    },
  );

  test.each([
    ['a version 1 tick without an amount', { dose: '' }],
    [
      'a tick of the same medication before it was deleted',
      { medicationId: 'deleted', name: 'warfarin' },
    ],
  ])('counts %s', (_, fields) => {
    expect(groupTicks(fields)).toEqual([
      { formerName: null, dates: ['2027-01-08'] },
    ]);
  });

  test.each([
    [
      'another stored record of the same name',
      { medicationId: eveningWarfarin.id },
    ],
    [
      'a deleted record of another amount',
      { medicationId: 'deleted', dose: '2 mg' },
    ],
    [
      'a deleted record of another name',
      { medicationId: 'deleted', name: 'Aspirin' },
    ],
  ])('ignores a tick of %s', (_, fields) => {
    expect(groupTicks(fields)).toEqual([]);
  });
});

test.each([
  [['2026-12-10'], 'December 10'],
  [
    ['2026-12-10', '2026-12-11', '2026-12-12', '2026-12-14'],
    'December 10 to 12, 14',
  ],
  [['2026-12-31', '2027-01-01', '2027-01-03'], 'December 31 to January 1, 3'],
  [['2026-12-27', '2027-01-03'], 'December 27, January 3'],
])('formats %j as "%s"', (dates, expectedText) => {
  expect(formatDateRanges(dates).replace(/\s/g, ' ')).toBe(expectedText);
});
