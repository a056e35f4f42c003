import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { restoreBackupFile, saveBackupFile } from '../../test/backupData';
import { createDoseStore, setClock } from '../../test/doseStore';
import { removeDoseTick } from './doseTicks';
import { saveMedication } from './medications';
import { deleteRecord } from './records';

const ASPIRIN = buildMedication({
  name: 'Aspirin',
  dose: '',
  times: ['22:00'],
});
const METFORMIN = buildMedication({ dose: '', times: ['08:00', '22:00'] });

const createStoreWithTicks = (doseTicks = []) =>
  createDoseStore({ medications: [ASPIRIN, METFORMIN], doseTicks });

test('a tick stores the name, the amount, the instant and the UTC offset', async () => {
  const medication = buildMedication();
  const { tickDose, readTables } = await createDoseStore({
    medications: [medication],
  });
  setTimeZone('Asia/Kolkata');

  await tickDose(medication, '08:00');

  expect((await readTables()).doseTicks).toMatchObject([
    {
      name: 'Metformin',
      dose: '500 mg',
      date: '2027-01-08',
      tickedAt: '2027-01-08T14:41:00.000Z',
      utcOffsetMin: 330,
    },
  ]);
});

test('after midnight, of two 10:00 PM doses only the ticked one is ticked', async () => {
  const { tickDose, describeRows } = await createStoreWithTicks();
  setClock('2027-01-08T22:05');

  await tickDose(METFORMIN, '22:00');

  setClock('2027-01-09T00:10');
  expect(await describeRows()).toEqual([
    '[ ] 08:00 Metformin',
    '[ ] 22:00 Aspirin',
    '[x] 22:00 Metformin',
  ]);
});

test("a tick at 12:10 AM leaves that evening's dose open", async () => {
  const { tickDose, describeRows } = await createStoreWithTicks();
  setClock('2027-01-09T00:10');

  await tickDose(ASPIRIN, '22:00');

  setClock('2027-01-09T22:00');
  expect(await describeRows()).toContain('[ ] 22:00 Aspirin');
});

test('each dose gets its own tick, whatever else is ticked', async () => {
  const { tickDose, describeRows } = await createStoreWithTicks([
    buildDoseTick(METFORMIN, { date: '2027-01-07' }),
  ]);

  await tickDose(METFORMIN, '08:00');
  await tickDose(METFORMIN, '22:00');
  await tickDose(ASPIRIN, '22:00');

  expect(await describeRows()).toEqual([
    '[x] 08:00 Metformin',
    '[x] 22:00 Aspirin',
    '[x] 22:00 Metformin',
  ]);
});

test('ticking a ticked dose changes nothing', async () => {
  const tick = buildDoseTick(METFORMIN);
  const { tickDose, readTables } = await createStoreWithTicks([tick]);

  await tickDose(METFORMIN, '08:00');

  expect((await readTables()).doseTicks).toEqual([tick]);
});

test('an as-needed medication gets one tick for each instant', async () => {
  const row = { medicationId: ASPIRIN.id, name: 'Aspirin', dose: '' };
  const { tickRow, readTables } = await createStoreWithTicks();

  await tickRow(row);
  await tickRow(row);
  setClock('2027-01-08T13:00');
  await tickRow(row);

  expect((await readTables()).doseTicks).toHaveLength(2);
});

test('unticking removes only that tick', async () => {
  const ticks = [
    buildDoseTick(METFORMIN),
    buildDoseTick(METFORMIN, { date: '2027-01-07' }),
  ];
  const { dispatch, readTables } = await createStoreWithTicks(ticks);

  await dispatch(removeDoseTick(ticks[0].id));

  expect((await readTables()).doseTicks).toEqual([ticks[1]]);
});

test('a dose stays ticked after its medication is deleted and added again', async () => {
  const { dispatch, describeRows } = await createStoreWithTicks([
    buildDoseTick(METFORMIN),
  ]);

  await dispatch(deleteRecord('medications', METFORMIN.id));
  await dispatch(saveMedication({ ...METFORMIN, id: undefined }));

  expect(await describeRows()).toEqual([
    '[x] 08:00 Metformin',
    '[ ] 22:00 Aspirin',
    '[ ] 22:00 Metformin',
  ]);
});

test('a dose stays ticked after an earlier backup is restored', async () => {
  const context = await createStoreWithTicks();
  const { bytes } = await saveBackupFile(context);
  await context.tickDose(METFORMIN, '08:00');

  await restoreBackupFile(context, bytes);

  expect(await context.describeRows()).toContain('[x] 08:00 Metformin');
});

test('a restored time states the tick of the time that had replaced it, all day', async () => {
  const context = await createStoreWithTicks();
  const { bytes } = await saveBackupFile(context);
  await context.changeTimes(METFORMIN, { '08:00': '09:00' });
  await context.tickDose(METFORMIN, '09:00');

  await restoreBackupFile(context, bytes);

  setClock('2027-01-08T20:00');
  expect((await context.listRows())[0]).toMatchObject({
    doseTime: '08:00',
    latestTick: { doseTime: '09:00' },
  });
});
