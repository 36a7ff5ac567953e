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

/** Returns a new watch's history, and the history after each of `steps`. */
async function applySteps(steps: Step[]) {
  const states = [createHistory({ name: 'Diver' })];
  let time = START_TIME;
  for (const step of steps) {
    time += step.elapsedMs;
    states.push(await applyStep(states, step, time));
  }
  return states;
}

function checkSequences(
  numRuns: number,
  checkStates: (states: WatchHistory[]) => void | Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, async steps => checkStates(await applySteps(steps))),
    { seed: 1, numRuns },
  );
}

test("only a watch's newest run can be open", () =>
  checkSequences(100, states => {
    const olderRuns = states.flatMap(({ runs }) => runs.slice(0, -1));

    expect(olderRuns.filter(({ run }) => run.endedAt === null)).toEqual([]);
  }));

test('no run is empty', () =>
  checkSequences(100, states => {
    const runs = states.flatMap(history => history.runs);

    expect(runs.filter(({ measurements }) => measurements.length === 0)).toEqual([]);
  }));

test('storing each difference keeps the database equal to the history', () =>
  checkSequences(100, async ([initialState, ...laterStates]) => {
    const database = await createSeededDatabase([initialState]);
    let before = initialState;
    for (const after of laterStates) {
      await writeHistoryChanges(database, [{ before, after }]);

      expect(await readHistory(database, after.watch.id)).toEqual(after);
      before = after;
    }
  }));

test('no screen has NaN or Infinity in its text or its geometry', () =>
  checkSequences(12, async states => {
    fc.pre(states.at(-1)!.runs.at(-1)?.run.endedAt === null);
    await renderApp({ histories: states.slice(-1), responderMode: 'silent' });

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
