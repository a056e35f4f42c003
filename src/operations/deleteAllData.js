import { DEFAULT_SETTINGS } from '../constants/settings';
import { clearAllTables } from '../database/allTables';
import { setSettings } from '../store/settingsSlice';
import { commitWrite } from './commitWrite';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';

/**
 * The settings go last, because resetting them opens the welcome card. After a
 * failure in any step the user is still in Settings and can repeat it.
 */
export const deleteAllData =
  () =>
  async (dispatch, getState, { notifications, settingsStorage }) => {
    await dispatch(commitWrite(clearAllTables));
    await dispatch(deleteUnusedPhotos());
    await dispatch(deleteTemporaryFiles());
    await notifications.cancelReminder();
    settingsStorage.clear();
    dispatch(setSettings(DEFAULT_SETTINGS));
  };
