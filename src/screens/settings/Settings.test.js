import { screen } from '@testing-library/react-native';
import { createSampleScenario } from '../../../dev/scenarios/areas';
import {
  listControlNames,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const openSettings = async options => {
  const context = await renderApp(options);
  await openTab('Settings');
  return context;
};

describe('text size', () => {
  test.each([
    ['Large', 1, 26],
    ['Extra large', 1, 32],
    ['Standard', 1.5, 30],
    ['Standard', 0.8, 20],
    ['Extra large', 3, 40],
  ])(
    '%s with a system scale of %d gives body text of %i',
    async (choice, fontScale, fontSize) => {
      await openSettings({ device: { fontScale } });

      await pressControl('radio', choice);

      expect(screen.getByText('High contrast')).toHaveStyle({ fontSize });
    },
  );

  test('persists across a launch', async () => {
    const { relaunchApp } = await openSettings();
    await pressControl('radio', 'Extra large');

    await relaunchApp();

    expect(screen.getByText('Friday, January 8')).toHaveStyle({ fontSize: 32 });
  });
});

test('high contrast recolors the other screens at once', async () => {
  await openSettings();

  await pressControl('switch', 'High contrast');
  await openTab('Today');

  expect(screen.getByText('Friday, January 8')).toHaveStyle({
    color: '#000000',
  });
  expect(screen.getByRole('button', { name: /^Session length/ })).toHaveStyle({
    backgroundColor: '#0B3D1B',
  });
});

test('the default length applies to Today at once', async () => {
  await openSettings();

  await pressControl('radio', '10 minutes');
  await openTab('Today');

  expect(screen.getByText('4 short games')).toBeOnTheScreen();
});

test('voice guidance says that it needs the screen reader', async () => {
  await openSettings();

  await pressControl('switch', /^Voice guidance/);

  expect(screen.getByText(/^Voice guidance is silent until/)).toBeOnTheScreen();
});

test('a failed write leaves the setting as it was and says so', async () => {
  await openSettings({ device: { failingCalls: ['settingsStorage.write'] } });

  await pressControl('switch', 'High contrast');

  expect(
    screen.getByRole('switch', { name: 'High contrast' }),
  ).not.toBeChecked();
  expect(
    screen.getByText("Couldn't save that. Please try again."),
  ).toBeOnTheScreen();
});

describe('the simplified layout', () => {
  const enableSimplifiedLayout = async () => {
    await openSettings();
    await pressControl('switch', /^Simplified layout/);
  };

  test('keeps its switch on screen when it is turned on', async () => {
    await enableSimplifiedLayout();

    expect(
      screen.getByRole('switch', { name: /^Simplified layout/ }),
    ).toBeChecked();
  });

  test('hides the length control on Today', async () => {
    await enableSimplifiedLayout();

    await openTab('Today');

    expect(listControlNames('button', /session/i)).toEqual([
      'Start daily session',
    ]);
  });

  test('can be turned off through Today', async () => {
    await renderApp({ settings: { simplified: true } });

    await pressButton('Settings');
    await pressControl('switch', /^Simplified layout/);

    expect(listControlNames('tab')).toEqual([
      'Today',
      'Games',
      'Memory Tools',
      'Progress',
      'Settings',
    ]);
  });

  test.each([
    ['Notes', ['Memory Tools', /^Notes/]],
    ['Progress', ['Settings', 'Progress']],
  ])('still reaches %s', async (title, buttonNames) => {
    await renderApp({ settings: { simplified: true } });

    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('"Delete all data"', () => {
  const confirmOnce = async () => {
    const context = await openSettings({
      ...createSampleScenario(),
      settings: { reminderEnabled: true },
      device: { hasNotificationPermission: true },
    });
    await pressButton('Delete all data');
    await pressButton('Continue');
    return context;
  };

  test('deletes nothing without the second confirmation', async () => {
    const { readTables } = await confirmOnce();

    await pressButton('Keep my data');

    expect((await readTables()).people).toHaveLength(6);
  });

  test('puts the second confirmation above the safe choice', async () => {
    await confirmOnce();

    expect(listControlNames('button').slice(-2)).toEqual([
      'Delete everything',
      'Keep my data',
    ]);
  });

  test('removes records, files, settings and the reminder', async () => {
    const { device, readTables } = await confirmOnce();
    device.files.set('/temporary/summary.pdf', [1]);

    await pressButton('Delete everything');

    expect(Object.values(await readTables()).flat()).toEqual([]);
    expect(device).toMatchObject({
      files: new Map(),
      settingsText: undefined,
      reminder: null,
    });
  });

  test('returns to the welcome card', async () => {
    await confirmOnce();

    await pressButton('Delete everything');

    expect(
      screen.getByRole('heading', { name: 'Welcome to Memory Porch' }),
    ).toBeOnTheScreen();
  });

  test('says so if a photo cannot be deleted', async () => {
    const { device } = await confirmOnce();
    device.failingCalls = ['fileSystem.deleteFile'];

    await pressButton('Delete everything');

    expect(
      screen.getByText("Couldn't finish deleting. Please try again."),
    ).toBeOnTheScreen();
  });
});
