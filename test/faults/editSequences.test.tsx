import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { StyleSheet } from 'react-native';

import { addMeasurement } from '../../src/domain/addMeasurement';
import { deleteMeasurement } from '../../src/domain/measurementEdits';
import { endCurrentRun, joinWithPreviousRun, splitRun } from '../../src/domain/runEdits';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/timeUnits';
import { POSITIONS, type WatchHistory } from '../../src/domain/types';
import { formatExportCsv } from '../../src/formats/export/formatExportCsv';
import { mergeHistories } from '../../src/formats/merge/mergeHistories';
import { readHistory } from '../../src/storage/historyReads';
import { writeHistoryChanges } from '../../src/storage/historyWrites';
import { createSeededDatabase } from '../support/createTestDatabase';
import { createEntry, createHistory, createId, START_TIME } from '../support/factories';
import { listMeasurements, readContents } from '../support/importFiles';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton, selectOption } from '../support/userActions';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'measure',
    'measure',
    'measure',
    'replace',
    'delete',
    'newRun',
    'split',
    'join',
    'importExport',
    'importSpreadsheet',
  ),
  // The negative step is a device clock that was set back.
  elapsedMs: fc.constantFrom(
    0,
    30_000,
    3 * MS_PER_HOUR,
    MS_PER_DAY,
    40 * MS_PER_DAY,
    -2 * MS_PER_DAY,
  ),
  offsetSec: fc.oneof(fc.constant(0), fc.integer({ min: -3600, max: 3600 })),
  position: fc.constantFrom(...POSITIONS),
  /** Selects the measurement or the earlier state that the action applies to. */
  index: fc.nat(50),
});

const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function importText(history: WatchHistory, text: string) {
  const { histories } = await readContents(text);
  return mergeHistories([history], histories, createId).at(0)?.after ?? history;
}

async function applyStep(
  states: WatchHistory[],
  { action, offsetSec, position, index }: Step,
  time: number,
) {
  const history = states.at(-1)!;
  const measurements = listMeasurements([history]);
  const { id, runId } = measurements[index % measurements.length] ?? { id: '', runId: '' };
  switch (action) {
    case 'measure':
    case 'replace':
      return addMeasurement(
        history,
        createEntry(time, offsetSec, { position, shouldReplacePrevious: action === 'replace' }),
        createId,
      );
    case 'delete':
      return deleteMeasurement(history, id);
    case 'newRun':
      return endCurrentRun(history, time);
    case 'split':
      return splitRun(history, id, createId());
    case 'join':
      return joinWithPreviousRun(history, runId);
    case 'importExport':
      return importText(history, formatExportCsv([states[index % states.length]]));
    case 'importSpreadsheet': {
      const rows = [time - index * MS_PER_DAY, time].map(
        rowTime => `Diver,${new Date(rowTime).toISOString()},${offsetSec}`,
      );
      return importText(history, ['Watch,Date,Offset', ...rows].join('\n'));
    }
  }
}

/** Returns, for each step, the history that the app then shows and the one that it has stored. */
async function runSequence(steps: Step[]) {
  const states = [createHistory({ name: 'Diver' })];
  const storedStates = [...states];
  const database = await createSeededDatabase(states);
  let time = START_TIME;
  for (const step of steps) {
    time += step.elapsedMs;
    const after = await applyStep(states, step, time);
    await writeHistoryChanges(database, [{ before: states.at(-1)!, after }]);
    states.push(after);
    storedStates.push(await readHistory(database, after.watch.id));
  }
  return { database, states, storedStates };
}

function checkSequences(
  numRuns: number,
  checkResult: (result: Awaited<ReturnType<typeof runSequence>>) => void | Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, async steps => checkResult(await runSequence(steps))),
    { seed: 1, numRuns },
  );
}

test('a watch has at most one open run', () =>
  checkSequences(100, ({ storedStates }) => {
    for (const { runs } of storedStates) {
      expect(runs.filter(({ run }) => run.endedAt === null).length).toBeLessThanOrEqual(1);
    }
  }));

test('no run is empty', () =>
  checkSequences(100, ({ storedStates }) => {
    const runs = storedStates.flatMap(history => history.runs);

    expect(runs.filter(({ measurements }) => measurements.length === 0)).toEqual([]);
  }));

test('what the app shows is what it has stored', () =>
  checkSequences(100, ({ states, storedStates }) => {
    expect(storedStates).toEqual(states);
  }));

test('no screen has NaN or Infinity in its text or its geometry', () =>
  checkSequences(12, async ({ database, states }) => {
    fc.pre(states.at(-1)!.runs.at(-1)?.run.endedAt === null);
    await renderApp({ database, responderMode: 'silent' });

    await openTab('Compare');
    await pressButton('Diver');
    const offsetChartValues = listRenderedValues();
    await selectOption('Rate');
    await pressButton('Insights');

    expect([...offsetChartValues, ...listRenderedValues()].join()).not.toMatch(/NaN|Infinity/);
    await screen.unmountAsync();
  }));

/** Returns the text and the geometry of every mounted screen, covered ones too. */
function listRenderedValues() {
  return screen.root
    .findAll(node => typeof node.type === 'string')
    .flatMap(({ children, props }) => [
      ...children.filter(child => typeof child === 'string'),
      props.accessibilityLabel,
      props.d,
      props.cx,
      props.cy,
      ...Object.values(StyleSheet.flatten(props.style) ?? {}),
    ]);
}
