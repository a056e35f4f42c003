import { createMMKV } from 'react-native-mmkv';

const SETTINGS_KEY = 'settings';

/** Synchronous storage for one string. `read` returns `undefined` if unset. */
export const createSettingsStorage = () => {
  const storage = createMMKV({ id: 'memory-porch' });

  return {
    read: () => storage.getString(SETTINGS_KEY),
    write: text => storage.set(SETTINGS_KEY, text),
    clear: () => storage.clearAll(),
  };
};
