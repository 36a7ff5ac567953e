import { screen } from '@testing-library/react-native';

import {
  createHistory,
  createMeasurementPoints,
  createSingleRunHistory,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { renderWatchDetail } from '../support/renderWatchDetail';
import { openTab, pressButton } from '../support/userActions';

/** A day each at +6 s/d on the wrist, +1 dial up and −9 crown up. */
function createPositionRun(startDay: number) {
  return {
    measurements: createMeasurementPoints(
      [startDay, 0, 'onWrist'],
      [startDay + 1, 6, 'dialUp'],
      [startDay + 2, 7, 'crownUp'],
      [startDay + 3, -2],
    ),
  };
}

const POSITION_HISTORY = createHistory(
  {
    name: 'Diver',
    maker: 'Omega',
    movement: '8800',
    notes: 'Serial 123',
    tolerance: { minSecPerDay: -10, maxSecPerDay: 10 },
  },
  [-12, -8, -4].map(createPositionRun),
);

async function renderInsights(history = POSITION_HISTORY) {
  const phone = await renderWatchDetail(history);
  await pressButton('Insights');
  return phone;
}

test('advises the position with the best net rate, not the one closest to zero', async () => {
  await renderInsights();

  expect(screen.getByText(/^Worn by day/)).toHaveTextContent(
    'Worn by day and left crown up at night, it should run at about +1.0 s/d.',
  );
});

test('without enough data, says which measurements to take next', async () => {
  await renderInsights(createSingleRunHistory({}, [-2, 0], [-1, 2, 'crownDown'], [0, 4]));

  expect(screen.getAllByText(/^\d more/).map(text => text.props.children)).toEqual([
    '2 more days on the wrist',
    '2 more nights crown down',
    '3 more nights dial up',
  ]);
});

test('three 2-day runs at +4 s/d with resets between them give +4.0 s/d', async () => {
  const runs = [-9, -6, -3].map(day => ({
    measurements: createMeasurementPoints([day, 0], [day + 2, 8]),
  }));

  await renderInsights(createHistory({}, runs));

  expect(screen.getByText('All runs · 6 days')).toBeVisible();
  expect(screen.getByText('+4.0 ± 0.0 s/d')).toBeVisible();
});

test.each([
  [-4, 6, 'Inside its tolerance of −4 to +6 s/d.'],
  [-9, -1, 'Outside its tolerance of −9 to −1 s/d.'],
  [0, 5, 'Too close to tell: the ± crosses a limit of its tolerance of 0 to +5 s/d.'],
])('judges +2.0 ± 2.5 s/d against %i to %i', async (minSecPerDay, maxSecPerDay, expected) => {
  await renderInsights(
    createSingleRunHistory(
      { tolerance: { minSecPerDay, maxSecPerDay } },
      [-3, 0],
      [-2, 1],
      [-1, 3],
      [0, 6],
    ),
  );

  expect(screen.getByText(expected)).toBeVisible();
});

test.each([
  { name: 'Watches', openScreen: async () => {} },
  { name: 'Compare', openScreen: () => openTab('Compare') },
  { name: 'Watch detail', openScreen: () => pressButton('Seiko') },
  { name: 'Insights', openScreen: () => pressButton('Seiko').then(() => pressButton('Insights')) },
])('$name tags a Seiko 4R at +35 s/d with its range', async ({ openScreen }) => {
  const watch = { name: 'Seiko', tolerance: { minSecPerDay: -35, maxSecPerDay: 45 } };
  await renderApp({ histories: [createSingleRunHistory(watch, [-1, 0], [0, 35])] });

  await openScreen();

  expect(screen.getByText('Within −35 to +45 s/d')).toBeVisible();
});

test('Share sends a plain-text report', async () => {
  const phone = await renderInsights();

  await pressButton('Share');

  expect(phone.services.files.shareText).toHaveBeenCalledWith(`Diver
Omega
Movement: 8800

All runs: −0.7 ± 5.1 s/d over 9 days
Inside its tolerance of −10 to +10 s/d.

By position
On wrist: +6.0 ± 0.0 s/d over 3 days
Dial up: +1.0 ± 0.0 s/d over 3 days
Crown up: −9.0 ± 0.0 s/d over 3 days

Worn by day and left crown up at night, it should run at about +1.0 s/d.

By run
Current run (since 3 Jan 2027): −0.7 ± 19.0 s/d over 3 days
Run 2 (30 Dec 2026 to 2 Jan 2027): −0.7 ± 19.0 s/d over 3 days
Run 1 (26 Dec 2026 to 29 Dec 2026): −0.7 ± 19.0 s/d over 3 days

s/d: seconds a day gained (+) or lost (−). Recorded with Watch Accuracy.`);
});
