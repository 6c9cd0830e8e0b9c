import type { Database } from '../platform/Database';

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  const [{ user_version: storedVersion }] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version (${storedVersion}) exceeds the latest known version (${migrations.length})`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.transaction(async transaction => {
      for (const statement of migrations[version]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
