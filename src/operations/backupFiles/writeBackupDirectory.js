import { countAllRows, readTablePage } from '../../database/allTables';
import { listUsedPhotoNames } from '../../database/photos';
import { replacePhotoNames } from '../../domain/backup/recordPhotos';
import { TABLE_NAMES } from '../../domain/records';
import { sumBy } from '../../utils/arrays';
import { scaleProgress } from '../../utils/progress';
import {
  createBackupDirectory,
  getBackupPhotoPath,
  getManifestPath,
  getPagePath,
  writeDocument,
} from './backupDirectory';
import { measurePhotos } from './measurePhotos';

/** Resolves each page's size. A photo that is not in `photoNames` becomes `null`. */
const writePages = async (
  { database, fileSystem },
  { directory, photoNames, limits, onProgress },
) => {
  const savedNames = new Map(photoNames.map(name => [name, name]));
  const rowCount = await database.transaction(countAllRows);
  const pageSizes = [];
  let writtenCount = 0;

  for (const table of TABLE_NAMES) {
    const readRecordsAfter = afterRowId =>
      database.transaction(transaction =>
        readTablePage(transaction, {
          table,
          afterRowId,
          limit: limits.recordsPerPage,
        }),
      );
    let page = await readRecordsAfter(0);
    while (page.records.length > 0) {
      const path = getPagePath(directory, pageSizes.length + 1);
      const records = {
        [table]: replacePhotoNames(table, page.records, savedNames),
      };
      pageSizes.push(await writeDocument(fileSystem, path, { records }));
      writtenCount += page.records.length;
      onProgress(writtenCount / rowCount);
      page = await readRecordsAfter(page.lastRowId);
    }
  }
  return pageSizes;
};

const copyPhotos = async (
  fileSystem,
  { directory, photoNames, onProgress },
) => {
  for (const [index, photoName] of photoNames.entries()) {
    await fileSystem.copyFile(
      fileSystem.getPhotoPath(photoName),
      getBackupPhotoPath(directory, photoName),
    );
    onProgress((index + 1) / photoNames.length);
  }
};

/**
 * Writes the stored data to `directory` and resolves its size in bytes. If that
 * exceeds the limit, it copies no photo and resolves `null`.
 */
export const writeBackupDirectory = async (
  services,
  { directory, createdDate, settings, includesPhotos, limits, onProgress },
) => {
  const { database, fileSystem } = services;
  const photoSizes = await measurePhotos(
    fileSystem,
    includesPhotos ? await database.transaction(listUsedPhotoNames) : [],
    fileSystem.getPhotoPath,
  );
  const photoNames = [...photoSizes.keys()];

  await createBackupDirectory(fileSystem, directory);
  const pageSizes = await writePages(services, {
    directory,
    photoNames,
    limits,
    onProgress: scaleProgress(onProgress, 0, 0.7),
  });
  const manifestSize = await writeDocument(
    fileSystem,
    getManifestPath(directory),
    { createdDate, pageCount: pageSizes.length, settings },
  );

  const fileSizes = [manifestSize, ...pageSizes, ...photoSizes.values()];
  const byteCount = sumBy(fileSizes, size => size);
  if (byteCount > limits.maxUnpackedBytes) {
    return null;
  }
  await copyPhotos(fileSystem, {
    directory,
    photoNames,
    onProgress: scaleProgress(onProgress, 0.7, 1),
  });
  return byteCount;
};
