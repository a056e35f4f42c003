import {
  BEST_SPEED,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

// iOS reports a file without a readable central directory as not found.
const isListingError = ({ code }) =>
  [
    ErrorCodes.CORRUPT_ARCHIVE,
    ErrorCodes.FILE_NOT_FOUND,
    ErrorCodes.UNZIP,
  ].includes(code);

// A full disk has the same code as these errors, so only the message tells.
const DAMAGE_MESSAGES = [
  // Android
  /crc verification|DataFormatException|EOFException|file header/i,
  /fill buffer|read fully|compression method|Strong Encryption|split file/,
  // iOS
  /failed to (read zip entry|open file in zip|retrieve info)/,
];

const isDamageError = ({ code, message }) =>
  code === ErrorCodes.CORRUPT_ARCHIVE ||
  DAMAGE_MESSAGES.some(pattern => pattern.test(message));

/** The library runs one task at a time, so every event belongs to `runTask`. */
const trackProgress = async (onProgress, runTask) => {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await runTask();
  } finally {
    subscription.remove();
  }
};

export const archive = {
  /**
   * Writes the content of `directory` to a ZIP file. `archivePath` must be new,
   * because Android adds to an existing archive. Android calls `onProgress`
   * once for each top-level entry, and iOS once for each file.
   */
  packDirectory: ({ directory, archivePath, onProgress }) =>
    trackProgress(onProgress, () => zip(directory, archivePath, BEST_SPEED)),

  /**
   * Resolves the status 'damaged', or 'listed' with `entries`. An entry has
   * `path`, `isDirectory`, `isEncrypted` and its declared unpacked `size`.
   */
  listEntries: async archivePath => {
    try {
      return { status: 'listed', entries: await listContents(archivePath) };
    } catch (error) {
      if (isListingError(error)) {
        return { status: 'damaged' };
      }
      throw error;
    }
  },

  /**
   * Unpacks the entries at or below `entryPaths` and verifies their checksums.
   * Resolves the status 'unpacked' or 'damaged'. A failure leaves partial output.
   */
  unpackEntries: async ({ archivePath, entryPaths, directory, onProgress }) => {
    try {
      await trackProgress(onProgress, () =>
        unzip(archivePath, directory, { entries: entryPaths }),
      );
      return { status: 'unpacked' };
    } catch (error) {
      if (isDamageError(error)) {
        return { status: 'damaged' };
      }
      throw error;
    }
  },
};
