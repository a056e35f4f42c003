import { createMMKV } from 'react-native-mmkv';

/**
 * Synchronous storage for one string. `read` returns `undefined` if unset. Each
 * `storageId` is its own file, so that `clear` erases the bytes.
 */
export const createTextStorage = (storageId, key) => {
  const storage = createMMKV({ id: storageId });
  return {
    read: () => storage.getString(key),
    write: text => storage.set(key, text),
    clear: () => storage.clearAll(),
  };
};
