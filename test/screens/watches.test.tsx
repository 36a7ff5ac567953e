import { fireEvent, screen } from '@testing-library/react-native';

import { readAllHistories } from '../../src/storage/historyReads';
import { flushUpdates } from '../support/advanceTimers';
import {
  createHistory,
  createMeasurementPoints,
  createSingleRunHistory,
  getDayTime,
} from '../support/factories';
import { renderApp, restartApp, resumeAt } from '../support/renderApp';
import { renderWatchDetail } from '../support/renderWatchDetail';
import { getButton, openTab, pressButton, selectOption, typeText } from '../support/userActions';

describe('a card', () => {
  const history = createSingleRunHistory(
    { name: 'Diver', maker: 'Omega', model: 'Seamaster' },
    [-1, 34],
    [0, 38.2],
  );

  test('summarises the current run', async () => {
    await renderApp({ histories: [history] });

    expect(getButton('Diver')).toHaveTextContent(
      ['Diver', 'Omega Seamaster', '+4.2 s/d', '+38.2 s · Today 10:13', 'Within ±6 s/d'].join(''),
    );
  });

  test('dates the last measurement anew on the next day', async () => {
    const phone = await renderApp({ histories: [history] });

    await resumeAt(phone, getDayTime(1));

    expect(screen.getByText('+38.2 s · Yesterday 10:13')).toBeVisible();
  });

  test("without enough data also shows the last run's rate", async () => {
    await renderApp({
      histories: [
        createHistory({ name: 'Dress' }, [
          { measurements: createMeasurementPoints([-3, 0], [-2, 2.1]) },
          { measurements: createMeasurementPoints([0, 0]) },
        ]),
      ],
    });

    expect(getButton('Dress')).toHaveTextContent(/Not enough data.*Last run \+2\.1 s\/d/);
  });
});

describe('the form for a new watch', () => {
  test('stores every field', async () => {
    const phone = await renderApp();
    await pressButton('Add watch');

    await typeText('Name', 'Turtle');
    await typeText('Maker', 'Seiko');
    await typeText('Model', 'SRP777');
    await typeText('Movement', '4R36');
    await typeText('Notes', 'A gift');
    await selectOption('Seiko 4R');
    await pressButton('Save');

    const [{ watch }] = await readAllHistories(phone.database);
    expect(watch).toMatchObject({
      name: 'Turtle',
      maker: 'Seiko',
      model: 'SRP777',
      movement: '4R36',
      notes: 'A gift',
      tolerance: { minSecPerDay: -35, maxSecPerDay: 45 },
    });
  });

  test('stores one watch for a double press on Save', async () => {
    const phone = await renderApp();
    await pressButton('Add watch');
    await typeText('Name', 'Turtle');

    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(screen.getAllByText('Turtle')).toHaveLength(1);
    expect(await readAllHistories(phone.database)).toHaveLength(1);
  });

  test("clears a limit's error once the other limit is corrected", async () => {
    await renderApp();
    await pressButton('Add watch');
    await typeText('Minimum (s/d)', '-4');
    await pressButton('Save');
    expect(screen.getByText('Enter both limits, or neither')).toBeVisible();

    await typeText('Minimum (s/d)', '');

    expect(screen.queryByText('Enter both limits, or neither')).toBeNull();
  });

  test('closes without a question if nothing was typed', async () => {
    await renderApp();
    await pressButton('Add watch');

    await pressButton('Cancel');

    expect(screen.getByText('Add your first watch')).toBeVisible();
  });

  test("asks before Android's back button drops typed text", async () => {
    const phone = await renderApp();
    await pressButton('Add watch');
    await typeText('Name', 'Turtle');

    phone.pressBackButton();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Turtle');
  });

  test('discards typed text once Cancel is confirmed', async () => {
    await renderApp();
    await pressButton('Add watch');
    await typeText('Name', 'Turtle');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('Add your first watch')).toBeVisible();
  });
});

test('an edited watch keeps its measurements after a restart', async () => {
  const phone = await renderWatchDetail(createSingleRunHistory({}, [-1, 0], [0, 2]));

  await pressButton('Edit');
  await typeText('Name', 'Renamed');
  await pressButton('Save');
  await restartApp(phone);

  expect(getButton('Renamed')).toHaveTextContent(/\+2\.0 s\/d/);
});

describe('an archived watch', () => {
  async function archiveWatch() {
    const phone = await renderWatchDetail(
      createSingleRunHistory({ name: 'Sold' }, [-1, 0], [0, 2]),
    );
    await pressButton('Edit');
    await pressButton('Archive watch');
    return phone;
  }

  test('leaves the list', async () => {
    await archiveWatch();

    expect(screen.getByText('All your watches are archived')).toBeVisible();
  });

  test('leaves Compare', async () => {
    await archiveWatch();

    await openTab('Compare');

    expect(screen.getByText('No watches to compare')).toBeVisible();
  });

  test('stays in the export', async () => {
    const phone = await archiveWatch();

    await pressButton('Settings');
    await pressButton('Export all data as CSV');

    expect(phone.services.files.shareFile.mock.calls[0][0].text).toContain('Sold');
  });

  test('returns to the list when it is restored', async () => {
    await archiveWatch();

    await pressButton('Archived watches (1)');
    await pressButton('Restore Sold');
    await pressButton('Close');

    expect(getButton('Sold')).toHaveTextContent(/\+2\.0 s\/d/);
  });
});
