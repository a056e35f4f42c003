// The fixtures hold one data set as format version 1 stored it. Users still have
// such data, so never edit them: add a directory for a new version.
import fs from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { readSettings } from '../src/operations/settings';
import { startApp } from '../src/operations/startApp';
import { readTablesWithPhotos, restoreBackupText } from './backupData';
import { createTestStore } from './createTestServices';
import { renderApp } from './renderApp';

const readFixture = fileName =>
  fs.readFileSync(path.join(__dirname, 'fixtures/v1', fileName), 'utf8');

const SETTINGS_TEXT = readFixture('settings.json');
const BACKUP_TEXT = readFixture('backup.json');
const EXPECTED_RECORDS = JSON.parse(BACKUP_TEXT).records;
const EXPECTED_SETTINGS = {
  defaultLengthMin: 5,
  reminderEnabled: true,
  reminderTime: '09:30',
  reminderPermissionDenied: false,
  textScale: 1.3,
  highContrast: true,
  gentlePace: true,
  simplified: true,
  voiceGuidance: true,
  onboarded: true,
  lastBackupDate: '2027-01-08',
};
const PHOTO_NAME = '7c9e6679-7425-40de-844b-e07fc1f90ae7.jpg';

/** Resolves the `createTestServices` options of a device that version 1 wrote. */
const loadVersion1Device = async () => {
  const { Database } = await initSqlJs();
  const connection = new Database();
  connection.exec(readFixture('database.sql'));
  return {
    photos: { [PHOTO_NAME]: EXPECTED_RECORDS.people[0].photo },
    device: {
      databaseBytes: connection.export(),
      settingsText: SETTINGS_TEXT,
    },
  };
};

test('opens every record of a version 1 database', async () => {
  const context = await createTestStore(await loadVersion1Device());

  const status = await context.store.dispatch(startApp());

  expect(status).toBe('ready');
  expect(await readTablesWithPhotos(context)).toMatchObject(EXPECTED_RECORDS);
});

test('reads every value of version 1 settings', async () => {
  const { services } = await createTestStore(await loadVersion1Device());

  expect(readSettings(services)).toMatchObject(EXPECTED_SETTINGS);
});

test('shows Today from the data of a version 1 device', async () => {
  await renderApp(await loadVersion1Device());

  expect(screen.getByText('2 days in a row')).toBeOnTheScreen();
  expect(
    screen.getByRole('checkbox', { name: /^8:00\sAM, Metformin/ }),
  ).toBeChecked();
});

test('restores every record and photo of a version 1 backup', async () => {
  const context = await createTestStore();

  await restoreBackupText(context, BACKUP_TEXT);

  expect(await readTablesWithPhotos(context)).toMatchObject(EXPECTED_RECORDS);
});

test('restores the settings of a version 1 backup', async () => {
  const context = await createTestStore();

  await restoreBackupText(context, BACKUP_TEXT);

  expect(readSettings(context.services)).toMatchObject({
    ...EXPECTED_SETTINGS,
    reminderEnabled: false,
  });
});
