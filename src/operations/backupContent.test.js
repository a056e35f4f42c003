import { zipSync } from 'fflate';
import { buildMedication, buildPerson } from '../../dev/scenarios/records';
import { openBackupFile, saveBackupFile } from '../../test/backupData';
import { buildBackupEntries, buildBackupFile } from '../../test/backupFiles';
import { createTestStore } from '../../test/createTestServices';

const SCENARIO = {
  records: {
    people: [buildPerson({ photoUri: 'anna.jpg' })],
    medications: [buildMedication()],
  },
  photos: { 'anna.jpg': 'AAAA' },
};

test('a backup without photos holds the records and no photo', async () => {
  const context = await createTestStore(SCENARIO);
  const { bytes } = await saveBackupFile(context, { includesPhotos: false });

  const { backup } = await openBackupFile(context, bytes);

  expect(backup.recordCounts).toEqual({ people: 1, medications: 1, photos: 0 });
});

test('only the medications of a backup are named as added medications', async () => {
  const { effects } = await openBackupFile(
    await createTestStore(),
    buildBackupFile(SCENARIO),
  );

  expect(effects.medicationChanges.added).toEqual(SCENARIO.records.medications);
});

test("a backup that macOS compressed again opens despite its photos' metadata", async () => {
  const bytes = zipSync({
    ...buildBackupEntries(SCENARIO),
    '__MACOSX/photos/._anna.jpg': new Uint8Array(4),
  });

  const { status } = await openBackupFile(await createTestStore(), bytes);

  expect(status).toBe('valid');
});
