import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { restoreTables } from './restoreTables';

const METFORMIN = buildMedication({ times: ['08:00', '18:00'] });
const WARFARIN = buildMedication({ name: 'Warfarin' });

const buildTick = fields =>
  buildDoseTick(METFORMIN, { date: '2027-01-07', ...fields });

/** Restores each of `pages` of ticks over `storedTicks`, and resolves the table. */
const restoreTicks = async (storedTicks, ...pages) => {
  const { runQuery, readTables } = await createTestStore({
    records: { doseTicks: storedTicks },
  });
  await runQuery(restoreTables, async insertRecords => {
    for (const ticks of pages) {
      await insertRecords('doseTicks', ticks);
    }
  });
  return (await readTables()).doseTicks;
};

test.each([
  ['day', buildTick({ date: '2027-01-06' })],
  ['time', buildTick({ doseTime: '18:00' })],
  ['medication', buildDoseTick(WARFARIN, { date: '2027-01-07' })],
])(
  'keeps a stored tick beside a restored one of another %s',
  async (_, restoredTick) => {
    const storedTick = buildTick();

    expect(await restoreTicks([storedTick], [restoredTick])).toEqual([
      storedTick,
      restoredTick,
    ]);
  },
);

test('returns a tick that moved after the backup to the restored dose time', async () => {
  const restoredTick = buildTick();
  const storedTick = { ...restoredTick, doseTime: '09:00' };

  expect(await restoreTicks([storedTick], [restoredTick])).toEqual([
    restoredTick,
  ]);
});

test('counts a dose that was unticked and ticked again once', async () => {
  const storedTick = buildTick({ tickedAt: '2027-01-07T15:30:00.000Z' });

  expect(await restoreTicks([storedTick], [buildTick()])).toEqual([storedTick]);
});

test('keeps every as-needed dose of a day', async () => {
  const ticks = [buildTick({ doseTime: null }), buildTick({ doseTime: null })];

  expect(await restoreTicks([ticks[0]], [ticks[1]])).toEqual(ticks);
});

test('keeps two ticks of one dose that the backup itself holds', async () => {
  const ticks = [buildTick(), buildTick()];

  expect(await restoreTicks([], [ticks[0]], [ticks[1]])).toEqual(ticks);
});

test('stores a tick that the backup repeats once', async () => {
  const tick = buildTick();

  expect(await restoreTicks([], [tick, tick], [tick])).toEqual([tick]);
});
