import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  DATABASE_DIRECTORY_NAME,
  PHOTO_DIRECTORY_NAME,
  SETTINGS_DIRECTORY_NAME,
} from './directories';
import { convertPathToUri } from './fileUris';
import { readTextFile, writeTextFile } from './textFiles';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/${PHOTO_DIRECTORY_NAME}`;

// On Android these are one directory.
const TEMPORARY_DIRECTORIES = [
  ...new Set([CachesDirectoryPath, TemporaryDirectoryPath]),
];

const getPhotoPath = fileName => `${PHOTO_DIRECTORY}/${fileName}`;

export const fileSystem = {
  getPhotoPath,

  /**
   * Android can share a file only from the cache directory. `fileName` must be
   * a UUID or end in `.pdf` for `deleteTemporaryFiles` to delete it.
   */
  getTemporaryPath: fileName => `${CachesDirectoryPath}/${fileName}`,

  /** Returns the URI from which `Image` loads the photo. */
  getPhotoUri: fileName => convertPathToUri(getPhotoPath(fileName)),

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

  /** Resolves the size of the file at `path`, or `null` if there is none. */
  findFileSize: async path => {
    const entry = (await exists(path)) ? await stat(path) : null;
    return entry?.isFile() ? entry.size : null;
  },

  /** Also creates the missing parents of `path`. */
  createDirectory: path => mkdir(path),

  /** Resolves one character a byte. Android rejects an `offset` at the file's end. */
  readBytes: (path, offset, byteCount) =>
    read(path, byteCount, offset, 'ascii'),

  readTextFile,

  /** `encoding` is 'utf8' or 'base64'. */
  writeFile: (path, content, encoding) =>
    encoding === 'utf8'
      ? writeTextFile(path, content)
      : writeFile(path, content, encoding),

  /** Rejects on iOS if `targetPath` exists, as does `moveFile`. */
  copyFile: (sourcePath, targetPath) => copyFile(sourcePath, targetPath),

  moveFile: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),

  /** Deletes a file, or a directory with its content. `path` need not exist. */
  deleteFile: async path => {
    if (await exists(path)) {
      await unlink(path);
    }
  },

  /** Resolves `{ name, path, modifiedTime }` of each top-level entry. */
  listTemporaryEntries: async () => {
    const listings = await Promise.all(
      TEMPORARY_DIRECTORIES.map(directory => readDir(directory)),
    );
    return listings.flat().map(({ name, path, mtime }) => ({
      name,
      path,
      modifiedTime: Number(mtime),
    }));
  },
};
