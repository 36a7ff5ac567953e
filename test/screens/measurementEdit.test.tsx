import { screen } from '@testing-library/react-native';

import {
  createHistory,
  createMeasurementPoints,
  createSingleRunHistory,
  getDayTime,
} from '../support/factories';
import { readStoredOffsets } from '../support/readStoredOffsets';
import { renderWatchDetail } from '../support/renderWatchDetail';
import { getButton, pressButton, selectOption, typeText } from '../support/userActions';

test("each measurement's editor opens with its own note", async () => {
  const measurements = [
    { referenceAt: getDayTime(-1), note: 'Cold room' },
    { note: 'After winding' },
  ];
  await renderWatchDetail(createHistory({}, [{ measurements }]));
  await pressButton(/Cold room/);
  await pressButton('Cancel');

  await pressButton(/After winding/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('After winding');
});

test('the uncertainty is rounded up', async () => {
  await renderWatchDetail(createHistory({}, [{ measurements: [{ syncUncertaintySec: 0.003 }] }]));

  await pressButton('0.00 s');

  expect(screen.getByText('Today 10:13 · synced ±0.01 s')).toBeVisible();
});

test('a new position applies to the interval that starts there', async () => {
  await renderWatchDetail(createSingleRunHistory({}, [-1, 1], [0, 3]));
  await pressButton('+1.00 s');

  await selectOption('Crown left');
  await pressButton('Save');

  expect(getButton('+3.00 s')).toHaveTextContent(/\+2\.0 s\/d crown left/);
});

test('the confirmation says if a deletion changes a position to Other', async () => {
  await renderWatchDetail(createSingleRunHistory({}, [-2, 0, 'dialUp'], [-1, 1], [0, 3]));
  await pressButton('+1.00 s');

  await pressButton('Delete measurement');

  expect(screen.getByText(/position becomes Other/)).toBeVisible();
});

describe('"Start a new run here"', () => {
  beforeEach(async () => {
    await renderWatchDetail(createSingleRunHistory({}, [-3, 50], [-2, 52], [-1, 1], [0, 3]));
    await pressButton('+1.00 s');
  });

  test('takes a reset that was noticed late out of the rate', async () => {
    await pressButton('Start a new run here');
    await pressButton('Start new run');

    expect(screen.getByText('+2.0 s/d')).toBeVisible();
  });

  test('saves a note that was just typed', async () => {
    await typeText('Note', 'Set again');

    await pressButton('Start a new run here');
    await pressButton('Start new run');

    expect(getButton('+1.00 s')).toHaveTextContent(/Set again/);
  });
});

test('"Join with previous run" makes one run of two', async () => {
  const phone = await renderWatchDetail(
    createHistory({}, [
      { measurements: createMeasurementPoints([-2, 0]) },
      { measurements: createMeasurementPoints([-1, 2], [0, 4]) },
    ]),
  );
  await pressButton('+2.00 s');

  await pressButton('Join with previous run');
  await pressButton('Join runs');

  expect(await readStoredOffsets(phone.database)).toEqual([[0, 2, 4]]);
});

test("a watch's first measurement offers neither a split nor a join", async () => {
  await renderWatchDetail(createSingleRunHistory({}, [-1, 1], [0, 3]));

  await pressButton('+1.00 s');

  expect(screen.queryByRole('button', { name: /run/ })).toBeNull();
});
