import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../../../dev/standIns/SqlJsDatabase';
import { migrateDatabase } from '../migrateDatabase';

const FIRST_MIGRATION = ['CREATE TABLE items (size)', 'INSERT INTO items VALUES (1)'];

let database: SqlJsDatabase;

beforeEach(async () => {
  database = new SqlJsDatabase(new (await initSqlJs()).Database());
  await database.open();
  await migrateDatabase(database, [FIRST_MIGRATION]);
});

it('applies only the pending migrations', async () => {
  await migrateDatabase(database, [FIRST_MIGRATION, ['UPDATE items SET size = size + 1']]);
  expect(await database.execute('SELECT * FROM items')).toEqual([{ size: 2 }]);
});

it('rolls back a migration that fails', async () => {
  const failingMigration = ['DELETE FROM items', 'DROP TABLE absent'];
  await expect(migrateDatabase(database, [FIRST_MIGRATION, failingMigration])).rejects.toThrow(
    'absent',
  );
  expect(await database.execute('SELECT * FROM items')).toEqual([{ size: 1 }]);
});

it('refuses a database from a later release', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow('user_version (1)');
});
