import { get, set } from 'idb-keyval';

const STORAGE_KEY = 'device';

export const readPersistedDevice = () => get(STORAGE_KEY);

const writeDevice = async (device, database) => {
  const databaseBytes = await database.exportBytes();
  const { settingsText, draftText, files, hasNotificationPermission } = device;
  await set(STORAGE_KEY, {
    databaseBytes,
    settingsText,
    draftText,
    files,
    hasNotificationPermission,
  });
};

/** Returns a function that stores `device`. Calls during a write share the next one. */
export const createDevicePersister = (device, database) => {
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;

  return () => {
    if (!isWriteQueued) {
      isWriteQueued = true;
      lastWrite = lastWrite
        .then(() => {
          isWriteQueued = false;
          return writeDevice(device, database);
        })
        .catch(console.error);
    }
  };
};
