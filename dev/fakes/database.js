import { simulateFault } from './faults';

const isReadStatement = sql =>
  /^\s*(SELECT|WITH|EXPLAIN|PRAGMA [^=]+$)/.test(sql);

const runStatement = (connection, sql, parameters) => {
  if (/;\s*\S/.test(sql)) {
    throw new Error(`The phone runs only the first statement of sql=${sql}`);
  }
  if (parameters.includes(undefined)) {
    throw new Error(`parameters contains undefined for sql=${sql}`);
  }
  const statement = connection.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

/** Real SQLite in memory. `sqlJs` is the initialized sql.js module. */
export const createFakeDatabase = (device, sqlJs) => {
  let connection;
  let queue = Promise.resolve();

  const enqueueTask = task => {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  };

  const runTransaction = async callback => {
    let hasWritten = false;
    const execute = async (sql, parameters = []) => {
      const isRead = isReadStatement(sql);
      await simulateFault(device, isRead ? 'database.read' : 'database.write');
      hasWritten ||= !isRead;
      return runStatement(connection, sql, parameters);
    };

    connection.run('BEGIN');
    try {
      const value = await callback({ execute });
      connection.run('COMMIT');
      if (hasWritten) {
        device.onStorageChange();
      }
      return value;
    } catch (error) {
      connection.run('ROLLBACK');
      // Like the native library, this keeps the message and drops the class.
      throw new Error(error.message, { cause: error });
    }
  };

  return {
    open: async () => {
      await simulateFault(device, 'database.open');
      connection ??= new sqlJs.Database(device.databaseBytes);
      connection.run('PRAGMA foreign_keys = ON');
    },

    transaction: callback => enqueueTask(() => runTransaction(callback)),

    /** For the preview's persistence. Exporting resets the connection's PRAGMAs. */
    exportBytes: () =>
      enqueueTask(() => {
        const bytes = connection.export();
        connection.run('PRAGMA foreign_keys = ON');
        return bytes;
      }),
  };
};
