// The fixtures hold one data set in schema 2 and backup format 2, with a value
// other than the default in every field. Never edit them after a release.
import { unzipSync } from 'fflate';
import { readSettings } from '../src/operations/settings';
import { readTablesWithPhotos, restoreBackupFile } from './backupData';
import { readArchiveJson, readFixture } from './backupFiles';
import { createTestStore } from './createTestServices';
import { startFixtureDevice } from './fixtureDevices';

const BACKUP_FILE = readFixture('v2/backup.zip');
const ENTRIES = unzipSync(BACKUP_FILE);
const SETTINGS = JSON.parse(readFixture('v2/settings.json'));

const listEntryPaths = prefix =>
  Object.keys(ENTRIES).filter(path => path.startsWith(prefix));

const photos = Object.fromEntries(
  listEntryPaths('photos/').map(path => [
    path.split('/')[1],
    Buffer.from(ENTRIES[path]).toString('base64'),
  ]),
);

const embedPhoto = ({ photoUri, ...record }) =>
  photoUri ? { ...record, photo: photos[photoUri] } : record;

const EXPECTED_RECORDS = Object.fromEntries(
  listEntryPaths('records/')
    .flatMap(path => Object.entries(readArchiveJson(BACKUP_FILE, path).records))
    .map(([table, records]) => [table, records.map(embedPhoto)]),
);

const restoreOnNewDevice = async () => {
  const context = await createTestStore();
  await restoreBackupFile(context, BACKUP_FILE);
  return context;
};

describe.each([
  ['database', () => startFixtureDevice('v2', { photos }), {}],
  [
    'backup',
    restoreOnNewDevice,
    { reminderEnabled: false, restoredAt: '2027-01-08T14:41:00.000Z' },
  ],
])('a version 2 %s', (_, loadDevice, changedSettings) => {
  test('keeps every record and photo', async () => {
    const tables = await readTablesWithPhotos(await loadDevice());

    expect(Object.keys(EXPECTED_RECORDS)).toHaveLength(13);
    expect(tables).toMatchObject(EXPECTED_RECORDS);
  });

  test('keeps its settings', async () => {
    const { services } = await loadDevice();

    expect(readSettings(services)).toMatchObject({
      ...SETTINGS,
      ...changedSettings,
    });
  });
});
