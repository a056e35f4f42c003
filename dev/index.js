import { get, set } from 'idb-keyval';
import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';
import App from '../App';
import { name as appName } from '../app.json';
import { DEFAULT_SETTINGS } from '../src/constants/settings';
import { chooseFileText, presentFile } from './browserFiles';
import { createFakeServices } from './fakes';
import { createDevice } from './fakes/device';
import { enableLiveReload } from './liveReload';
import { readQueryParameters } from './queryParameters';
import { SCENARIOS } from './scenarios';
import { createStoredData } from './scenarios/createStoredData';

const STORAGE_KEY = 'device';

const loadScenario = (scenarioName, sqlJs) => {
  const scenario = SCENARIOS[scenarioName]();
  const settings = {
    ...scenario.settings,
    ...readQueryParameters(DEFAULT_SETTINGS),
  };
  return createStoredData({ ...scenario, settings }, sqlJs);
};

const persistDevice = async (device, database) => {
  const databaseBytes = await database.exportBytes();
  const { settingsText, files, hasNotificationPermission } = device;
  await set(STORAGE_KEY, {
    databaseBytes,
    settingsText,
    files,
    hasNotificationPermission,
  });
};

const startPreview = async () => {
  const sqlJs = await initSqlJs({ locateFile: () => '/sql.wasm' });
  const { scenario } = readQueryParameters({ scenario: '' });
  const device = createDevice({
    ...(await (scenario ? loadScenario(scenario, sqlJs) : get(STORAGE_KEY))),
    randomSeed: Date.now(),
    dialerStatus: 'unavailable',
    onFileExport: presentFile,
    ...readQueryParameters(createDevice()),
  });
  const services = createFakeServices(device, sqlJs);

  device.onCall = callName => {
    if (callName === 'documentPicker.pickDocument') {
      device.pickedDocumentText = chooseFileText();
    }
  };
  // A scenario lives in memory, so it never replaces data entered by hand.
  if (!scenario) {
    device.onStorageChange = () => persistDevice(device, services.database);
  }
  // Browser tests and the console change the device through this global.
  window.device = device;

  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
};

if (__DEV__) {
  enableLiveReload();
}
startPreview();
