// Runs the phone's entry point and the real adapters on mocked native libraries.
import './setup/installStyles';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { open } from 'react-native-nitro-sqlite';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services';
import { advanceTime } from './actions';
import { createTestServices } from './createTestServices';

// Metro compiles this file on the phone. Here `installStyles` loads its classes.
jest.mock('../global.css', () => ({}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/temporary',
  mkdir: async () => {},
  readDir: async () => [],
}));
jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: { AUTHORIZED: 1 },
  cancelTriggerNotification: async () => {},
  getNotificationSettings: async () => ({ authorizationStatus: -1 }),
  onBackgroundEvent: () => {},
  onForegroundEvent: () => {},
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

// Startup imports these libraries and calls none of them.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));

/** Returns a connection to an empty database, in nitro-sqlite's shape. */
const createConnection = async () => {
  const { services } = await createTestServices({
    device: { databaseBytes: undefined },
  });
  await services.database.open();
  return {
    execute: () => {},
    transaction: callback =>
      services.database.transaction(({ execute }) =>
        callback({
          commit: () => {},
          executeAsync: async (sql, parameters) => ({
            rows: { _array: await execute(sql, parameters) },
          }),
        }),
      ),
  };
};

const listMethodNames = services =>
  Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service).map(methodName => `${serviceName}.${methodName}`),
  );

test('replaces the splash screen with the welcome card on the first launch', async () => {
  open.mockReturnValue(await createConnection());
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === appName,
  );
  const Root = getRoot();
  render(<Root />);
  await advanceTime(0);

  expect(
    screen.getByRole('heading', { name: /Memory Porch/ }),
  ).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});

test('has a fake for every adapter method', async () => {
  const { services: fakeServices } = await createTestServices();

  expect(listMethodNames(fakeServices)).toEqual(
    expect.arrayContaining(listMethodNames(createNativeServices())),
  );
});
