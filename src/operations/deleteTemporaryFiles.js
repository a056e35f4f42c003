// The system and other libraries keep files in the same directories, so only
// entries that match one of these are deleted.
const APP_ENTRY_PATTERNS = [
  // Exported PDFs, and the backup files of version 1.0.
  /\.(pdf|json)$/,
  // Backup directories and the copies of both pickers are named with a UUID.
  /^(rn_image_picker_lib_temp_)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i,
  // iOS first copies a picked document to `<bundle id>-Inbox`.
  /-Inbox$/,
];

const isAppEntry = ({ name }) =>
  APP_ENTRY_PATTERNS.some(pattern => pattern.test(name));

/**
 * Deletes what exports, backups and pickers left in the temporary directories.
 * An entry modified since this call began belongs to an operation that started
 * after it, and is kept.
 */
export const deleteTemporaryFiles =
  () =>
  async (dispatch, getState, { fileSystem }) => {
    const startTime = Date.now();
    const entries = await fileSystem.listTemporaryEntries();
    // A time in the future comes from a clock that was set back.
    const isInUse = ({ modifiedTime }) =>
      modifiedTime > startTime && modifiedTime <= Date.now();

    await Promise.all(
      entries
        .filter(entry => isAppEntry(entry) && !isInUse(entry))
        .map(entry => fileSystem.deleteFile(entry.path)),
    );
  };
