import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../../dev/scenarios';
import { buildGameResult, buildPerson } from '../../../dev/scenarios/records';
import { pressAndroidBack, pressButton } from '../../../test/actions';
import { buildBackupText, recordCallNames } from '../../../test/backupData';
import {
  confirmReplacement,
  renderWithPickedFile,
} from '../../../test/restoreActions';

const BACKUP_TEXT = buildBackupText(SCENARIOS.sample());

const renderPreview = () =>
  renderWithPickedFile(BACKUP_TEXT, SCENARIOS.sample());

const failThirdCall = (device, failingName) => {
  let callCount = 0;
  device.onCall = callName => {
    if (callName === failingName) {
      callCount++;
      device.failingCalls = callCount === 3 ? [failingName] : [];
    }
  };
};

test('names the stored records that will be lost', async () => {
  await renderWithPickedFile(BACKUP_TEXT, {
    records: { people: [buildPerson()], gameResults: [buildGameResult()] },
  });

  await pressButton('Restore this backup');

  expect(
    screen.getByText(
      'You will lose what is here now:\n1 person\n1 game result',
    ),
  ).toBeOnTheScreen();
});

test('keeps the stored records if the user declines the second question', async () => {
  const { readTables } = await renderPreview();
  const expectedTables = await readTables();

  await pressButton('Restore this backup');
  await pressButton('Continue');
  await pressButton('Keep my data');

  expect(await readTables()).toEqual(expectedTables);
});

test('cannot be left while it restores', async () => {
  const { device } = await renderPreview();
  device.pendingCalls = ['fileSystem.writeFile'];
  await confirmReplacement();

  await pressAndroidBack();

  expect(screen.getByText('Restoring your backup.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test.each(['database.write', 'fileSystem.writeFile'])(
  'keeps the data and photos, and says so, if the third %s fails',
  async callName => {
    const { device, readTables } = await renderPreview();
    const expectedTables = await readTables();
    const expectedFiles = new Map(device.files);
    failThirdCall(device, callName);

    await confirmReplacement();

    expect(screen.getByText(/Nothing has been changed/)).toBeOnTheScreen();
    expect(await readTables()).toEqual(expectedTables);
    expect(device.files).toEqual(expectedFiles);
  },
);

test.each(['database.write', 'settingsStorage.write'])(
  'restores on "Try again" after %s failed',
  async callName => {
    const { device } = await renderPreview();
    device.failingCalls = [callName];
    await confirmReplacement();
    device.failingCalls = [];

    await pressButton('Try again');

    expect(screen.getByText('Your backup is restored.')).toBeOnTheScreen();
  },
);

test('says that the records are restored if only the settings fail', async () => {
  const { device } = await renderPreview();
  device.failingCalls = ['settingsStorage.write'];

  await confirmReplacement();

  expect(screen.getByText(/restored except your settings/)).toBeOnTheScreen();
});

test('does not replace the records again when it retries the settings', async () => {
  const { device } = await renderPreview();
  device.failingCalls = ['settingsStorage.write'];
  await confirmReplacement();
  const callNames = recordCallNames(device);

  await pressButton('Try again');

  expect(callNames).toEqual(['settingsStorage.write']);
});
