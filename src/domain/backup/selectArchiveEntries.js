import {
  BACKUP_FILE_PREFIX,
  MANIFEST_NAME,
  PAGES_DIRECTORY_NAME,
  PHOTOS_DIRECTORY_NAME,
} from '../../constants/backup';
import { sumBy } from '../../utils/arrays';
import { InvalidBackupError } from './InvalidBackupError';

const TOP_LEVEL_NAMES = [
  MANIFEST_NAME,
  PAGES_DIRECTORY_NAME,
  PHOTOS_DIRECTORY_NAME,
];

// Android unpacks a backslash as a separator, and iOS as part of a name.
const isUnsafePath = path =>
  path.startsWith('/') ||
  path.includes('\\') ||
  path.includes('\0') ||
  path.split('/').includes('..');

/** A backup that was unpacked and compressed again has an enclosing directory. */
const findRootPrefix = entries => {
  const manifests = entries.filter(
    ({ path }) => path.split('/').at(-1) === MANIFEST_NAME,
  );
  if (manifests.length !== 1) {
    const hasBackup = entries.some(({ path }) =>
      path.includes(BACKUP_FILE_PREFIX),
    );
    throw new InvalidBackupError(hasBackup ? 'nested' : 'wrongFormat');
  }
  return manifests[0].path.slice(0, -MANIFEST_NAME.length);
};

/**
 * Decides from an archive's listing what to unpack, or throws. Returns the
 * backup's `rootPrefix`, its `topLevelPaths` and the `files` at or below them.
 */
export const selectArchiveEntries = (entries, maxUnpackedBytes) => {
  const rootPrefix = findRootPrefix(entries);
  if (entries.some(({ path }) => isUnsafePath(path))) {
    throw new InvalidBackupError('damaged');
  }
  const topLevelPaths = TOP_LEVEL_NAMES.map(name => rootPrefix + name);
  const files = entries.filter(
    ({ path, isDirectory }) =>
      !isDirectory &&
      topLevelPaths.some(topLevelPath =>
        `${path}/`.startsWith(`${topLevelPath}/`),
      ),
  );
  if (files.some(file => file.isEncrypted)) {
    throw new InvalidBackupError('encrypted');
  }
  if (sumBy(files, file => file.size) > maxUnpackedBytes) {
    throw new InvalidBackupError('tooLarge');
  }
  return { rootPrefix, topLevelPaths, files };
};
