import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {}

/** Applies the pending migrations. Each commits together with its version. */
export const migrateDatabase = async (database, migrations = MIGRATIONS) => {
  const [{ user_version: storedVersion }] = await database.transaction(
    transaction => transaction.execute('PRAGMA user_version'),
  );
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `user_version=${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }

  for (let index = storedVersion; index < migrations.length; index++) {
    await database.transaction(async transaction => {
      for (const statement of migrations[index]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
};
