// A restore replaces every table except the dose ticks, which it merges.
import { hasField, TABLE_NAMES } from '../domain/records';
import { clearTables } from './allTables';
import { listUsedPhotoNames } from './photos';
import { insertRows, updateRow } from './rows';

const REPLACED_TABLES = TABLE_NAMES.filter(table => table !== 'doseTicks');

/** Resolves the number of photos, and of visible records in each replaced table. */
export const countReplacedRecords = async transaction => {
  const counts = { photos: (await listUsedPhotoNames(transaction)).length };
  for (const table of REPLACED_TABLES) {
    const [{ recordCount }] = await transaction.execute(
      `SELECT count(*) AS recordCount FROM ${table}
       WHERE ${hasField(table, 'active') ? 'active' : 'TRUE'}
       AND ${hasField(table, 'skipped') ? 'NOT skipped' : 'TRUE'}`,
    );
    counts[table] = recordCount;
  }
  return counts;
};

/** A stored tick that followed a later time change returns to the restored time. */
const mergeTicks = async (transaction, ticks) => {
  const ticksById = new Map(ticks.map(tick => [tick.id, tick]));
  const storedTicks = await transaction.execute(
    `SELECT id, date, doseTime FROM doseTicks
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...ticksById.keys()])],
  );
  for (const storedTick of storedTicks) {
    const { id, date, doseTime } = ticksById.get(storedTick.id);
    if (storedTick.date !== date || storedTick.doseTime !== doseTime) {
      await updateRow(transaction, 'doseTicks', id, { date, doseTime });
    }
    ticksById.delete(id);
  }
  await insertRows(transaction, 'doseTicks', [...ticksById.values()]);
};

/**
 * A scheduled dose that was unticked and ticked again has one id in the backup
 * and another on the phone. This keeps the phone's, at or below `lastRowId`.
 */
const deleteSupersededTicks = (transaction, lastRowId) =>
  transaction.execute(
    `DELETE FROM doseTicks WHERE rowid > ? AND EXISTS (
       SELECT 1 FROM doseTicks AS stored
       WHERE stored.rowid <= ?
       AND stored.date = doseTicks.date
       AND stored.medicationId = doseTicks.medicationId
       AND stored.doseTime = doseTicks.doseTime
     )`,
    [lastRowId, lastRowId],
  );

/**
 * Clears the replaced tables and awaits `insertPages(insertRecords)`, which
 * passes the backup's records to `insertRecords(table, records)`.
 */
export const restoreTables = async (transaction, insertPages) => {
  const [{ lastRowId }] = await transaction.execute(
    'SELECT coalesce(max(rowid), 0) AS lastRowId FROM doseTicks',
  );
  await clearTables(transaction, REPLACED_TABLES);
  await insertPages((table, records) =>
    table === 'doseTicks'
      ? mergeTicks(transaction, records)
      : insertRows(transaction, table, records),
  );
  await deleteSupersededTicks(transaction, lastRowId);
};
