import { DEFAULT_SETTINGS } from '../constants/settings';
import { clearAllTables } from '../database/allTables';
import { setSettings } from '../store/settingsSlice';
import { applyTimeout } from '../utils/promises';
import { commitExclusiveWrite, runExclusively } from './commitWrite';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';
import { updateSettings } from './settings';

// The marker replaces the stored settings, so clearing or writing the settings
// removes it. It is not a setting, so no backup contains it.
const PENDING_MARKER = '{"deletionPending":true}';

const CLEANUP_TIMEOUT_MS = 60_000;

export const isDeletionPending = ({ logger, settingsStorage }) => {
  try {
    return settingsStorage.read() === PENDING_MARKER;
  } catch (error) {
    logger.logError(error);
    return false;
  }
};

const deleteRecords =
  () =>
  async (dispatch, getState, { draftStorage }) => {
    await dispatch(commitExclusiveWrite(clearAllTables));
    draftStorage.clear();
  };

const deleteFilesAndReminder =
  () =>
  (dispatch, getState, { notifications }) =>
    applyTimeout(
      Promise.all([
        dispatch(deleteUnusedPhotos()),
        dispatch(deleteTemporaryFiles()),
        notifications.cancelReminder(),
      ]),
      CLEANUP_TIMEOUT_MS,
    );

const resetSettings =
  () =>
  (dispatch, getState, { settingsStorage }) => {
    settingsStorage.clear();
    dispatch(setSettings(DEFAULT_SETTINGS));
  };

/** Removes the marker, which would otherwise delete data entered later. */
const abortDeletion = () => (dispatch, getState, services) => {
  try {
    dispatch(updateSettings({}));
  } catch (error) {
    services.logger.logError(error);
  }
  return isDeletionPending(services) ? 'pending' : 'failed';
};

const runDeletion =
  () =>
  async (dispatch, getState, { logger, settingsStorage }) => {
    try {
      settingsStorage.write(PENDING_MARKER);
      await dispatch(deleteRecords());
      await dispatch(deleteFilesAndReminder());
      // Last, because it opens the welcome card.
      dispatch(resetSettings());
      return 'deleted';
    } catch (error) {
      logger.logError(error);
      return dispatch(abortDeletion());
    }
  };

/**
 * Resolves the status 'deleted', 'failed' or 'pending'. 'pending' is a failure
 * after which the next launch deletes everything, so the caller must accept no
 * other input.
 */
export const deleteAllData = () =>
  runExclusively('deleteAllData', runDeletion());

/**
 * Finishes a deletion that the last run began. Every launch removes unused files
 * and a disabled reminder, so this does not wait for those.
 */
export const finishPendingDeletion = () => async dispatch => {
  await dispatch(deleteRecords());
  dispatch(resetSettings());
};
