import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  DATABASE_DIRECTORY_NAME,
  PHOTO_DIRECTORY_NAME,
  SETTINGS_DIRECTORY_NAME,
} from './directories';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/${PHOTO_DIRECTORY_NAME}`;

const deleteFile = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

export const fileSystem = {
  getPhotoPath: fileName => `${PHOTO_DIRECTORY}/${fileName}`,

  /** Android can share a file only from the cache directory. */
  getTemporaryPath: fileName => `${CachesDirectoryPath}/${fileName}`,

  /** Returns the URI from which `Image` loads the photo. */
  getPhotoUri: fileName => `file://${PHOTO_DIRECTORY}/${fileName}`,

  /** Creates the data directories and excludes them from iOS backups. */
  prepareDirectories: async () => {
    for (const name of [
      DATABASE_DIRECTORY_NAME,
      PHOTO_DIRECTORY_NAME,
      SETTINGS_DIRECTORY_NAME,
    ]) {
      await mkdir(`${DocumentDirectoryPath}/${name}`, {
        NSURLIsExcludedFromBackupKey: true,
      });
    }
  },

  listPhotoNames: async () =>
    (await readDir(PHOTO_DIRECTORY)).map(entry => entry.name),

  getFileSize: async path => (await stat(path)).size,

  /** `encoding` is 'utf8' or 'base64'. */
  readFile: (path, encoding) => readFile(path, encoding),

  writeFile: (path, content, encoding) => writeFile(path, content, encoding),

  /** Rejects on iOS if `targetPath` exists, as does `moveFile`. */
  copyFile: (sourcePath, targetPath) => copyFile(sourcePath, targetPath),

  moveFile: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),

  /** Succeeds if `path` does not exist. */
  deleteFile,

  /** Deletes exported PDFs, backups and the copies that pickers leave. */
  clearTemporaryFiles: async () => {
    for (const directory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
      for (const entry of await readDir(directory)) {
        await deleteFile(entry.path);
      }
    }
  },
};
