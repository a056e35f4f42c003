import { open } from 'react-native-nitro-sqlite';
import { DATABASE_DIRECTORY_NAME } from './directories';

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
    },

    /**
     * Runs `callback({ execute })` in a queued transaction and resolves its
     * value. `execute` runs one statement and resolves its rows. Reads use this
     * too: a query outside the queue would join whichever transaction is open.
     * A nested call deadlocks.
     */
    transaction: async callback =>
      connection.transaction(transaction =>
        callback({
          execute: async (sql, parameters = []) => {
            const { results } = await transaction.executeAsync(sql, parameters);
            return results;
          },
        }),
      ),
  };
};
