import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { createDoseStore } from '../../test/doseStore';
import { saveMedication } from './medications';

const METFORMIN = buildMedication({ times: ['08:00', '18:00'] });

const replaceMetformin = startDate =>
  saveMedication({
    ...METFORMIN,
    id: undefined,
    dose: '850 mg',
    startDate,
    replacedId: METFORMIN.id,
  });

test.each([
  [null, '2027-01-10'],
  ['2027-01-11', '2027-01-10'],
  ['2027-01-05', '2027-01-05'],
])(
  'a replacement from January 11 changes the end date %s to %s',
  async (endDate, expected) => {
    const { dispatch, readTables } = await createDoseStore({
      medications: [{ ...METFORMIN, endDate }],
    });

    await dispatch(replaceMetformin('2027-01-11'));

    expect((await readTables()).medications).toMatchObject([
      { dose: '500 mg', endDate: expected },
      { dose: '850 mg', endDate: null },
    ]);
  },
);

test("a replacement from today does not reopen today's ticked dose", async () => {
  const { dispatch, describeRows } = await createDoseStore({
    medications: [METFORMIN],
    doseTicks: [buildDoseTick(METFORMIN)],
  });

  await dispatch(replaceMetformin('2027-01-08'));

  expect(await describeRows()).toEqual([
    '[x] 08:00 Metformin, 500 mg',
    '[ ] 18:00 Metformin, 850 mg',
  ]);
});

test("a replacement takes no earlier tick and no other medication's", async () => {
  const aspirin = buildMedication({ name: 'Aspirin' });
  const doseTicks = [
    buildDoseTick(METFORMIN, { date: '2027-01-07' }),
    buildDoseTick(aspirin),
  ];
  const { dispatch, readTables } = await createDoseStore({
    medications: [METFORMIN, aspirin],
    doseTicks,
  });

  await dispatch(replaceMetformin('2027-01-08'));

  expect((await readTables()).doseTicks).toEqual(doseTicks);
});
