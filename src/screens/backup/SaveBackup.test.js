import { screen } from '@testing-library/react-native';
import { buildPerson } from '../../../dev/scenarios/records';
import { pressAndroidBack, pressButton } from '../../../test/actions';
import { readArchiveJson } from '../../../test/backupFiles';
import { renderRoute } from '../../../test/renderScreen';
import { ROUTES } from '../../constants/routes';

const openSaveScreen = options => renderRoute(ROUTES.SAVE_BACKUP, options);

test('announces the saved backup after a failure and "Try again"', async () => {
  const { device } = await openSaveScreen({
    device: {
      isScreenReaderEnabled: true,
      failingCalls: ['documentPicker.saveDocument'],
    },
  });
  await pressButton('Choose where to save');
  device.failingCalls = [];

  await pressButton('Try again');

  expect(device.announcements.at(-1)).toMatch(/^Your backup is saved\./);
});

test('keeps showing its progress when Android back is pressed', async () => {
  await openSaveScreen({
    device: { pendingCalls: ['documentPicker.saveDocument'] },
  });
  await pressButton('Choose where to save');

  await pressAndroidBack();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 100,
  });
});

test('saves without photos when they exceed the limit', async () => {
  const { device } = await openSaveScreen({
    records: { people: [buildPerson({ photoUri: 'anna.jpg' })] },
  });
  device.files.set('/documents/photos/anna.jpg', { length: 2_000_000_000 });
  await pressButton('Choose where to save');

  await pressButton('Save without photos');

  expect(screen.getByText(/saved, without photos/)).toBeOnTheScreen();
  expect(
    readArchiveJson(device.savedDocuments[0].bytes, 'records/1.json').records,
  ).toMatchObject({
    people: [{ name: 'Anna Lee', photoUri: null }],
  });
});
