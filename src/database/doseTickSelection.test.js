// Which ticks a statement selects. Each has neighbors that sort before and after it.
import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { createDoseStore } from '../../test/doseStore';
import {
  listCurrentTicks,
  listLatestSlotTicks,
  listTicksByDoseDate,
  reassignTicks,
} from './doseTicks';
import { restoreTables } from './restoreTables';

const MEDICATIONS = ['Aspirin', 'Metformin', 'Warfarin'].map(name =>
  buildMedication({ name }),
);
const [ASPIRIN, METFORMIN, WARFARIN] = MEDICATIONS;

const buildTicks = (...dates) =>
  dates.map(date => buildDoseTick(METFORMIN, { date }));

test("the ticks of a date exclude yesterday's and tomorrow's", async () => {
  const doseTicks = buildTicks('2027-01-07', '2027-01-08', '2027-01-09');
  const { runQuery } = await createDoseStore({ doseTicks });

  const ticks = await runQuery(listTicksByDoseDate, { date: '2027-01-08' });

  expect(ticks).toEqual([doseTicks[1]]);
});

describe('the current ticks', () => {
  const DATE_RANGE = { startDate: '2027-01-06', endDate: '2027-01-10' };

  test('include the latest of each of three names', async () => {
    const doseTicks = MEDICATIONS.map(medication =>
      buildDoseTick(medication, { date: '2026-08-01' }),
    );
    const { runQuery } = await createDoseStore({ doseTicks });

    expect(await runQuery(listCurrentTicks, DATE_RANGE)).toEqual(doseTicks);
  });

  test('include the doses of the first and last date, ticked under a wrong clock', async () => {
    const doseTicks = Object.values(DATE_RANGE).map(date =>
      buildDoseTick(METFORMIN, { date, tickedAt: '2031-01-01T13:00:00.000Z' }),
    );
    const { runQuery } = await createDoseStore({ doseTicks });

    expect(await runQuery(listCurrentTicks, DATE_RANGE)).toEqual(doseTicks);
  });
});

test("the latest tick of a dose time is never another medication's", async () => {
  const doseTicks = MEDICATIONS.map(medication => buildDoseTick(medication));
  const { runQuery } = await createDoseStore({ doseTicks });

  const ticks = await runQuery(listLatestSlotTicks, {
    medicationId: METFORMIN.id,
    doseTime: '08:00',
    startDate: '2027-01-01',
  });

  expect(ticks).toEqual([doseTicks[1]]);
});

// Until 4 AM, the seven days that History offers start eight dates ago.
test.each([
  ['2026-12-31', '09:00'],
  ['2026-12-30', '08:00'],
])(
  'after a change from 08:00 to 09:00, a latest tick of %s is at %s',
  async (date, expectedTime) => {
    const { changeTimes, readTables } = await createDoseStore({
      medications: [METFORMIN],
      doseTicks: buildTicks(date),
    });

    await changeTimes(METFORMIN, { '08:00': '09:00' });

    expect((await readTables()).doseTicks[0].doseTime).toBe(expectedTime);
  },
);

test("a replacement takes only the replaced medication's ticks, from its start on", async () => {
  const otherTicks = [
    buildDoseTick(ASPIRIN),
    buildDoseTick(WARFARIN),
    ...buildTicks('2027-01-07'),
  ];
  const replacedTicks = buildTicks('2027-01-08', '2027-01-09');
  const { runQuery, readTables } = await createDoseStore({
    doseTicks: [...otherTicks, ...replacedTicks],
  });

  await runQuery(reassignTicks, {
    replacedId: METFORMIN.id,
    medicationId: 'replacement',
    startDate: '2027-01-08',
  });

  expect((await readTables()).doseTicks).toEqual([
    ...otherTicks,
    ...replacedTicks.map(tick => ({ ...tick, medicationId: 'replacement' })),
  ]);
});

test("a restore drops only the backup's ticks of doses that the phone has ticked", async () => {
  const storedTicks = buildTicks('2027-01-01', '2027-01-08');
  const otherTicks = [
    ...buildTicks('2027-01-07', '2027-01-09'),
    buildDoseTick(METFORMIN, { doseTime: '07:00' }),
    buildDoseTick(METFORMIN, { doseTime: '09:00' }),
    buildDoseTick(ASPIRIN),
    buildDoseTick(WARFARIN),
  ];
  const { runQuery, readTables } = await createDoseStore({
    doseTicks: storedTicks,
  });

  await runQuery(restoreTables, insertRecords =>
    insertRecords('doseTicks', [...buildTicks('2027-01-08'), ...otherTicks]),
  );

  expect((await readTables()).doseTicks).toEqual([
    ...storedTicks,
    ...otherTicks,
  ]);
});
