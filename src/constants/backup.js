/** The value of `format` in every JSON file of a backup. */
export const BACKUP_FORMAT = 'memory-porch-backup';

/** `docs/backup-format.md` says when to increment this. */
export const BACKUP_FORMAT_VERSION = 2;

export const BACKUP_FILE_PREFIX = 'Memory Porch backup';

// The top-level entries of an archive.
export const MANIFEST_NAME = 'manifest.json';
export const PAGES_DIRECTORY_NAME = 'records';
export const PHOTOS_DIRECTORY_NAME = 'photos';

export const MAX_UNPACKED_GIGABYTES = 2;

export const BACKUP_LIMITS = {
  // One limit for saving and restoring, so every saved file can be restored.
  maxUnpackedBytes: MAX_UNPACKED_GIGABYTES * 1_000_000_000,
  // Its headers can make an archive larger than its content.
  maxFileBytes: MAX_UNPACKED_GIGABYTES * 1_050_000_000,
  // The largest file that is read into memory, and the limit of version 1.
  maxJsonBytes: 30_000_000,
  recordsPerPage: 500,
};
