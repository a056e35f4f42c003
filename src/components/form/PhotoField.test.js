import { screen } from '@testing-library/react-native';
import { buildObjectPlace } from '../../../dev/scenarios/records';
import {
  advanceTime,
  listControlNames,
  pressButton,
} from '../../../test/actions';
import { renderRoute } from '../../../test/renderScreen';
import { ROUTES } from '../../constants/routes';

const GLASSES = buildObjectPlace({ photoUri: 'old.jpg' });

const openPhotoChoices = async () => {
  const context = await renderRoute(ROUTES.OBJECT_EDITOR, {
    params: { id: GLASSES.id },
    records: { objectPlaces: [GLASSES] },
    photos: { 'old.jpg': 'AAAA' },
  });
  await pressButton('Change photo');
  return context;
};

test('replaces the photo when Save is pressed during a slow import', async () => {
  const { device, services, readTables } = await openPhotoChoices();
  device.callDelayMs = 300;

  await pressButton('Choose photo');
  await pressButton('Save');
  await advanceTime(10_000);

  device.callDelayMs = 0;
  const [{ photoUri }] = (await readTables()).objectPlaces;
  expect(photoUri).not.toBe('old.jpg');
  expect(await services.fileSystem.listPhotoNames()).toEqual([photoUri]);
});

test('stays open when Save is pressed during a slow import that fails', async () => {
  const { device } = await openPhotoChoices();
  Object.assign(device, { callDelayMs: 300, imagePickerStatus: 'denied' });

  await pressButton('Choose photo');
  await pressButton('Save');
  await advanceTime(10_000);

  expect(screen.getByText(/^Photo access is off/)).toBeOnTheScreen();
});

test('deletes the file of a removed photo', async () => {
  const { services } = await openPhotoChoices();

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(await services.fileSystem.listPhotoNames()).toEqual([]);
});

test('keeps the photo without a message when the picker is canceled', async () => {
  const { device } = await openPhotoChoices();
  device.imagePickerStatus = 'canceled';

  await pressButton('Take photo');

  expect(listControlNames('button', /^(OK|Keep this photo)$/)).toEqual([
    'Keep this photo',
  ]);
});

test.each([
  [
    { imagePickerStatus: 'denied' },
    "Camera access is off in your phone's settings.",
  ],
  [
    { imagePickerStatus: 'unavailable' },
    "The camera isn't available on this device.",
  ],
  [
    { failingCalls: ['fileSystem.copyFile'] },
    "Couldn't add that photo. Please try again.",
  ],
])('keeps the photo and says why for %j', async (changes, expectedMessage) => {
  const { device } = await openPhotoChoices();
  Object.assign(device, changes);

  await pressButton('Take photo');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Keep this photo')).toBeOnTheScreen();
});
