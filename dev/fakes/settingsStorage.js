import { injectSyncFaults } from './faults';

export const createFakeSettingsStorage = device => {
  const write = text => {
    device.settingsText = text;
    device.onStorageChange();
  };

  return injectSyncFaults(device, 'settingsStorage', {
    read: () => device.settingsText,
    write,
    clear: () => write(undefined),
  });
};
