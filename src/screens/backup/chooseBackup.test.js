import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../../dev/scenarios';
import { buildMedication } from '../../../dev/scenarios/records';
import { pressButton } from '../../../test/actions';
import { buildBackupText, fillTables } from '../../../test/backupData';
import { renderWithPickedFile } from '../../../test/restoreActions';
import { BACKUP_FORMAT, MAX_BACKUP_BYTES } from '../../constants/backup';

const BACKUP_TEXT = buildBackupText(SCENARIOS.sample());

test('shows the date and contents of the file', async () => {
  await renderWithPickedFile(BACKUP_TEXT);

  expect(
    screen.getByRole('heading', { name: 'Saved on January 2, 2027' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('6 people')).toBeOnTheScreen();
  expect(screen.getByText('2 medications')).toBeOnTheScreen();
});

test('says that a backup without records holds only settings', async () => {
  await renderWithPickedFile(buildBackupText());

  expect(screen.getByText(/holds only settings/)).toBeOnTheScreen();
});

test('stays on the introduction if the user cancels the picker', async () => {
  await renderWithPickedFile(null);

  expect(screen.getByText('Choose your backup file.')).toBeOnTheScreen();
});

test('lets the user choose another file from the preview', async () => {
  const { device } = await renderWithPickedFile(buildBackupText());
  device.pickedDocumentText = BACKUP_TEXT;

  await pressButton('Choose another file');

  expect(screen.getByText('6 people')).toBeOnTheScreen();
});

test.each([
  ['wrong', 'Shopping list', /isn't a Memory Porch backup/],
  ['truncated', BACKUP_TEXT.slice(0, -1), /Part of this file is missing/],
  [
    'newer',
    JSON.stringify({ format: BACKUP_FORMAT, formatVersion: 999 }),
    /Please update the app/,
  ],
  [
    'damaged',
    buildBackupText({
      records: { medications: [buildMedication({ name: '' })] },
    }),
    /The medications in it couldn't be read/,
  ],
  ['too large', BACKUP_TEXT.padEnd(MAX_BACKUP_BYTES + 1), /never over 30 MB/],
])('refuses a %s file and names the cause', async (_, text, expectedCause) => {
  const scenario = SCENARIOS.single();

  const { readTables } = await renderWithPickedFile(text, scenario);

  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  expect(await readTables()).toEqual(fillTables(scenario.records));
});

test.each([
  ['documentPicker.pickDocument', /Couldn't show your files/],
  ['documentPicker.copyDocument', /Couldn't open the file/],
])('shows a plain message if %s fails', async (callName, expectedMessage) => {
  await renderWithPickedFile(BACKUP_TEXT, {
    device: { failingCalls: [callName] },
  });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('shows a busy state while it checks the file', async () => {
  await renderWithPickedFile(BACKUP_TEXT, {
    device: { pendingCalls: ['fileSystem.readFile'] },
  });

  expect(screen.getByRole('button', { name: 'Please wait' })).toBeBusy();
});
