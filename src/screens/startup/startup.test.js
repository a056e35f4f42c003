import { screen } from '@testing-library/react-native';
import { buildGameResult, buildPerson } from '../../../dev/scenarios/records';
import { openTool, pressButton } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const FAILING_DEVICE = { failingCalls: ['database.open'] };

test('hides the splash screen once the first screen is ready', async () => {
  const { device } = await renderApp();

  expect(device.isSplashVisible).toBe(false);
});

test('explains a database that fails to open', async () => {
  const { device } = await renderApp({ device: FAILING_DEVICE });

  expect(
    screen.getByRole('heading', { name: "Couldn't open your information" }),
  ).toBeOnTheScreen();
  expect(device.isSplashVisible).toBe(false);
});

test('opens the stored data when "Try again" succeeds', async () => {
  const { device } = await renderApp({
    device: FAILING_DEVICE,
    records: { gameResults: [buildGameResult()] },
  });
  device.failingCalls = [];

  await pressButton('Try again');

  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

test('refuses a newer schema and leaves the database unchanged', async () => {
  const { device, services } = await renderApp({ schemaVersion: 999 });

  await pressButton('Try again');

  expect(
    screen.getByRole('heading', { name: 'Please update Memory Porch' }),
  ).toBeOnTheScreen();
  expect(
    Buffer.compare(await services.database.exportBytes(), device.databaseBytes),
  ).toBe(0);
});

describe('a render error', () => {
  const triggerRenderError = async () => {
    const { services } = await renderApp({
      records: { people: [buildPerson({ photoUri: 'a.jpg' })] },
    });
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(services.fileSystem, 'getPhotoUri').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await openTool('People');
  };

  test('shows the recovery screen', async () => {
    await triggerRenderError();

    expect(
      screen.getByRole('heading', { name: 'Something went wrong' }),
    ).toBeOnTheScreen();
  });

  test('returns to Today on "Try again"', async () => {
    await triggerRenderError();

    await pressButton('Try again');

    expect(
      screen.getByRole('button', { name: 'Start daily session' }),
    ).toBeOnTheScreen();
  });
});
