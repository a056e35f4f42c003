import { buildPerson } from '../../dev/scenarios/records';
import { openBackupText, recordCallNames } from '../../test/backupData';
import { createTestStore } from '../../test/createTestServices';
import { MAX_BACKUP_BYTES } from '../constants/backup';
import { saveBackup } from './saveBackup';
import { readSettings } from './settings';

const WITH_PHOTOS = { includesPhotos: true };

const createPhotoStore = (photo = 'AAAA') =>
  createTestStore({
    records: { people: [buildPerson({ photoUri: 'anna.jpg' })] },
    photos: { 'anna.jpg': photo },
  });

const getSavedPeople = device =>
  JSON.parse(device.savedDocuments[0].text).records.people;

test('names the file after the local date', async () => {
  const { store, device } = await createPhotoStore();
  jest.setSystemTime(new Date('2027-01-08T23:30:00-05:00'));

  await store.dispatch(saveBackup(WITH_PHOTOS));

  expect(device.savedDocuments[0].fileName).toBe(
    'Memory Porch backup 2027-01-08.json',
  );
});

test('leaves no temporary file', async () => {
  const { store, device } = await createTestStore();

  await store.dispatch(saveBackup(WITH_PHOTOS));

  expect([...device.files.keys()]).toEqual([]);
});

test('saves a person whose photo file is missing without the photo', async () => {
  const { store, device } = await createPhotoStore();
  device.files.clear();

  await store.dispatch(saveBackup(WITH_PHOTOS));

  expect(getSavedPeople(device)).toMatchObject([
    { name: 'Anna Lee', photo: null },
  ]);
});

test.each([
  'database.read',
  'fileSystem.listPhotoNames',
  'fileSystem.getFileSize',
  'fileSystem.readFile',
  'fileSystem.writeFile',
  'documentPicker.saveDocument',
])('rejects and records no backup date if %s fails', async callName => {
  const { store, device, services } = await createPhotoStore();
  device.failingCalls = [callName];

  await expect(store.dispatch(saveBackup(WITH_PHOTOS))).rejects.toThrow(
    callName,
  );

  expect(readSettings(services).lastBackupDate).toBeNull();
});

test.each(['fileSystem.deleteFile', 'settingsStorage.write'])(
  'reports a saved file as saved if %s fails afterward',
  async callName => {
    const { store, device } = await createPhotoStore();
    device.failingCalls = [callName];

    expect(await store.dispatch(saveBackup(WITH_PHOTOS))).toBe('saved');
  },
);

test('refuses photos over the limit before it reads them', async () => {
  const { store, device } = await createPhotoStore(
    'A'.repeat(MAX_BACKUP_BYTES - 100),
  );
  const callNames = recordCallNames(device);

  const status = await store.dispatch(saveBackup(WITH_PHOTOS));

  expect(status).toBe('photosTooLarge');
  expect(callNames).not.toContain('fileSystem.readFile');
});

test('saves a file just under the limit that opens again', async () => {
  const context = await createPhotoStore('A'.repeat(MAX_BACKUP_BYTES - 1000));

  await context.store.dispatch(saveBackup(WITH_PHOTOS));

  const [{ text }] = context.device.savedDocuments;
  expect((await openBackupText(context, text)).status).toBe('valid');
});
