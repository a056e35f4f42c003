import { screen } from '@testing-library/react-native';
import {
  buildMedication,
  buildPerson,
  buildRoutineItem,
} from '../../../dev/scenarios/records';
import { pressAndroidBack, pressButton } from '../../../test/actions';
import { listTemporaryPaths, recordCallNames } from '../../../test/backupData';
import { buildBackupFile } from '../../../test/backupFiles';
import { renderApp } from '../../../test/renderApp';
import {
  confirmReplacement,
  renderWithPickedFile,
} from '../../../test/restoreActions';

const BACKUP_FILE = buildBackupFile({
  settings: { simplified: true },
  records: {
    medications: [buildMedication({ name: 'Warfarin', dose: '5 mg' })],
    routineItems: [buildRoutineItem({ label: 'Feed the cat' })],
  },
});

const renderPreview = () =>
  renderWithPickedFile(BACKUP_FILE, {
    records: { people: [buildPerson()], medications: [buildMedication()] },
  });

test('shows the date, the medications and the records that would be lost', async () => {
  await renderPreview();

  const texts = screen
    .getAllByText(/^(Saved on|Will be|\w+, \d+\smg$|0 people|This phone has)/)
    .map(element => element.props.children.replace(/\s/g, ' '));
  expect(texts).toEqual([
    'Saved on January 2, 2027',
    'Will be removed',
    'Metformin, 500 mg',
    'Will be added',
    'Warfarin, 5 mg',
    '0 people',
    'This phone has 1 now',
  ]);
});

test('restores the same file after saving a backup first', async () => {
  const { device, readTables } = await renderPreview();
  await pressButton('Save a backup first');
  await pressButton('Back');
  await pressButton('Save a backup first');
  await pressButton('Choose where to save');
  await pressButton('Continue');

  await confirmReplacement();

  expect(device.savedDocuments).toHaveLength(1);
  expect((await readTables()).routineItems).toMatchObject([
    { label: 'Feed the cat' },
  ]);
});

test('opens Today on Android back after a restore from the welcome screen', async () => {
  await renderApp({
    settings: { onboarded: false },
    device: { pickedDocument: BACKUP_FILE },
  });
  await pressButton(/^Restore a backup/);
  await pressButton('Choose a file');
  await pressButton('Restore this backup');

  await pressAndroidBack();

  expect(
    screen.getByRole('checkbox', { name: /^Feed the cat/ }),
  ).toBeOnTheScreen();
});

test('says so when the backup saved first has no photos', async () => {
  const { device } = await renderWithPickedFile(BACKUP_FILE, {
    records: { people: [buildPerson({ photoUri: 'anna.jpg' })] },
  });
  device.files.set('/documents/photos/anna.jpg', { length: 2_000_000_000 });

  await pressButton('Save a backup first');
  await pressButton('Choose where to save');
  await pressButton('Save without photos');

  expect(
    screen.getByText(/Restoring will remove the photos/),
  ).toBeOnTheScreen();
});

test('deletes the unpacked files when the preview is left', async () => {
  const { device } = await renderPreview();

  await pressButton('Back');

  expect(listTemporaryPaths(device)).toEqual([]);
});

test('replaces the open backup with the problem of another file', async () => {
  const { device } = await renderPreview();
  device.pickedDocument = buildBackupFile({ records: { medications: [{}] } });

  await pressButton('Choose another file');

  expect(
    screen.getByText(/your medications couldn't be read/),
  ).toBeOnTheScreen();
  expect(listTemporaryPaths(device)).toEqual([]);
});

test('keeps restoring when Android back is pressed', async () => {
  const { device } = await renderPreview();
  device.pendingCalls = ['fileSystem.readTextFile'];
  await confirmReplacement();

  await pressAndroidBack();

  expect(
    screen.getByRole('progressbar', { name: 'Restoring your backup.' }),
  ).toBeOnTheScreen();
  expect(listTemporaryPaths(device)).toHaveLength(3);
});

test('does not replace the records again when it retries the settings', async () => {
  const { device } = await renderPreview();
  device.failingCalls = ['settingsStorage.write'];
  await confirmReplacement();
  device.failingCalls = [];
  const callNames = recordCallNames(device);

  await pressButton('Try again');

  expect(screen.getByText('Your backup is restored.')).toBeOnTheScreen();
  expect(callNames).not.toContain('database.write');
});

test('warns that a backup without photos removes the saved ones', async () => {
  await renderWithPickedFile(BACKUP_FILE, {
    records: { people: [buildPerson({ photoUri: 'anna.jpg' })] },
    photos: { 'anna.jpg': 'AAAA' },
  });

  expect(
    screen.getByText(
      'This backup has no photos. The 1 photo in Memory Porch will be removed.',
    ),
  ).toBeOnTheScreen();
});

test('gives no warning about photos for a backup that has some', async () => {
  const scenario = {
    records: { people: [buildPerson({ photoUri: 'anna.jpg' })] },
    photos: { 'anna.jpg': 'AAAA' },
  };

  await renderWithPickedFile(buildBackupFile(scenario), scenario);

  expect(screen.getByText('1 photo')).toBeOnTheScreen();
  expect(screen.queryByText(/has no photos/)).not.toBeOnTheScreen();
});
