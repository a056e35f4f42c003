import { upgradeVersion1 } from './version1';

/**
 * The function at index N turns the `records` of a version N + 1 document into
 * those of the next version. It runs before validation, so it must not throw on
 * a malformed value. Append only.
 */
const UPGRADES = [upgradeVersion1];

export const upgradeRecords = (records, formatVersion) =>
  UPGRADES.slice(formatVersion - 1).reduce(
    (rowsByTable, upgrade) => upgrade(rowsByTable),
    records,
  );
