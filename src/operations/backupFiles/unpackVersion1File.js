import { parseDocument } from '../../domain/backup/documents';
import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import { parseTables } from '../../domain/backup/parseTables';
import { getVersion1PhotoName } from '../../domain/backup/upgrades/version1';
import { splitIntoChunks } from '../../utils/arrays';
import { isBase64 } from '../../utils/encoding';
import {
  createBackupDirectory,
  getBackupPhotoPath,
  getManifestPath,
  getPagePath,
  writeDocument,
} from './backupDirectory';

const writeEmbeddedPhotos = async (fileSystem, directory, people) => {
  for (const [index, person] of people.entries()) {
    const photo = person?.photo ?? '';
    if (!isBase64(photo)) {
      throw new InvalidBackupError('damaged', 'photos');
    }
    if (photo) {
      const path = getBackupPhotoPath(directory, getVersion1PhotoName(index));
      await fileSystem.writeFile(path, photo, 'base64');
    }
  }
};

/**
 * Rewrites `file`, the single JSON document of version 1, as an unpacked backup
 * of the current version. Resolves `directory`.
 */
export const unpackVersion1File = async (
  { fileSystem },
  { file, directory, limits, onProgress },
) => {
  // Version 1 never wrote a larger file, so this is a video or the like.
  if (file.size > limits.maxJsonBytes) {
    throw new InvalidBackupError('wrongFormat');
  }
  const content = parseDocument(await fileSystem.readTextFile(file.path));
  if (content.formatVersion > 1) {
    throw new InvalidBackupError('archiveEntry');
  }
  const pages = parseTables(content).flatMap(({ table, records }) =>
    splitIntoChunks(records, limits.recordsPerPage).map(chunk => ({
      records: { [table]: chunk },
    })),
  );

  await createBackupDirectory(fileSystem, directory);
  await writeEmbeddedPhotos(fileSystem, directory, content.records.people);
  for (const [index, page] of pages.entries()) {
    await writeDocument(fileSystem, getPagePath(directory, index + 1), page);
    onProgress((index + 1) / pages.length);
  }
  await writeDocument(fileSystem, getManifestPath(directory), {
    createdDate: content.createdDate,
    pageCount: pages.length,
    settings: content.settings,
  });
  return directory;
};
