import { DEFAULT_SETTINGS } from '../constants/settings';
import { normalizeSettings } from '../domain/settings';
import { selectSettings, setSettings } from '../store/settingsSlice';

/** Reads synchronously. Unreadable settings fall back to the defaults. */
export const readSettings = ({ settingsStorage, logger }) => {
  try {
    return normalizeSettings(JSON.parse(settingsStorage.read() ?? '{}'));
  } catch (error) {
    logger.logError(error);
    return DEFAULT_SETTINGS;
  }
};

/** Stores `changes` before it applies them, so a failed write changes nothing. */
export const updateSettings =
  changes =>
  (dispatch, getState, { settingsStorage }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    settingsStorage.write(JSON.stringify(settings));
    dispatch(setSettings(settings));
  };
