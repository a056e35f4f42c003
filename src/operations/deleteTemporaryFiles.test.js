import { listTemporaryPaths } from '../../test/backupData';
import { createTestStore } from '../../test/createTestServices';
import { createTemporaryDirectory } from './backupFiles/temporaryFiles';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';

const createStoreWithFiles = paths =>
  createTestStore({
    device: { files: new Map(paths.map(path => [path, [1]])) },
  });

const writeBackupPage = async services => {
  const path = `${await createTemporaryDirectory(services)}/1.json`;
  await services.fileSystem.writeFile(path, '{}', 'utf8');
  return path;
};

test('deletes exports, backups and the copies of both pickers', async () => {
  const { store, device, services } = await createStoreWithFiles([
    '/temporary/summary4821907365.pdf',
    '/temporary/Memory Porch backup 2027-01-02.json',
    '/temporary/rn_image_picker_lib_temp_3b241101-e2bb-4255-8caf-4136c566a962.heic',
    '/temporary/3B241101-E2BB-4255-8CAF-4136C566A962.jpg',
    '/temporary/com.memoryporch.app-Inbox/backup.zip',
  ]);
  await writeBackupPage(services);

  await store.dispatch(deleteTemporaryFiles());

  expect(listTemporaryPaths(device)).toEqual([]);
});

test('keeps the files of the system and of other libraries', async () => {
  const paths = [
    '/temporary/WebView/cookies.json',
    '/temporary/com.memoryporch.app/Cache.db',
    '/temporary/notifee_core_database.lck',
  ];
  const { store, device } = await createStoreWithFiles(paths);

  await store.dispatch(deleteTemporaryFiles());

  expect(listTemporaryPaths(device)).toEqual(paths);
});

test('keeps the files of an operation that starts during a slow listing', async () => {
  const { store, device, services } = await createStoreWithFiles([
    '/temporary/summary.pdf',
  ]);
  device.callDelayMs = 5000;
  const cleanup = store.dispatch(deleteTemporaryFiles());
  device.callDelayMs = 0;
  await jest.advanceTimersByTimeAsync(2000);
  const path = await writeBackupPage(services);

  await jest.advanceTimersByTimeAsync(3000);
  await cleanup;

  expect(listTemporaryPaths(device)).toEqual([path]);
});

test('deletes a file from before the clock was set back', async () => {
  const { store, device, services } = await createStoreWithFiles([]);
  await writeBackupPage(services);
  jest.setSystemTime(new Date('2026-01-01'));

  await store.dispatch(deleteTemporaryFiles());

  expect(listTemporaryPaths(device)).toEqual([]);
});
