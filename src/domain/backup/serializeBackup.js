import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from '../../constants/backup';

/**
 * Returns the text of a backup file. `photosByName` maps photo file names to
 * base64 content. A person whose photo it lacks is saved without one.
 * U+FFFD is escaped, because `parseBackup` takes it for a decoding error.
 */
export const serializeBackup = (
  { createdDate, settings, records },
  photosByName = new Map(),
) =>
  JSON.stringify({
    // `format` is first, so that the start of a truncated file identifies it.
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdDate,
    settings,
    records: {
      ...records,
      people: records.people.map(({ photoUri, ...person }) => ({
        ...person,
        photo: photosByName.get(photoUri) ?? null,
      })),
    },
  }).replaceAll('\uFFFD', '\\ufffd');
