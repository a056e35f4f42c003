import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { createDoseStore } from '../../test/doseStore';
import { getSlotDateTime } from '../domain/doses/slots';
import { saveMedication } from './medications';

const buildAspirin = (...times) =>
  buildMedication({ name: 'Aspirin', dose: '', times });

/** The medication's first dose is ticked today. */
const createTickedStore = medication =>
  createDoseStore({
    medications: [medication],
    doseTicks: [buildDoseTick(medication)],
  });

describe('editing the times', () => {
  test.each([
    ['one edit', [['18:00', '22:00']]],
    ['two edits', [['18:00'], ['18:00', '22:00']]],
  ])(
    'a removed time keeps its tick and an added one is open, in %s',
    async (_, edits) => {
      const aspirin = buildAspirin('08:00', '18:00');
      const { dispatch, describeRows } = await createTickedStore(aspirin);

      for (const times of edits) {
        await dispatch(saveMedication({ ...aspirin, times }));
      }

      expect(await describeRows()).toEqual([
        '[x] 08:00 Aspirin',
        '[ ] 18:00 Aspirin',
        '[ ] 22:00 Aspirin',
      ]);
    },
  );

  test('a tick moves once if every time moves four hours later', async () => {
    const aspirin = buildAspirin('08:00', '12:00', '16:00');
    const { changeTimes, describeRows } = await createTickedStore(aspirin);

    await changeTimes(aspirin, {
      '08:00': '12:00',
      '12:00': '16:00',
      '16:00': '20:00',
    });

    expect(await describeRows()).toEqual([
      '[x] 12:00 Aspirin',
      '[ ] 16:00 Aspirin',
      '[ ] 20:00 Aspirin',
    ]);
  });

  test('a tick follows its own row if the order of the times changes', async () => {
    const aspirin = buildAspirin('09:00', '21:00');
    const { changeTimes, describeRows } = await createTickedStore(aspirin);

    await changeTimes(aspirin, { '09:00': '12:00', '21:00': '00:00' });

    expect(await describeRows()).toEqual([
      '[x] 12:00 Aspirin',
      '[ ] 00:00 Aspirin',
    ]);
  });

  test.each([
    ['23:00', '05:00', '2027-01-09T05:00'],
    ['23:00', '05:01', '2027-01-08T05:01'],
    ['05:00', '23:00', '2027-01-07T23:00'],
    ['05:00', '03:00', '2027-01-08T03:00'],
    ['09:00', '01:00', '2027-01-09T01:00'],
    ['01:00', '09:00', '2027-01-07T09:00'],
  ])(
    "January 8's %s tick follows a change to %s to %s",
    async (storedTime, time, expected) => {
      const aspirin = buildAspirin(storedTime);
      const { changeTimes, readTables } = await createTickedStore(aspirin);

      await changeTimes(aspirin, { [storedTime]: time });

      expect((await readTables()).doseTicks.map(getSlotDateTime)).toEqual([
        expected,
      ]);
    },
  );

  test("only the changed row's latest tick moves, and only its slot changes", async () => {
    const aspirin = buildAspirin('08:00', '18:00');
    const metformin = buildMedication();
    const latestTick = buildDoseTick(aspirin, { date: '2027-01-01' });
    const otherTicks = [
      buildDoseTick(aspirin, { date: '2026-12-31' }),
      buildDoseTick(aspirin, { date: '2027-01-01', doseTime: '18:00' }),
      buildDoseTick(metformin, { date: '2027-01-01' }),
      buildDoseTick(metformin),
    ];
    const { changeTimes, readTables } = await createDoseStore({
      medications: [aspirin, metformin],
      doseTicks: [latestTick, ...otherTicks],
    });

    await changeTimes(aspirin, { '08:00': '09:00' });

    expect((await readTables()).doseTicks).toEqual([
      { ...latestTick, doseTime: '09:00' },
      ...otherTicks,
    ]);
  });
});

test.each([
  { dose: '20 mg' },
  { name: 'Zestril' },
  { frequency: null, times: [] },
  { frequency: 'weekly', weekdays: [0] },
])('after the edit %j a ticked row shows what was taken', async changes => {
  const lisinopril = buildMedication({ name: 'Lisinopril', dose: '10 mg' });
  const { dispatch, describeRows } = await createTickedStore(lisinopril);

  await dispatch(saveMedication({ ...lisinopril, ...changes }));

  expect(await describeRows()).toEqual(['[x] 08:00 Lisinopril, 10 mg']);
});

test.each([
  [{ notes: 'With food', endDate: '2027-02-01' }, '2026-06-01T12:00:00.000Z'],
  [{ dose: '850 mg' }, '2027-01-08T14:41:00.000Z'],
  [{ times: ['09:00'] }, '2027-01-08T14:41:00.000Z'],
])(
  'after the edit %j the schedule dates from %s',
  async (changes, expected) => {
    const medication = buildMedication({
      updatedAt: '2026-06-01T12:00:00.000Z',
    });
    const { dispatch, readTables } = await createTickedStore(medication);

    await dispatch(saveMedication({ ...medication, ...changes }));

    expect((await readTables()).medications[0].scheduleSavedAt).toBe(expected);
  },
);

test.each([
  [null, '2027-01-08T14:41:00.000Z'],
  ['2027-02-01', '2027-01-08T14:41:00.000Z'],
  ['2027-01-04', '2026-06-01T12:00:00.000Z'],
])(
  'a finished medication that gets the end date %s has a schedule from %s',
  async (endDate, expected) => {
    const medication = buildMedication({
      endDate: '2027-01-02',
      updatedAt: '2026-06-01T12:00:00.000Z',
    });
    const { dispatch, readTables } = await createDoseStore({
      medications: [medication],
    });

    await dispatch(saveMedication({ ...medication, endDate }));

    expect((await readTables()).medications[0].scheduleSavedAt).toBe(expected);
  },
);
