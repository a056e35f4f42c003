import { generateId } from '../../database/rows';

/** Resolves the path of a new directory that `deleteTemporaryFiles` recognizes. */
export const createTemporaryDirectory = async ({ database, fileSystem }) => {
  const name = await database.transaction(generateId);
  const path = fileSystem.getTemporaryPath(name);
  await fileSystem.createDirectory(path);
  return path;
};

/** Never rejects: the next launch deletes what remains. */
export const deleteTemporaryPath = ({ fileSystem, logger }, path) =>
  fileSystem.deleteFile(path).catch(logger.logError);
