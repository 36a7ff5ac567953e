import { readAllHistories } from './historyReads';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { createSeededDatabase, createTestDatabase } from '../../test/support/createTestDatabase';
import { createSingleRunHistory } from '../../test/support/factories';

const CREATE_STRAPS = 'CREATE TABLE straps (id TEXT)';

test('creates five STRICT tables', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database);

  expect(
    await database.execute('SELECT name FROM pragma_table_list WHERE strict ORDER BY name'),
  ).toEqual(['clock_sync', 'measurements', 'runs', 'settings', 'watches'].map(name => ({ name })));
});

test('upgrades a populated earlier version and keeps its data', async () => {
  const history = createSingleRunHistory({}, [0, 1]);
  const database = await createSeededDatabase([history]);

  await migrateDatabase(database, [...MIGRATIONS, [CREATE_STRAPS]]);

  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length + 1 },
  ]);
  expect(await readAllHistories(database)).toEqual([history]);
});

test('rolls a failed migration back together with its version number', async () => {
  const database = await createSeededDatabase();

  await expect(
    migrateDatabase(database, [...MIGRATIONS, [CREATE_STRAPS, CREATE_STRAPS]]),
  ).rejects.toThrow('already exists');

  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
  await expect(database.execute('SELECT * FROM straps')).rejects.toThrow('no such table');
});

test('keeps temporary data in memory, since Android may offer no directory for it', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database);

  expect(await database.execute('PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
});
