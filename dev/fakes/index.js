import { createFakeAccessibility } from './accessibility';
import { createFakeArchive } from './archive';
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
import { createFakeTextStorage } from './textStorage';

/** Returns the same services as `createNativeServices`, backed by `device`. */
export const createFakeServices = (device, sqlJs) => ({
  accessibility: createFakeAccessibility(device),
  archive: createFakeArchive(device),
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
  draftStorage: createFakeTextStorage(device, 'draftStorage', 'draftText'),
  fileSystem: createFakeFileSystem(device),
  imagePicker: createFakeImagePicker(device),
  locale: { getRegionCode: () => device.regionCode },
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
  settingsStorage: createFakeTextStorage(
    device,
    'settingsStorage',
    'settingsText',
  ),
  shareSheet: createFakeShareSheet(device),
  splashScreen: injectAsyncFaults(device, 'splashScreen', {
    hide: () => {
      device.isSplashVisible = false;
    },
  }),
});
