import { readAllHistories } from './historyReads';
import { deleteWatch, writeHistoryChanges } from './historyWrites';
import { createSeededDatabase } from '../../test/support/createTestDatabase';
import {
  createHistory,
  createMeasurementPoints,
  createSingleRunHistory,
} from '../../test/support/factories';
import { updateMeasurement } from '../domain/measurementEdits';

test('a history reads back as it was written', async () => {
  const history = createHistory(
    {
      name: "007'); DROP TABLE runs; --",
      archived: true,
      tolerance: { minSecPerDay: 0, maxSecPerDay: 5.5 },
    },
    [
      { label: '0123', measurements: createMeasurementPoints([0, -1.25], [1, 2]) },
      { measurements: createMeasurementPoints([2, 0, 'crownLeft']) },
    ],
  );

  expect(await readAllHistories(await createSeededDatabase([history]))).toEqual([history]);
});

test('a run with more values than one statement can bind reads back as it was written', async () => {
  const measurements = Array.from({ length: 3001 }, (_, index) => ({ referenceAt: index }));
  const history = createHistory({}, [{ measurements }]);

  expect(await readAllHistories(await createSeededDatabase([history]))).toEqual([history]);
});

test('an edit writes no measurement that it left alone', async () => {
  const before = createSingleRunHistory({}, [0, 0], [1, 2]);
  const [unchanged, edited] = before.runs[0].measurements;
  const database = await createSeededDatabase([before]);
  const executeBatch = jest.spyOn(database, 'executeBatch');

  await writeHistoryChanges(database, [
    { before, after: updateMeasurement(before, edited.id, { note: 'Wound' }) },
  ]);

  const parameters = executeBatch.mock.calls[0][0].flatMap(statement => statement.parameters);
  expect(parameters).toContain(edited.id);
  expect(parameters).not.toContain(unchanged.id);
});

test('an edit that changes nothing sends no batch, since the phone rejects an empty one', async () => {
  const history = createSingleRunHistory({}, [0, 0]);
  const database = await createSeededDatabase([history]);
  const executeBatch = jest.spyOn(database, 'executeBatch');

  await writeHistoryChanges(database, [{ before: history, after: history }]);

  expect(executeBatch).not.toHaveBeenCalled();
});

test('the schema rejects a second open run', async () => {
  const history = createHistory({}, [
    { endedAt: null, measurements: createMeasurementPoints([0, 0]) },
    { measurements: createMeasurementPoints([1, 0]) },
  ]);

  await expect(createSeededDatabase([history])).rejects.toThrow(
    'UNIQUE constraint failed: runs.watchId',
  );
});

test.each(['runs', 'measurements'])(
  "deleting a watch deletes its %s and no other watch's",
  async table => {
    const [deleted, kept] = [
      createSingleRunHistory({}, [0, 0]),
      createSingleRunHistory({}, [0, 0]),
    ];
    const database = await createSeededDatabase([deleted, kept]);

    await deleteWatch(database, deleted.watch.id);

    expect(await database.execute(`SELECT watchId FROM ${table}`)).toEqual([
      { watchId: kept.watch.id },
    ]);
  },
);
