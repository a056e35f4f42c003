import { migrateDatabase, NewerSchemaError } from '../database/migrateDatabase';
import { closeOpenSessions } from '../database/sessions';
import { finishPendingDeletion, isDeletionPending } from './deleteAllData';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';

/** The app works without this cleanup, and the next launch repeats it. */
const startCleanup =
  () =>
  (dispatch, getState, { database, logger }) => {
    database.transaction(closeOpenSessions).catch(logger.logError);
    dispatch(deleteUnusedPhotos()).catch(logger.logError);
    dispatch(deleteTemporaryFiles()).catch(logger.logError);
  };

/** Resolves the status: 'ready', 'newerSchema', 'deletionFailed' or 'failed'. */
export const startApp = () => async (dispatch, getState, services) => {
  const { database, fileSystem, logger } = services;
  const isDeleting = isDeletionPending(services);
  try {
    await fileSystem.prepareDirectories();
    await database.open();
    await migrateDatabase(database);
    if (isDeleting) {
      await dispatch(finishPendingDeletion());
    }
  } catch (error) {
    if (error instanceof NewerSchemaError) {
      return 'newerSchema';
    }
    logger.logError(error);
    return isDeleting ? 'deletionFailed' : 'failed';
  }

  dispatch(startCleanup());
  return 'ready';
};
