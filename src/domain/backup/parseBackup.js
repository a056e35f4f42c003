import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from '../../constants/backup';
import { isLocalDate } from '../../utils/dates';
import { normalizeSettings } from '../settings';
import { parseTables } from './parseTables';
import { upgradeVersion1Records } from './upgrades';

const classifyInvalidJson = text => {
  if (text !== '' && !text.includes(`"${BACKUP_FORMAT}"`)) {
    return 'wrongFormat';
  }
  // Only the end of a backup closes two objects in a row.
  const isComplete = /\}[\s,]*\}$/.test(text.slice(-20));
  return isComplete ? 'damaged' : 'truncated';
};

const parseContent = content => {
  if (content?.format !== BACKUP_FORMAT) {
    return { status: 'wrongFormat' };
  }
  const { formatVersion, createdDate } = content;
  if (
    Number.isInteger(formatVersion) &&
    formatVersion > BACKUP_FORMAT_VERSION
  ) {
    return { status: 'newerVersion' };
  }
  if (
    ![1, BACKUP_FORMAT_VERSION].includes(formatVersion) ||
    !isLocalDate(createdDate) ||
    !content.records
  ) {
    return { status: 'damaged' };
  }
  const { records, damagedTable } = parseTables(
    formatVersion === 1
      ? upgradeVersion1Records(content.records)
      : content.records,
  );
  if (damagedTable) {
    return { status: 'damaged', damagedTable };
  }
  const settings = normalizeSettings(content.settings);
  return { status: 'valid', backup: { createdDate, settings, records } };
};

/**
 * Validates the whole text of a backup file. Returns the status 'valid' with the
 * `backup`, or 'wrongFormat', 'truncated', 'newerVersion', 'wrongEncoding' or
 * 'damaged'. If the damage is within one table, `damagedTable` names it.
 */
export const parseBackup = fileText => {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  let content;
  try {
    content = JSON.parse(text);
  } catch {
    return { status: classifyInvalidJson(text) };
  }
  const result = parseContent(content);
  // Reading a file that is not UTF-8 replaces its accented letters with U+FFFD.
  return result.status === 'valid' && text.includes('\uFFFD')
    ? { status: 'wrongEncoding' }
    : result;
};
