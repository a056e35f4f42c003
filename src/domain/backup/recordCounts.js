import { formatCount } from '../../utils/text';
import { RECORD_TYPES } from '../records';

/** The parts of a backup that the user is told about: tables and 'photos'. */
export const NOUNS_BY_PART = {
  ...Object.fromEntries(
    Object.entries(RECORD_TYPES)
      .filter(([, { nouns }]) => nouns)
      .map(([table, { nouns }]) => [table, nouns]),
  ),
  photos: { singular: 'photo', plural: 'photos' },
  doseTicks: { singular: 'checked-off dose', plural: 'checked-off doses' },
  gameResults: { singular: 'game result', plural: 'game results' },
};

/** Leaves out deleted records and skipped games, which no screen lists. */
export const countVisibleRecords = records =>
  records.filter(record => record.active !== false && !record.skipped).length;

/**
 * Returns each `part` that the backup or the phone has, with its `count` in the
 * backup, a `text` such as "12 people" and the phone's `replacedCount`.
 */
export const compareRecordCounts = (backupCounts, replacedCounts) =>
  Object.entries(NOUNS_BY_PART)
    .map(([part, { singular, plural }]) => {
      const count = backupCounts[part] ?? 0;
      const text = formatCount(count, singular, plural);
      return { part, count, text, replacedCount: replacedCounts[part] ?? 0 };
    })
    .filter(({ count, replacedCount }) => count + replacedCount > 0);
