import { act, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-wagmi-charts';

import {
  createHistory,
  createMeasurementPoints,
  createSingleRunHistory,
  getDayTarget,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { renderWatchDetail } from '../support/renderWatchDetail';
import {
  getButton,
  pressButton,
  saveMeasurement,
  selectOption,
  typeText,
} from '../support/userActions';

const TWO_RUN_HISTORY = createHistory({ name: 'Diver' }, [
  { measurements: createMeasurementPoints([-9, 0], [-8, 7]) },
  { measurements: createMeasurementPoints([-2, 0], [-1, 2]) },
]);

async function selectFirstRun() {
  await pressButton('Current run');
  await selectOption('Run 1');
}

describe('the header', () => {
  const history = createSingleRunHistory({}, [-3, 0], [-2, 1], [-1, 3], [0, 6]);

  test('shows the rate with its ±', async () => {
    await renderWatchDetail(history);

    expect(screen.getByText('+2.0 ± 2.5 s/d')).toBeVisible();
  });

  test("shows the offset, and the run's start and duration", async () => {
    await renderWatchDetail(history);

    expect(screen.getByText('Offset +6.0 s · since 4 Jan · 3 days')).toBeVisible();
  });

  test('marks a rate that ends on an unsynced measurement as approximate', async () => {
    const measurements = createMeasurementPoints([-1, 0], [0, 2]);
    measurements[1].syncState = 'unsynced';

    await renderWatchDetail(createHistory({}, [{ measurements }]));

    expect(screen.getByText('≈ +2.0 s/d')).toBeVisible();
    expect(screen.getByText(/^Approximate/)).toBeVisible();
  });
});

test('the readout shows the point under the crosshair', async () => {
  await renderWatchDetail(TWO_RUN_HISTORY);

  act(() => screen.UNSAFE_getByType(LineChart.CursorCrosshair).props.onActivated());
  act(() => screen.UNSAFE_getByType(LineChart.Provider).props.onCurrentIndexChange(1));

  expect(screen.getByText('Yesterday 10:13 · +2.00 s')).toBeVisible();
});

test("a watch opens on its own current run after another watch's past run was viewed", async () => {
  const field = createSingleRunHistory({ name: 'Field' }, [-1, 0], [0, -9]);
  await renderApp({ histories: [TWO_RUN_HISTORY, field] });
  await pressButton('Diver');
  await selectFirstRun();
  await pressButton('Close');

  await pressButton('Field');

  expect(screen.getByText('−9.0 s/d')).toBeVisible();
});

test('measuring while a past run is shown returns to the current run', async () => {
  const phone = await renderWatchDetail(TWO_RUN_HISTORY);
  await selectFirstRun();

  await saveMeasurement(phone, getDayTarget(0), 4);

  expect(getButton('+4.00 s')).toBeVisible();
});

test('a run can be renamed', async () => {
  await renderWatchDetail(TWO_RUN_HISTORY);
  await pressButton('Current run');

  await pressButton('Rename Run 1');
  await typeText('Run name', 'Before service');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'Before service' })).toHaveTextContent(/\+7\.0 s\/d/);
});

test('after "New run" the ended run is one press away', async () => {
  await renderWatchDetail(TWO_RUN_HISTORY);
  await pressButton('New run');
  await pressButton('Start new run');

  await pressButton('Show the last run');

  expect(screen.getByText('+2.0 s/d')).toBeVisible();
});
