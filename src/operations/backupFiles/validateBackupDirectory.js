import { createRecordValidator } from '../../domain/backup/createRecordValidator';
import { parseManifest } from '../../domain/backup/documents';
import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import { countVisibleRecords } from '../../domain/backup/recordCounts';
import { listRecordPhotoNames } from '../../domain/backup/recordPhotos';
import {
  getBackupPhotoPath,
  getManifestPath,
  getPagePath,
  readPage,
} from './backupDirectory';
import { measurePhotos } from './measurePhotos';

const assertReadableDocument = async (fileSystem, path, { maxJsonBytes }) => {
  const size = await fileSystem.findFileSize(path);
  if (!size) {
    throw new InvalidBackupError('truncated');
  }
  if (size > maxJsonBytes) {
    throw new InvalidBackupError('damaged');
  }
};

/**
 * Validates an unpacked backup, one page at a time. Resolves the values of its
 * manifest, its `recordCounts` and `medications`, and its `photoSizes` by name.
 */
export const validateBackupDirectory = async (
  fileSystem,
  { directory, limits, onProgress },
) => {
  const manifestPath = getManifestPath(directory);
  await assertReadableDocument(fileSystem, manifestPath, limits);
  const manifest = parseManifest(await fileSystem.readTextFile(manifestPath));

  const validateRecords = createRecordValidator();
  const counts = {};
  const medications = [];
  const photoNames = new Set();
  for (let pageNumber = 1; pageNumber <= manifest.pageCount; pageNumber++) {
    const path = getPagePath(directory, pageNumber);
    await assertReadableDocument(fileSystem, path, limits);
    for (const { table, records } of await readPage(fileSystem, path)) {
      validateRecords(table, records);
      counts[table] = (counts[table] ?? 0) + countVisibleRecords(records);
      listRecordPhotoNames(table, records).forEach(name =>
        photoNames.add(name),
      );
      if (table === 'medications') {
        medications.push(...records);
      }
    }
    onProgress(pageNumber / manifest.pageCount);
  }

  const photoSizes = await measurePhotos(fileSystem, photoNames, name =>
    getBackupPhotoPath(directory, name),
  );
  if (photoSizes.size < photoNames.size) {
    throw new InvalidBackupError('damaged', 'photos');
  }
  const recordCounts = { ...counts, photos: photoSizes.size };
  return { ...manifest, recordCounts, medications, photoSizes };
};
