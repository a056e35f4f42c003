import {
  buildDoseTick,
  buildMedication,
  convertToTimestamp,
} from '../../../dev/scenarios/records';
import { normalizeSpaces, setClock } from '../../../test/doseStore';
import { readClock } from '../../utils/dates';
import { listAsNeededRows } from './asNeeded';
import { formatAsNeededSummary } from './tickText';

const IBUPROFEN = buildMedication({
  name: 'Ibuprofen',
  dose: '200 mg',
  frequency: 'asNeeded',
  times: [],
});

const buildTickAt = ([day, time, fields]) =>
  buildDoseTick(IBUPROFEN, {
    date: `2027-01-${day}`,
    tickedAt: convertToTimestamp(`2027-01-${day}`, time),
    ...fields,
  });

test.each([
  ['no tick', [], 'Not checked off yet.'],
  [
    'ticks on both sides of 24 hours',
    [
      ['07', '09:41'],
      ['08', '06:10'],
      ['07', '09:42'],
    ],
    'Last at 6:10 AM. Twice in the last 24 hours.',
  ],
  [
    'an old tick',
    [['03', '21:00']],
    'Last checked off Sunday, January 3 at 9:00 PM. None in the last 24 hours.',
  ],
  [
    'another record of the name',
    [
      ['08', '01:00'],
      ['08', '05:00'],
      [
        '08',
        '08:00',
        { medicationId: 'other', name: 'IBUPROFEN', dose: '600 mg' },
      ],
    ],
    'Last checked off today at 8:00 AM, 600 mg. 3 times in the last 24 hours.',
  ],
  [
    'a former name',
    [['08', '08:00', { name: 'Advil' }]],
    'Last at 8:00 AM. Once in the last 24 hours.',
  ],
  [
    'another medication',
    [['08', '08:00', { medicationId: 'other', name: 'Aspirin' }]],
    'Not checked off yet.',
  ],
])('the summary with %s', (_, tickCases, expected) => {
  const clock = readClock();

  const { rows } = listAsNeededRows(
    [IBUPROFEN],
    tickCases.map(buildTickAt),
    clock,
  );

  expect(normalizeSpaces(formatAsNeededSummary(rows[0], clock))).toBe(expected);
});

test.each([
  [{ startDate: '2027-01-08', endDate: '2027-01-08' }, 1],
  [{ startDate: '2027-01-09' }, 0],
  [{ endDate: '2027-01-07' }, 0],
  [{ frequency: null }, 0],
])('%j has %i rows', (fields, expectedCount) => {
  const { rows } = listAsNeededRows(
    [{ ...IBUPROFEN, ...fields }],
    [],
    readClock(),
  );

  expect(rows).toHaveLength(expectedCount);
});

test("today's tick gets its own row only after its medication is deleted", () => {
  const ticks = [
    ['07', '20:00'],
    ['08', '08:00'],
    ['08', '08:00', { doseTime: '08:00' }],
  ].map(buildTickAt);

  expect(listAsNeededRows([IBUPROFEN], ticks, readClock()).tickRows).toEqual(
    [],
  );
  expect(listAsNeededRows([], ticks, readClock()).tickRows).toMatchObject([
    { tick: ticks[1] },
  ]);
});

test('a replaced amount is not offered beside its replacement after midnight', () => {
  const medications = [
    { ...IBUPROFEN, endDate: '2027-01-08' },
    { ...IBUPROFEN, id: 'other', dose: '400 mg', startDate: '2027-01-09' },
  ];

  const { rows } = listAsNeededRows(
    medications,
    [],
    setClock('2027-01-09T01:00'),
  );

  expect(rows.map(row => row.dose)).toEqual(['400 mg']);
});
