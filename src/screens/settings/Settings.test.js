import { fireEvent, screen } from '@testing-library/react-native';
import { buildPerson } from '../../../dev/scenarios/records';
import {
  listControlNames,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';
import { renderRoute, renderScreen } from '../../../test/renderScreen';
import AppText from '../../components/AppText';
import { ROUTES } from '../../constants/routes';
import DeleteAllDataButton from './components/DeleteAllDataButton';

const openSettings = options => renderRoute(ROUTES.SETTINGS, options);

test('a chosen text size applies at once', async () => {
  await openSettings();

  await pressControl('radio', 'Large');

  expect(screen.getByText('High contrast')).toHaveStyle({ fontSize: 26 });
});

test.each([
  [1.3, 1.5, 39],
  [1, 0.8, 20],
  [1.6, 3, 40],
])(
  'the text scale %d with a system scale of %d gives body text of %i',
  async (textScale, fontScale, fontSize) => {
    await renderScreen(() => <AppText>Body</AppText>, {
      settings: { textScale },
      device: { fontScale },
    });

    expect(screen.getByText('Body')).toHaveStyle({ fontSize });
  },
);

test('high contrast recolors the text at once', async () => {
  await openSettings();

  await pressControl('switch', 'High contrast');

  expect(screen.getByText('More time to look')).toHaveStyle({
    color: '#000000',
  });
});

test('the default length applies to Today at once', async () => {
  await renderApp();
  await openTab('Settings');

  await pressControl('radio', '10 minutes');
  await openTab('Today');

  expect(screen.getByText(/^10.minute/)).toBeOnTheScreen();
});

test('voice guidance says that it needs the screen reader, which changes tapping', async () => {
  await openSettings();

  await pressControl('switch', /^Voice guidance/);

  expect(screen.getByText(/^Voice guidance is silent until/)).toBeOnTheScreen();
  expect(screen.getByText(/changes how you tap/)).toBeOnTheScreen();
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
  test('keeps its switch on screen when it is turned on', async () => {
    await openSettings();

    await pressControl('switch', /^Simplified layout/);

    expect(
      screen.getByRole('switch', { name: /^Simplified layout/ }),
    ).toBeChecked();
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
});

describe('"Delete all data"', () => {
  const confirmOnce = async () => {
    const context = await renderScreen(DeleteAllDataButton, {
      records: { people: [buildPerson()] },
    });
    await pressButton('Delete all data');
    await pressButton('Continue');
    return context;
  };

  test('deletes nothing without the second confirmation', async () => {
    const { readTables } = await confirmOnce();

    await pressButton('Keep my data');

    expect((await readTables()).people).toHaveLength(1);
  });

  test('puts the second confirmation above the safe choice', async () => {
    await confirmOnce();

    expect(listControlNames('button').slice(-2)).toEqual([
      'Delete everything',
      'Keep my data',
    ]);
  });

  test('covers the app while it runs, also after Android back', async () => {
    const { device } = await confirmOnce();
    device.pendingCalls = ['notifications.cancelReminder'];

    await pressButton('Delete everything');
    fireEvent(screen.getByText('Deleting your data'), 'requestClose');

    expect(screen.getByText('Deleting your data')).toBeOnTheScreen();
    expect(screen.queryByText('Keep my data')).not.toBeOnTheScreen();
  });

  test('returns to the welcome card', async () => {
    await confirmOnce();

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('says so if a step fails', async () => {
    const { device } = await confirmOnce();
    device.failingCalls = ['database.write'];

    await pressButton('Delete everything');

    expect(
      screen.getByText("Couldn't finish deleting. Please try again."),
    ).toBeOnTheScreen();
  });
});
