// The layout of an unpacked backup, which saving and restoring both go through.
import {
  MANIFEST_NAME,
  PAGES_DIRECTORY_NAME,
  PHOTOS_DIRECTORY_NAME,
} from '../../constants/backup';
import {
  parseDocument,
  serializeDocument,
} from '../../domain/backup/documents';
import { parseTables } from '../../domain/backup/parseTables';

export const getManifestPath = directory => `${directory}/${MANIFEST_NAME}`;

/** Page numbers start at 1. */
export const getPagePath = (directory, pageNumber) =>
  `${directory}/${PAGES_DIRECTORY_NAME}/${pageNumber}.json`;

export const getBackupPhotoPath = (directory, photoName) =>
  `${directory}/${PHOTOS_DIRECTORY_NAME}/${photoName}`;

export const createBackupDirectory = async (fileSystem, directory) => {
  await fileSystem.createDirectory(`${directory}/${PAGES_DIRECTORY_NAME}`);
  await fileSystem.createDirectory(`${directory}/${PHOTOS_DIRECTORY_NAME}`);
};

/** Resolves the size of the written file. */
export const writeDocument = async (fileSystem, path, content) => {
  await fileSystem.writeFile(path, serializeDocument(content), 'utf8');
  return fileSystem.getFileSize(path);
};

/** Resolves `{ table, records }` for each table of the page at `path`. */
export const readPage = async (fileSystem, path) =>
  parseTables(parseDocument(await fileSystem.readTextFile(path)));
