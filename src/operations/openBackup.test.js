import {
  buildBackupText,
  openBackupText,
  recordCallNames,
} from '../../test/backupData';
import { createTestStore } from '../../test/createTestServices';
import { MAX_BACKUP_BYTES } from '../constants/backup';
import { openBackup } from './openBackup';

const PICKED_URI = 'content://picked';

test('accepts a file of exactly the size limit', async () => {
  const text = buildBackupText().padEnd(MAX_BACKUP_BYTES);

  const { status } = await openBackupText(await createTestStore(), text);

  expect(status).toBe('valid');
});

test('refuses a file over the limit before it copies it', async () => {
  const { store, device } = await createTestStore();
  const callNames = recordCallNames(device);

  const result = await store.dispatch(
    openBackup({ uri: PICKED_URI, size: MAX_BACKUP_BYTES + 1 }),
  );

  expect(result).toEqual({ status: 'tooLarge' });
  expect(callNames).toEqual([]);
});

test('refuses a large file of unreported size before it reads it', async () => {
  const { store, device } = await createTestStore({
    device: { pickedDocumentText: ' '.repeat(MAX_BACKUP_BYTES + 1) },
  });
  const callNames = recordCallNames(device);

  const result = await store.dispatch(
    openBackup({ uri: PICKED_URI, size: null }),
  );

  expect(result).toEqual({ status: 'tooLarge' });
  expect(callNames).not.toContain('fileSystem.readFile');
});

test('deletes its copy of the file', async () => {
  const context = await createTestStore();

  await openBackupText(context, buildBackupText());

  expect([...context.device.files.keys()]).toEqual([]);
});

test('opens a backup whose copy cannot be deleted', async () => {
  const context = await createTestStore({
    device: { failingCalls: ['fileSystem.deleteFile'] },
  });

  const { status } = await openBackupText(context, buildBackupText());

  expect(status).toBe('valid');
});
