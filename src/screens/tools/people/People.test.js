import { fireEvent, screen } from '@testing-library/react-native';
import { buildPerson } from '../../../../dev/scenarios/records';
import {
  enterText,
  listControlNames,
  openTool,
  pressButton,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const HIDDEN = { includeHiddenElements: true };
const ROSA_WITH_PHOTO = {
  records: {
    people: [buildPerson({ name: 'Rosa Diaz', photoUri: 'old.jpg' })],
  },
  photos: { 'old.jpg': 'AAAA' },
};
const ROSA_WITHOUT_PHOTO = {
  records: { people: [buildPerson({ name: 'Rosa Diaz' })] },
};

const openEditor = async options => {
  const context = await renderApp(options);
  await openTool('People');
  await pressButton('Rosa Diaz');
  return context;
};

test('saves and sorts names in any script', async () => {
  const expectedNames = [
    'anna',
    'José',
    'Joy',
    'Nguyễn Thị Lan',
    "O'Brien",
    '🌷 Rosa',
    'محمد',
    '李明',
  ];
  await renderApp();
  await openTool('People');

  for (const name of [...expectedNames].reverse()) {
    await pressButton('Add');
    enterText('Name', name);
    await pressButton('Save');
  }
  await pressButton('Back');
  await openTool('People');

  expect(listControlNames('button')).toEqual(['Back', ...expectedNames, 'Add']);
});

test('shows no empty line while the list loads', async () => {
  const { device } = await renderApp(ROSA_WITHOUT_PHOTO);
  device.pendingCalls = ['database.read'];

  await openTool('People');

  expect(screen.queryByText(/^No people yet/)).not.toBeOnTheScreen();
});

test('loads the list on "Try again" after a failed read', async () => {
  const { device } = await renderApp(ROSA_WITHOUT_PHOTO);
  device.failingCalls = ['database.read'];
  await openTool('People');
  device.failingCalls = [];

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Rosa Diaz' })).toBeOnTheScreen();
});

describe('a photo', () => {
  test('still loads after the documents directory moves', async () => {
    const { device, relaunchApp } = await openEditor(ROSA_WITHOUT_PHOTO);
    await pressButton('Take photo');
    await pressButton('Save');
    const expectedSource = screen.getByLabelText('Photo of Rosa Diaz', HIDDEN)
      .props.source;

    device.documentsDirectory = '/moved';
    device.files = new Map(
      [...device.files].map(([path, bytes]) => [
        path.replace('/documents', '/moved'),
        bytes,
      ]),
    );
    await relaunchApp();
    await openTool('People');

    expect(screen.getByLabelText('Photo of Rosa Diaz', HIDDEN)).toHaveProp(
      'source',
      expectedSource,
    );
  });

  test('gives way to initials if its file is missing', async () => {
    await renderApp({ records: ROSA_WITH_PHOTO.records });
    await openTool('People');

    fireEvent(screen.getByLabelText('Photo of Rosa Diaz', HIDDEN), 'error');

    expect(screen.getByText('RD', HIDDEN)).toBeOnTheScreen();
  });

  test('replaces the previous file', async () => {
    const { services, readTables } = await openEditor(ROSA_WITH_PHOTO);

    await pressButton('Choose photo');
    await pressButton('Save');

    const [{ photoUri }] = (await readTables()).people;
    expect(photoUri).not.toBe('old.jpg');
    expect(await services.fileSystem.listPhotoNames()).toEqual([photoUri]);
  });

  test.each([
    ['removing it', ['Remove photo', 'Save'], []],
    ['deleting the person', ['Delete this person', 'Delete'], []],
    ['discarding a new one', ['Choose photo', 'Back', 'Leave'], ['old.jpg']],
  ])(
    'leaves no unused file after %s',
    async (_, buttonNames, expectedNames) => {
      const { services } = await openEditor(ROSA_WITH_PHOTO);

      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }

      expect(await services.fileSystem.listPhotoNames()).toEqual(expectedNames);
    },
  );
});

describe('the picker', () => {
  test('is silent on cancel', async () => {
    await openEditor({
      ...ROSA_WITHOUT_PHOTO,
      device: { imagePickerStatus: 'canceled' },
    });

    await pressButton('Take photo');

    expect(listControlNames('button', /^(OK|Remove photo)$/)).toEqual([]);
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
  ])('adds no photo and says why for %j', async (device, expectedMessage) => {
    await openEditor({ ...ROSA_WITHOUT_PHOTO, device });

    await pressButton('Take photo');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Photo of/, HIDDEN)).not.toBeOnTheScreen();
  });
});
