import { SCENARIOS } from '../../dev/scenarios';
import { buildMedication, buildPerson } from '../../dev/scenarios/records';
import {
  buildBackupText,
  readTablesWithPhotos,
  restoreBackupText,
} from '../../test/backupData';
import { createTestStore } from '../../test/createTestServices';
import { readSettings } from './settings';

const NEW_PHOTO = 'bmV3';
const BACKUP_TEXT = buildBackupText({
  records: { people: [buildPerson({ name: 'Maria', photoUri: 'rosa.jpg' })] },
  photos: { 'rosa.jpg': NEW_PHOTO },
});
const RESTORED_PEOPLE = [{ name: 'Maria', photo: NEW_PHOTO }];

const createSampleStore = device =>
  createTestStore({ ...SCENARIOS.sample(), device });

test('keeps only the restored photo, under a generated name', async () => {
  const context = await createSampleStore();

  await restoreBackupText(context, BACKUP_TEXT);

  expect(await context.services.fileSystem.listPhotoNames()).toEqual([
    expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/),
  ]);
});

test('restores a medication that has no notes key with empty notes', async () => {
  const context = await createTestStore();
  const medication = buildMedication({ notes: undefined });

  await restoreBackupText(
    context,
    buildBackupText({ records: { medications: [medication] } }),
  );

  const { medications } = await context.readTables();
  expect(medications).toEqual([{ ...medication, notes: '' }]);
});

test('stores the date of the file as the last backup date', async () => {
  const context = await createTestStore();

  await restoreBackupText(context, BACKUP_TEXT);

  expect(readSettings(context.services).lastBackupDate).toBe('2027-01-02');
});

test.each(['fileSystem.writeFile', 'database.write'])(
  'rejects and changes nothing if %s fails',
  async callName => {
    const context = await createSampleStore({ failingCalls: [callName] });
    const readStoredData = async () => ({
      tables: await context.readTables(),
      files: [...context.device.files],
      settingsText: context.device.settingsText,
    });
    const expectedData = await readStoredData();

    await expect(restoreBackupText(context, BACKUP_TEXT)).rejects.toThrow(
      callName,
    );

    expect(await readStoredData()).toEqual(expectedData);
  },
);

test.each([
  ['settingsStorage.write', 'settingsFailed'],
  ['notifications.cancelReminder', 'restored'],
  ['fileSystem.listPhotoNames', 'restored'],
  ['fileSystem.deleteFile', 'restored'],
])(
  'keeps the new records if %s fails after the commit, and resolves %s',
  async (callName, expectedStatus) => {
    const context = await createSampleStore({ failingCalls: [callName] });

    const status = await restoreBackupText(context, BACKUP_TEXT);

    const { people } = await readTablesWithPhotos(context);
    expect(status).toBe(expectedStatus);
    expect(people).toMatchObject(RESTORED_PEOPLE);
  },
);
