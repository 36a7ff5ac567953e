import { screen } from '@testing-library/react-native';

import type { Database } from '../../src/services/Database';
import { advanceTimers, flushUpdates } from '../support/advanceTimers';
import type { TestPhone } from '../support/createTestPhone';
import { createHistory, createMeasurementPoints, getDayTarget } from '../support/factories';
import { loadFixture } from '../support/importFiles';
import { readAllRows } from '../support/readAllRows';
import { renderApp } from '../support/renderApp';
import { pressButton, tapAt, toggleSwitch, typeText } from '../support/userActions';

const HISTORY = createHistory({ name: 'Diver' }, [
  { measurements: createMeasurementPoints([-5, 9]) },
  { measurements: createMeasurementPoints([-2, 1], [-1, 3]) },
]);

const TYPED_TEXT = '25';

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function tapAfterStop(phone: TestPhone) {
  await pressButtons('Diver', 'Measure');
  await tapAt(phone, getDayTarget(0) + 200_000);
  await pressButton('It stopped or was set');
}

async function openImportPreview({ services }: TestPhone) {
  services.files.pickFile.mockResolvedValue(loadFixture('clock_times.csv'));
  await pressButtons('Settings', 'Import data');
  await advanceTimers(1000);
  await flushUpdates();
}

const FORMS = [
  { name: 'a new watch', openForm: () => pressButtons('Add watch'), field: 'Name', button: 'Save' },
  {
    name: 'a watch',
    openForm: () => pressButtons('Diver', 'Edit'),
    field: 'Maker',
    button: 'Save',
  },
  { name: 'a tap', openForm: tapAfterStop, field: 'Note', button: 'Save' },
  {
    name: 'a note',
    openForm: () => pressButtons('Diver', '+3.00 s'),
    field: 'Note',
    button: 'Save',
  },
  {
    name: 'a run name',
    openForm: () => pressButtons('Diver', 'Current run', 'Rename Run 1'),
    field: 'Run name',
    button: 'Save',
  },
  {
    name: 'a threshold',
    openForm: () => pressButtons('Settings', 'Thresholds'),
    field: 'Fair threshold (s/d)',
    button: 'Save',
  },
  { name: 'an import', openForm: openImportPreview, field: 'Watch name', button: 'Import' },
];

const CONFIRMATIONS = [
  { path: ['Diver', 'New run'], button: 'Start new run' },
  { path: ['Diver', '+3.00 s', 'Delete measurement'], button: 'Delete' },
  { path: ['Diver', '+3.00 s', 'Start a new run here'], button: 'Start new run' },
  { path: ['Diver', '+1.00 s', 'Join with previous run'], button: 'Join runs' },
  { path: ['Diver', 'Edit', 'Delete watch'], button: 'Delete' },
  { path: ['Settings', 'Delete all data'], button: 'Delete everything' },
];

/** Auto-sync is off, so that only the user's action writes. */
function renderWithoutSync() {
  return renderApp({ histories: [HISTORY], settings: { autoSync: false } });
}

/** Calls `attemptWrite` once for each statement of its batch, with a failure after that statement. */
async function failAtEachStatement(database: Database, attemptWrite: () => Promise<void>) {
  const { executeBatch } = database;
  let statementCount = 1;
  for (let index = 0; index < statementCount; index += 1) {
    database.executeBatch = statements => {
      statementCount = statements.length;
      return executeBatch([...statements.slice(0, index + 1), { sql: 'SELECT * FROM full_disk' }]);
    };
    await attemptWrite();
  }
  database.executeBatch = executeBatch;
}

test.each(FORMS)(
  'a failure to save $name changes nothing and keeps the input',
  async ({ openForm, field, button }) => {
    const phone = await renderWithoutSync();
    await openForm(phone);
    await typeText(field, TYPED_TEXT);
    await advanceTimers(1000);
    await flushUpdates();
    const rowsBefore = await readAllRows(phone.database);

    await failAtEachStatement(phone.database, async () => {
      await pressButton(button);

      expect(screen.getByText(/Couldn't save/)).toBeVisible();
      expect(screen.getByLabelText(field)).toHaveDisplayValue(TYPED_TEXT);
      expect(await readAllRows(phone.database)).toEqual(rowsBefore);
    });
  },
);

test.each(CONFIRMATIONS)(
  'a failure of $path changes nothing and says so',
  async ({ path, button }) => {
    const phone = await renderWithoutSync();
    await pressButtons(...path);
    const rowsBefore = await readAllRows(phone.database);

    await failAtEachStatement(phone.database, async () => {
      await pressButton(button);

      expect(screen.getByText(/Couldn't save/)).toBeVisible();
      expect(await readAllRows(phone.database)).toEqual(rowsBefore);
    });
  },
);

test('a tap whose save failed is stored, with its own time, by the next Save', async () => {
  const phone = await renderWithoutSync();
  await tapAfterStop(phone);
  await failAtEachStatement(phone.database, () => pressButton('Save'));
  phone.clock.advanceBy(600_000);

  await pressButton('Save');

  // The unsynced device clock is 3 s slow.
  expect(screen.getByText('Offset −197.0 s · since 7 Jan · 0 h')).toBeVisible();
});

test("a cancelled dialog's failure is not shown in the next one", async () => {
  const phone = await renderWithoutSync();
  await pressButtons('Diver', '+3.00 s', 'Delete measurement');
  await failAtEachStatement(phone.database, () => pressButton('Delete'));

  await pressButtons('Cancel', 'Start a new run here');

  expect(screen.queryByText(/Couldn't save/)).toBeNull();
});

test('a switch whose save failed shows the stored value', async () => {
  const phone = await renderWithoutSync();
  await pressButton('Settings');

  await failAtEachStatement(phone.database, () => toggleSwitch('24-hour clock'));

  expect(screen.getByText(/Couldn't save/)).toBeVisible();
  expect(screen.getByRole('switch', { name: '24-hour clock' })).toBeChecked();
});
