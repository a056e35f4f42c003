import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import { selectArchiveEntries } from '../../domain/backup/selectArchiveEntries';

// A ZIP file without a comment ends with this record.
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_LENGTH = 22;

const hasEndRecord = async (fileSystem, { path, size }) => {
  const offset = Math.max(size - END_RECORD_LENGTH, 0);
  const bytes = await fileSystem.readBytes(path, offset, END_RECORD_LENGTH);
  return bytes.startsWith(END_RECORD_SIGNATURE);
};

/** Unpacks the ZIP `file` into `directory`. Resolves the directory of its manifest. */
export const unpackArchive = async (
  { archive, fileSystem },
  { file, directory, limits, onProgress },
) => {
  const listing = await archive.listEntries(file.path);
  if (listing.status === 'damaged') {
    const isComplete = await hasEndRecord(fileSystem, file);
    throw new InvalidBackupError(isComplete ? 'damaged' : 'truncated');
  }
  const { rootPrefix, topLevelPaths, files } = selectArchiveEntries(
    listing.entries,
    limits.maxUnpackedBytes,
  );

  const { status } = await archive.unpackEntries({
    archivePath: file.path,
    entryPaths: topLevelPaths,
    directory,
    onProgress,
  });
  if (status === 'damaged') {
    throw new InvalidBackupError('damaged');
  }
  // The library skips a symbolic link and does not enforce the listed sizes.
  for (const { path, size } of files) {
    if ((await fileSystem.findFileSize(`${directory}/${path}`)) !== size) {
      throw new InvalidBackupError('damaged');
    }
  }
  return `${directory}/${rootPrefix}`.replace(/\/$/, '');
};
