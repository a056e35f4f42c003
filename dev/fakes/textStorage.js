import { injectSyncFaults } from './faults';

/** Stores its text in `device[deviceKey]`. */
export const createFakeTextStorage = (device, serviceName, deviceKey) => {
  const write = text => {
    device[deviceKey] = text;
    device.onStorageChange();
  };

  return injectSyncFaults(device, serviceName, {
    read: () => device[deviceKey],
    write,
    clear: () => write(undefined),
  });
};
