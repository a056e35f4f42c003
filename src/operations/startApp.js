import { migrateDatabase, NewerSchemaError } from '../database/migrateDatabase';
import { closeOpenSessions } from '../database/sessions';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';

/** Resolves the startup status: 'ready', 'newerSchema' or 'failed'. */
export const startApp =
  () =>
  async (dispatch, getState, { database, fileSystem, logger }) => {
    try {
      await fileSystem.prepareDirectories();
      await database.open();
      await migrateDatabase(database);
    } catch (error) {
      if (error instanceof NewerSchemaError) {
        return 'newerSchema';
      }
      logger.logError(error);
      return 'failed';
    }

    // The app works without this cleanup, and the next launch repeats it.
    await Promise.all([
      database.transaction(closeOpenSessions).catch(logger.logError),
      dispatch(deleteUnusedPhotos()).catch(logger.logError),
      dispatch(deleteTemporaryFiles()).catch(logger.logError),
    ]);
    return 'ready';
  };
