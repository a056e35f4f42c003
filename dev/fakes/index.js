import { createFakeAccessibility } from './accessibility';
import { createFakeDatabase } from './database';
import { injectAsyncFaults, SimulatedFailure } from './faults';
import {
  createFakeDocumentPicker,
  createFakeImagePicker,
  createFakePdfGenerator,
  createFakeShareSheet,
} from './fileExchange';
import { createFakeFileSystem } from './fileSystem';
import { createFakeNotifications } from './notifications';
import { createSeededRandom } from './random';
import { createFakeSettingsStorage } from './settingsStorage';

/** Returns the same services as `createNativeServices`, backed by `device`. */
export const createFakeServices = (device, sqlJs) => ({
  accessibility: createFakeAccessibility(device),
  database: createFakeDatabase(device, sqlJs),
  dialer: injectAsyncFaults(device, 'dialer', {
    openDialer: url => {
      if (device.dialerStatus === 'opened') {
        device.dialedUrls.push(url);
      }
      return { status: device.dialerStatus };
    },
  }),
  documentPicker: createFakeDocumentPicker(device),
  fileSystem: createFakeFileSystem(device),
  imagePicker: createFakeImagePicker(device),
  logger: {
    // Tests fail on console output, so any error that was not simulated fails them.
    logError: error => {
      if (!((error.cause ?? error) instanceof SimulatedFailure)) {
        console.error(error);
      }
    },
  },
  notifications: createFakeNotifications(device),
  pdfGenerator: createFakePdfGenerator(device),
  random: createSeededRandom(device.randomSeed),
  settingsStorage: createFakeSettingsStorage(device),
  shareSheet: createFakeShareSheet(device),
  splashScreen: injectAsyncFaults(device, 'splashScreen', {
    hide: () => {
      device.isSplashVisible = false;
    },
  }),
});
