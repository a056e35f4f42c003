import { screen } from '@testing-library/react-native';
import { buildRoutineItem } from '../../../dev/scenarios/records';
import { pressAndroidBack, pressButton } from '../../../test/actions';
import { buildBackupText } from '../../../test/backupData';
import { renderApp } from '../../../test/renderApp';
import { renderWithPickedFile } from '../../../test/restoreActions';

const REMINDER_NOTE = /The daily reminder is off/;

const buildRoutineBackup = settings =>
  buildBackupText({
    settings,
    records: { routineItems: [buildRoutineItem({ label: 'Feed the cat' })] },
  });

/** Only Today shows the routine as checkboxes. */
const getRestoredCheckbox = () =>
  screen.getByRole('checkbox', { name: /^Feed the cat/ });

const restoreFromLink = async (device, text) => {
  device.pickedDocumentText = text;
  await pressButton(/^Restore a backup/);
  await pressButton('Choose a file');
  await pressButton('Restore this backup');
};

describe.each([
  ['"Go to Today"', () => pressButton('Go to Today')],
  ['Android back', pressAndroidBack],
])('%s', (_, leaveScreen) => {
  test('opens Today after a restore from Settings', async () => {
    await renderWithPickedFile(buildRoutineBackup());
    await pressButton('Restore this backup');

    await leaveScreen();

    expect(getRestoredCheckbox()).toBeOnTheScreen();
  });

  test('opens Today after a restore from the welcome card', async () => {
    const { device } = await renderApp({ settings: { onboarded: false } });
    await restoreFromLink(device, buildRoutineBackup());

    await leaveScreen();

    expect(getRestoredCheckbox()).toBeOnTheScreen();
  });
});

test('opens Today when the backup turns the simplified layout on', async () => {
  await renderWithPickedFile(buildRoutineBackup({ simplified: true }));
  await pressButton('Restore this backup');

  await pressButton('Go to Today');

  expect(getRestoredCheckbox()).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(3);
});

test('opens Today when the backup turns the simplified layout off', async () => {
  const { device } = await renderApp({ settings: { simplified: true } });
  await pressButton('Settings');
  await restoreFromLink(device, buildRoutineBackup());

  await pressButton('Go to Today');

  expect(getRestoredCheckbox()).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('skips the welcome card at the next launch', async () => {
  const { device, relaunchApp } = await renderApp({
    settings: { onboarded: false },
  });
  await restoreFromLink(device, buildRoutineBackup());

  await relaunchApp();

  expect(getRestoredCheckbox()).toBeOnTheScreen();
});

test('says that the reminder is off if the backup had it on', async () => {
  await renderWithPickedFile(buildRoutineBackup({ reminderEnabled: true }));

  await pressButton('Restore this backup');

  expect(screen.getByText(REMINDER_NOTE)).toBeOnTheScreen();
});

test('cancels the reminder of this phone and says so', async () => {
  const { device } = await renderWithPickedFile(buildRoutineBackup(), {
    settings: { reminderEnabled: true },
    device: { hasNotificationPermission: true },
  });

  await pressButton('Restore this backup');

  expect(device.reminder).toBeNull();
  expect(screen.getByText(REMINDER_NOTE)).toBeOnTheScreen();
});

test('does not mention a reminder that was never on', async () => {
  await renderWithPickedFile(buildRoutineBackup());

  await pressButton('Restore this backup');

  expect(screen.getByText('Your backup is restored.')).toBeOnTheScreen();
  expect(screen.queryByText(REMINDER_NOTE)).toBeNull();
});
