import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';
import App from '../App';
import { name as appName } from '../app.json';
import { DEFAULT_SETTINGS } from '../src/constants/settings';
import { chooseFile, presentFile, waitForNextTask } from './browserFiles';
import { createFakeServices } from './fakes';
import { createDevice } from './fakes/device';
import { enableLiveReload } from './liveReload';
import { createDevicePersister, readPersistedDevice } from './persistedDevice';
import { readQueryParameters } from './queryParameters';
import { SCENARIOS } from './scenarios';
import { createStoredData } from './scenarios/createStoredData';

const loadScenario = (scenarioName, sqlJs) => {
  const scenario = SCENARIOS[scenarioName]();
  const settings = {
    ...scenario.settings,
    ...readQueryParameters(DEFAULT_SETTINGS),
  };
  return createStoredData({ ...scenario, settings }, sqlJs);
};

const startPreview = async () => {
  const sqlJs = await initSqlJs({ locateFile: () => '/sql.wasm' });
  const { scenario } = readQueryParameters({ scenario: '' });
  const device = createDevice({
    ...(await (scenario
      ? loadScenario(scenario, sqlJs)
      : readPersistedDevice())),
    randomSeed: Date.now(),
    dialerStatus: 'unavailable',
    onFileExport: presentFile,
    waitForDisk: waitForNextTask,
    ...readQueryParameters(createDevice()),
  });
  const services = createFakeServices(device, sqlJs);

  device.onCall = callName => {
    if (callName === 'documentPicker.pickDocument') {
      device.pickedDocument = chooseFile();
    }
  };
  // A scenario lives in memory, so it never replaces data entered by hand.
  if (!scenario) {
    device.onStorageChange = createDevicePersister(device, services.database);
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
