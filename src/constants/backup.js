/** The value of `format` in every backup file. */
export const BACKUP_FORMAT = 'memory-porch-backup';

/** `docs/backup-format.md` says when to increment this. */
export const BACKUP_FORMAT_VERSION = 2;

export const BACKUP_FILE_PREFIX = 'Memory Porch backup';

// One limit for saving and restoring, so every saved file can be restored.
export const MAX_BACKUP_MEGABYTES = 30;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
