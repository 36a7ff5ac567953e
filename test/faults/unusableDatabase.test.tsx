import { screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../../dev/createSqlJsDatabase';
import { migrateDatabase } from '../../src/storage/migrateDatabase';
import { finishBurst } from '../support/advanceTimers';
import { createSeededDatabase } from '../support/createTestDatabase';
import { createHistory } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** From SQLite's file format. The first page holds the header and the schema. */
const PAGE_BYTE_COUNT = 4096;
const USER_VERSION_INDEX = 60;

test.each([
  {
    fault: 'a newer version',
    damageFile: (bytes: Buffer) => bytes.writeUInt32BE(99, USER_VERSION_INDEX),
    title: 'Update Watch Accuracy',
  },
  {
    fault: 'corrupt tables',
    damageFile: (bytes: Buffer) => bytes.fill(0xff, PAGE_BYTE_COUNT),
    title: "Couldn't open your data",
  },
])(
  'a database with $fault gets a clear screen and is left untouched',
  async ({ damageFile, title }) => {
    const sqlJs = await initSqlJs();
    const intactConnection = new sqlJs.Database();
    await migrateDatabase(createSqlJsDatabase(intactConnection));
    const bytes = Buffer.from(intactConnection.export());
    damageFile(bytes);
    const connection = new sqlJs.Database(Uint8Array.from(bytes));

    await renderApp({ database: createSqlJsDatabase(connection) });
    await finishBurst();

    expect(screen.getByText(title)).toBeVisible();
    expect(bytes.equals(connection.export())).toBe(true);
  },
);

test('a file that is no database gets a clear screen and is not written to', async () => {
  const sqlJs = await initSqlJs();
  const database = createSqlJsDatabase(
    new sqlJs.Database(new Uint8Array(PAGE_BYTE_COUNT).fill(0xff)),
  );
  const executeBatch = jest.spyOn(database, 'executeBatch');

  await renderApp({ database });

  expect(screen.getByText("Couldn't open your data")).toBeVisible();
  expect(executeBatch).not.toHaveBeenCalled();
});

test('"Try again" opens a database that failed to open once', async () => {
  const database = await createSeededDatabase([createHistory({ name: 'Diver' })]);
  jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ database });

  await pressButton('Try again');

  expect(screen.getByText('Diver')).toBeVisible();
});

test('a watch that cannot be read gets an error, not an empty list', async () => {
  const phone = await renderApp({ histories: [createHistory({ name: 'Diver' })] });
  jest.spyOn(phone.database, 'execute').mockRejectedValue(new Error('disk I/O error'));

  await pressButton('Diver');

  expect(screen.getByText("Couldn't read this watch")).toBeVisible();
});
