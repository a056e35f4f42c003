import {
  buildGameResult,
  buildMedication,
  buildNote,
  buildPerson,
  buildSession,
} from '../../dev/scenarios/records';
import {
  openBackupFile,
  readTablesWithPhotos,
  restoreBackupFile,
  saveBackupFile,
} from '../../test/backupData';
import { buildBackupFile } from '../../test/backupFiles';
import { createTestStore } from '../../test/createTestServices';
import { deleteRecord } from './records';
import { readSettings } from './settings';

const BACKUP_FILE = buildBackupFile({
  settings: { reminderEnabled: true, reminderPermissionDenied: true },
  records: { people: [buildPerson({ name: 'Maria', photoUri: 'anna.jpg' })] },
  photos: { 'anna.jpg': 'bmV3' },
});
const MEDICATION = buildMedication({ photoUri: 'pill.jpg' });
const SESSION = buildSession();
const SCENARIO = {
  settings: { textScale: 1.3, highContrast: true, gentlePace: true },
  records: {
    people: [buildPerson({ photoUri: 'anna.jpg' }), buildPerson()],
    medications: [MEDICATION],
    notes: [buildNote()],
    sessions: [SESSION],
    gameResults: [buildGameResult({ sessionId: SESSION.id })],
  },
  photos: { 'anna.jpg': 'AAAA', 'pill.jpg': 'BBBB' },
};

let context;

beforeEach(async () => {
  context = await createTestStore(SCENARIO);
});

test('replaces the records, also in a table that the backup leaves empty', async () => {
  await restoreBackupFile(context, BACKUP_FILE);

  expect(await readTablesWithPhotos(context)).toMatchObject({
    people: [{ name: 'Maria', photo: 'bmV3' }],
    notes: [],
  });
});

test('keeps only the restored photo, under a generated name', async () => {
  await restoreBackupFile(context, BACKUP_FILE);

  expect(await context.services.fileSystem.listPhotoNames()).toEqual([
    expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/),
  ]);
});

test('keeps the larger text and the high contrast of the phone', async () => {
  await restoreBackupFile(context, BACKUP_FILE);

  expect(readSettings(context.services)).toMatchObject({
    textScale: 1.3,
    highContrast: true,
    gentlePace: false,
  });
});

test('stores the date of the backup and the time of the restore', async () => {
  await restoreBackupFile(context, BACKUP_FILE);

  expect(readSettings(context.services)).toMatchObject({
    lastBackupDate: '2027-01-02',
    restoredAt: '2027-01-08T14:41:00.000Z',
  });
});

test('turns the reminder off', async () => {
  context.device.reminder = { title: 'Memory Porch' };

  await restoreBackupFile(context, BACKUP_FILE);

  expect(readSettings(context.services)).toMatchObject({
    reminderEnabled: false,
    reminderPermissionDenied: false,
  });
  expect(context.device.reminder).toBeNull();
});

test('clears the draft', async () => {
  context.services.draftStorage.write('{"table":"notes","values":{}}');

  await restoreBackupFile(context, BACKUP_FILE);

  expect(context.services.draftStorage.read()).toBeUndefined();
});

test('deletes the new photos and keeps the old ones if the write fails', async () => {
  context.device.failingCalls = ['database.write'];

  await expect(restoreBackupFile(context, BACKUP_FILE)).rejects.toThrow(
    'database.write',
  );

  expect(await context.services.fileSystem.listPhotoNames()).toEqual([
    'anna.jpg',
    'pill.jpg',
  ]);
});

test.each([
  ['draftStorage.clear', 'settingsFailed'],
  ['settingsStorage.write', 'settingsFailed'],
  ['notifications.cancelReminder', 'restored'],
  ['fileSystem.deleteFile', 'restored'],
])(
  'if %s fails after the commit, resolves %s',
  async (callName, expectedStatus) => {
    context.device.failingCalls = [callName];

    expect(await restoreBackupFile(context, BACKUP_FILE)).toBe(expectedStatus);
  },
);

test('refuses another write while it runs', async () => {
  context.device.pendingCalls = ['fileSystem.copyFile'];
  restoreBackupFile(context, BACKUP_FILE);
  await jest.advanceTimersByTimeAsync(0);

  const write = context.store.dispatch(
    deleteRecord('medications', MEDICATION.id),
  );

  await expect(write).rejects.toThrow('restoreBackup');
});

test.each([
  ['saving', options => saveBackupFile(context, options)],
  ['opening', options => openBackupFile(context, BACKUP_FILE, options)],
  ['restoring', options => restoreBackupFile(context, BACKUP_FILE, options)],
])('reports progress that rises to 1 while %s', async (_, runOperation) => {
  const fractions = [];

  await runOperation({ onProgress: fraction => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort());
  expect(fractions[0]).toBeLessThan(0.5);
  expect(fractions.at(-1)).toBeCloseTo(1);
});
