import { mergeHistories } from './mergeHistories';
import { createSeededDatabase } from '../../../test/support/createTestDatabase';
import { createHistory, getDayTime, type RunOverrides } from '../../../test/support/factories';
import { IMPORT_CONTEXT, listRunOffsets, readContents } from '../../../test/support/importFiles';
import type { WatchHistory } from '../../domain/types';
import { readAllHistories } from '../../storage/historyReads';
import { writeHistoryChanges } from '../../storage/historyWrites';

/** Merges through SQLite, so that each test also checks the schema's constraints. */
async function importHistories(stored: WatchHistory[], imported: WatchHistory[]) {
  const database = await createSeededDatabase(stored);
  await writeHistoryChanges(database, mergeHistories(stored, imported, IMPORT_CONTEXT.createId));
  return readAllHistories(database);
}

/** Each measurement's offset is its day, so that `listRunOffsets` shows where it went. */
function createRunOverrides(days: number[], overrides: Partial<RunOverrides> = {}): RunOverrides {
  const measurements = days.map(day => ({ referenceAt: getDayTime(day), offsetSec: day }));
  return { measurements, ...overrides };
}

/** Returns a watch that shares no ID with any other. */
function createPilot(...runDays: number[][]) {
  return createHistory(
    { name: 'Pilot' },
    runDays.map(days => createRunOverrides(days)),
  );
}

/** Returns one state of a watch whose IDs are the same in every state, as in its exports. */
function createSnapshot(daysByRunId: Record<string, number[]>) {
  const runs = Object.entries(daysByRunId).map(([id, days]) => ({
    id,
    measurements: createRunOverrides(days).measurements.map(fields => ({
      ...fields,
      id: `day-${fields.offsetSec}`,
    })),
  }));
  return createHistory({ id: 'pilot', name: 'Pilot' }, runs);
}

function listOpenFlags([{ runs }]: WatchHistory[]) {
  return runs.map(({ run }) => run.endedAt === null);
}

describe('watches', () => {
  test('matches a renamed watch by ID, and keeps its stored details', async () => {
    const stored = createHistory({ id: 'pilot', name: 'Renamed', maker: 'Stowa' });

    const result = await importHistories([stored], [createSnapshot({ a: [1] })]);

    expect(result.map(({ watch }) => watch)).toEqual([stored.watch]);
  });

  test('matches a watch by name in any letter case', async () => {
    const result = await importHistories([createHistory({ name: 'PILOT' })], [createPilot([1])]);

    expect(result).toMatchObject([{ watch: { name: 'PILOT' }, runs: [{}] }]);
  });

  test('keeps two watches with one name apart', async () => {
    const stored = createSnapshot({ a: [1] });

    const result = await importHistories([stored], [createPilot([2]), stored]);

    expect(result.map(history => listRunOffsets([history]))).toEqual([[[1]], [[2]]]);
  });

  test('prefers, of two watches with its name, the one that shares a measurement', async () => {
    const result = await importHistories(
      [createPilot([1]), createPilot([5])],
      [createPilot([5, 6])],
    );

    expect(listRunOffsets(result)).toEqual([[1], [5, 6]]);
  });
});

describe('an older export', () => {
  test('changes nothing if the phone has all its rows', () => {
    const stored = createSnapshot({ a: [1, 2, 3], b: [4] });

    expect(mergeHistories([stored], [createSnapshot({ a: [1, 2] })], () => 'id')).toEqual([]);
  });

  test('restores a deleted run as an ended one', async () => {
    const result = await importHistories(
      [createSnapshot({ b: [4] })],
      [createSnapshot({ a: [1, 2] })],
    );

    expect(listRunOffsets(result)).toEqual([[1, 2], [4]]);
    expect(listOpenFlags(result)).toEqual([false, true]);
  });

  test('restores deleted rows to the half of a split run that they belong to', async () => {
    const stored = createSnapshot({ a: [2], b: [4, 6] });

    const result = await importHistories([stored], [createSnapshot({ a: [1, 2, 3, 4, 5, 6, 7] })]);

    expect(listRunOffsets(result)).toEqual([
      [1, 2, 3],
      [4, 5, 6, 7],
    ]);
  });

  test('does not bring back a run that was joined to another', async () => {
    const stored = createSnapshot({ a: [1, 2, 3] });

    const result = await importHistories([stored], [createSnapshot({ a: [1], b: [2, 3] })]);

    expect(result).toEqual([stored]);
  });
});

