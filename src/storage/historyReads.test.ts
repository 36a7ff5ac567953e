import { readHistory, readOverviews } from './historyReads';
import { createSeededDatabase } from '../../test/support/createTestDatabase';
import { createHistory, createMeasurementPoints } from '../../test/support/factories';
import type { WatchHistory } from '../domain/types';

/** Returns a watch with one run on each day, labelled with that day. The last run is open. */
function createRunsOnDays(...dayCounts: number[]) {
  return createHistory(
    {},
    dayCounts.map(dayCount => ({
      label: `Day ${dayCount}`,
      measurements: createMeasurementPoints([dayCount, 0]),
    })),
  );
}

async function readOverviewLabels(...histories: WatchHistory[]) {
  const overviews = await readOverviews(await createSeededDatabase(histories));
  return overviews.map(({ runs }) => runs.map(({ run }) => run.label));
}

test("an overview has its own watch's newest two runs, oldest first", async () => {
  const labels = await readOverviewLabels(
    createRunsOnDays(1, 2, 3, 4),
    createRunsOnDays(),
    createRunsOnDays(0),
  );

  expect(labels).toEqual([['Day 3', 'Day 4'], [], ['Day 0']]);
});

test('an overview has the open run even if a wrong clock dated it before the others', async () => {
  expect(await readOverviewLabels(createRunsOnDays(1, 2, 0))).toEqual([['Day 2', 'Day 0']]);
});

test('a history takes three queries, however many runs it has', async () => {
  const history = createRunsOnDays(1, 2, 3, 4, 5);
  const database = await createSeededDatabase([history]);
  const execute = jest.spyOn(database, 'execute');

  await readHistory(database, history.watch.id);

  expect(execute).toHaveBeenCalledTimes(3);
});
