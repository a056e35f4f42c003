import { open } from 'react-native-nitro-sqlite';
import { DATABASE_DIRECTORY_NAME } from './directories';

const executeStatement = async (transaction, sql, parameters = []) => {
  const { rows } = await transaction.executeAsync(sql, parameters);
  return rows._array;
};

/**
 * The library does not roll back a failed COMMIT. SQLite can leave that
 * transaction open, and every later BEGIN would then fail.
 */
const commitTransaction = async (connection, transaction) => {
  try {
    transaction.commit();
  } catch (error) {
    // ROLLBACK rejects if SQLite has already rolled back, as on a full disk.
    await connection.executeAsync('ROLLBACK').catch(() => {});
    throw error;
  }
};

export const createDatabase = () => {
  let connection;

  return {
    /** Opens the connection once. A retry after a failed startup reuses it. */
    open: async () => {
      connection ??= open({
        name: 'memory-porch.sqlite',
        location: DATABASE_DIRECTORY_NAME,
      });
      connection.execute('PRAGMA foreign_keys = ON');
      connection.execute('PRAGMA secure_delete = ON');
      // A statement journal over 64 KiB would need a temporary directory, and
      // before Android 13 none is writable.
      connection.execute('PRAGMA temp_store = MEMORY');
    },

    /**
     * Runs `callback({ execute })` in a queued transaction and resolves its
     * value. `execute` runs one statement and resolves its rows. Reads use this
     * too: a query outside the queue would join whichever transaction is open.
     * A nested call deadlocks.
     */
    transaction: async callback =>
      connection.transaction(async transaction => {
        const value = await callback({
          execute: (sql, parameters) =>
            executeStatement(transaction, sql, parameters),
        });
        await commitTransaction(connection, transaction);
        return value;
      }),
  };
};
