import { screen } from '@testing-library/react-native';
import { buildNote, buildPerson } from '../../../dev/scenarios/records';
import { openTab, pressAndroidBack, pressButton } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';
import { MAX_BACKUP_BYTES } from '../../constants/backup';
import { createRange } from '../../utils/arrays';

const openSaveScreen = async options => {
  const context = await renderApp(options);
  await openTab('Settings');
  await pressButton(/^Save a backup/);
  return context;
};

const getSaveRow = detail =>
  screen.getByRole('button', { name: `Save a backup, ${detail}` });

test('says in Settings that no backup has been made', async () => {
  await renderApp();

  await openTab('Settings');

  expect(getSaveRow('None made yet')).toBeOnTheScreen();
});

test('says that the file holds personal details before it saves', async () => {
  const { device } = await openSaveScreen();

  expect(screen.getByText(/holds your personal details/)).toBeOnTheScreen();
  expect(device.savedDocuments).toEqual([]);
});

test('announces a saved backup to the screen reader', async () => {
  const { device } = await openSaveScreen({
    device: { isScreenReaderEnabled: true },
  });

  await pressButton('Choose where to save');

  expect(device.announcements.at(-1)).toMatch(/^Your backup is saved\./);
});

test('updates "Last made" after a save', async () => {
  await openSaveScreen();

  await pressButton('Choose where to save');
  await pressButton('Done');

  expect(getSaveRow('Last made today')).toBeOnTheScreen();
});

test('keeps "Last made" if the user cancels the picker', async () => {
  await openSaveScreen({
    settings: { lastBackupDate: '2027-01-02' },
    device: { saveDocumentStatus: 'canceled' },
  });

  await pressButton('Choose where to save');
  await pressButton('Back');

  expect(getSaveRow('Last made January 2')).toBeOnTheScreen();
});

test('stays on the busy state when Android back is pressed', async () => {
  await openSaveScreen({ device: { pendingCalls: ['fileSystem.writeFile'] } });
  await pressButton('Choose where to save');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Please wait' })).toBeBusy();
});

test('saves on "Try again" after a failure', async () => {
  const { device } = await openSaveScreen({
    device: { failingCalls: ['documentPicker.saveDocument'] },
  });
  await pressButton('Choose where to save');
  device.failingCalls = [];

  await pressButton('Try again');

  expect(device.savedDocuments).toHaveLength(1);
});

test('saves without photos when they exceed the limit', async () => {
  const { device } = await openSaveScreen({
    records: { people: [buildPerson({ photoUri: 'anna.jpg' })] },
    photos: { 'anna.jpg': 'A'.repeat(MAX_BACKUP_BYTES) },
  });
  await pressButton('Choose where to save');

  await pressButton('Save without photos');

  expect(screen.getByText(/saved, without photos/)).toBeOnTheScreen();
  expect(JSON.parse(device.savedDocuments[0].text).records).toMatchObject({
    people: [{ name: 'Anna Lee', photo: null }],
  });
});

test('refuses records whose UTF-8 bytes alone exceed the limit', async () => {
  const body = '阿'.repeat(5000);
  const notes = createRange(2000).map(() => buildNote({ body }));
  const { device } = await openSaveScreen({ records: { notes } });

  await pressButton('Choose where to save');

  expect(screen.getByText(/too much for one backup/)).toBeOnTheScreen();
  expect(device.savedDocuments).toEqual([]);
});