describe('a newer export', () => {
  test('brings the phone to the exported state', async () => {
    const newer = createSnapshot({ a: [1, 2, 3], b: [4, 5] });

    expect(await importHistories([createSnapshot({ a: [1, 2] })], [newer])).toEqual([newer]);
  });

  test('ends the open run if only a later run is new', async () => {
    const newer = createSnapshot({ a: [1, 2], b: [4] });

    const result = await importHistories([createSnapshot({ a: [1, 2] })], [newer]);

    expect(listOpenFlags(result)).toEqual([false, true]);
  });

  test('does not overwrite a stored note', async () => {
    const measurements = [{ id: 'day-1', referenceAt: getDayTime(1), note: 'Edited' }];
    const stored = createHistory({ id: 'pilot' }, [{ id: 'a', measurements }]);

    const [{ runs }] = await importHistories([stored], [createSnapshot({ a: [1, 2] })]);

    expect(runs[0].measurements.map(({ note }) => note)).toEqual(['Edited', null]);
  });
});

describe('history without shared IDs', () => {
  test('skips a row in the same second as a stored one', () => {
    const measurements = [{ referenceAt: getDayTime(1) + 999 }];
    const imported = createHistory({ name: 'Pilot' }, [{ measurements }]);

    expect(mergeHistories([createPilot([1])], [imported], () => 'id')).toEqual([]);
  });

  test('adds earlier history as an ended run', async () => {
    const result = await importHistories([createPilot([5])], [createPilot([1, 2])]);

    expect(listRunOffsets(result)).toEqual([[1, 2], [5]]);
    expect(listOpenFlags(result)).toEqual([false, true]);
  });

  test('adds later history as the open run', async () => {
    const result = await importHistories([createPilot([1])], [createPilot([5, 6])]);

    expect(listRunOffsets(result)).toEqual([[1], [5, 6]]);
    expect(listOpenFlags(result)).toEqual([false, true]);
  });

  test('joins overlapping rows to the open run from its start on', async () => {
    const result = await importHistories([createPilot([3, 5])], [createPilot([1, 2, 4, 6])]);

    expect(listRunOffsets(result)).toEqual([
      [1, 2],
      [3, 4, 5, 6],
    ]);
  });

  test('divides a run that spans an ended run, so that no runs overlap', async () => {
    const result = await importHistories([createPilot([3, 5], [9])], [createPilot([1, 4, 7])]);

    expect(listRunOffsets(result)).toEqual([[1], [3, 4, 5], [7], [9]]);
  });

  test('continues a run from a spreadsheet that has grown since its import', async () => {
    const endedAt = new Date(getDayTime(2)).toISOString();
    const stored = createHistory({ name: 'Pilot' }, [createRunOverrides([1, 2], { endedAt })]);

    const result = await importHistories([stored], [createPilot([1, 2, 3])]);

    expect(listRunOffsets(result)).toEqual([[1, 2, 3]]);
    expect(listOpenFlags(result)).toEqual([true]);
  });

  test("keeps the resets in history between a run's last measurement and its end", async () => {
    const endedAt = new Date(getDayTime(9)).toISOString();
    const stored = createHistory({ name: 'Pilot' }, [createRunOverrides([1], { endedAt })]);

    const result = await importHistories([stored], [createPilot([3, 4], [5, 6])]);

    expect(listRunOffsets(result)).toEqual([[1], [3, 4], [5, 6]]);
  });
});

describe('a spreadsheet that was imported before', () => {
  // The first date is between the clock changes of the US and of Europe.
  const TEXT = 'Date,Offset,Reset\n2026-03-28,0,\n2026-03-30,8,';

  test.each(['America/Los_Angeles', 'Europe/London', 'Asia/Kolkata'])(
    'adds nothing after travel from Berlin to %s',
    async timeZone => {
      const stored = await readContents(TEXT, { timeZone: 'Europe/Berlin' });
      const imported = await readContents(TEXT, { timeZone });

      expect(mergeHistories(stored.histories, imported.histories, () => 'id')).toEqual([]);
    },
  );

  test('adds a reset that has the time of the last stored row', async () => {
    const stored = await readContents(TEXT);
    const imported = await readContents(`${TEXT}\n2026-03-30,0,x\n2026-03-31,4,`);

    const result = await importHistories(stored.histories, imported.histories);

    expect(listRunOffsets(result)).toEqual([
      [0, 8],
      [0, 4],
    ]);
  });
});
