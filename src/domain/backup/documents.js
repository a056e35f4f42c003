// A document is one JSON file: a manifest, a page of records, or a whole
// version 1 backup. Each starts with the format and its version.
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from '../../constants/backup';
import { isLocalDate } from '../../utils/dates';
import { COUNT_FIELD } from '../records/fields';
import { normalizeSettings } from '../settings';
import { InvalidBackupError } from './InvalidBackupError';

const QUOTED_FORMAT = `"${BACKUP_FORMAT}"`;

/** Escapes U+FFFD, which `parseDocument` takes for a decoding error. */
export const serializeDocument = content =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    ...content,
  }).replaceAll('\uFFFD', '\\ufffd');

const classifyInvalidJson = text => {
  if (text.includes(QUOTED_FORMAT)) {
    // Only the end of a document closes two objects in a row.
    return /\}[\s,]*\}$/.test(text.slice(-20)) ? 'damaged' : 'truncated';
  }
  const isUtf16 = text.includes([...QUOTED_FORMAT].join('\0'));
  return isUtf16 ? 'wrongEncoding' : 'wrongFormat';
};

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError(classifyInvalidJson(text));
  }
};

/** Returns the content of a document whose version this app can read. */
export const parseDocument = text => {
  // `trim` also removes a byte-order mark.
  const content = parseJson(text.trim());
  if (content?.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError('wrongFormat');
  }
  if (!Number.isInteger(content.formatVersion) || content.formatVersion < 1) {
    throw new InvalidBackupError('damaged');
  }
  if (content.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new InvalidBackupError('newerVersion');
  }
  // Reading a file that is not UTF-8 replaces its accented letters with U+FFFD.
  if (text.includes('\uFFFD')) {
    throw new InvalidBackupError('wrongEncoding');
  }
  return content;
};

export const parseManifest = text => {
  const { createdDate, pageCount, settings } = parseDocument(text);
  if (!isLocalDate(createdDate) || !COUNT_FIELD.isStorable(pageCount)) {
    throw new InvalidBackupError('damaged');
  }
  return { createdDate, pageCount, settings: normalizeSettings(settings) };
};
