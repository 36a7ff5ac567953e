import { screen, within } from '@testing-library/react-native';

import { readAllHistories } from '../../src/storage/historyReads';
import { finishBurst } from '../support/advanceTimers';
import { createSingleRunHistory, createHistory, getDayTarget } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  saveMeasurement,
  selectOption,
  tapAt,
  typeText,
} from '../support/userActions';

const DIVER = { name: 'Diver 300' };

describe('1. Empty app', () => {
  test('the Watches list shows its empty state', async () => {
    await renderApp();

    expect(screen.getByText('Add your first watch')).toBeVisible();
  });

  test('Compare shows its empty state', async () => {
    await renderApp();

    await openTab('Compare');

    expect(screen.getByText('No watches to compare')).toBeVisible();
  });
});

test('2. Add a watch: its card shows "Not enough data"', async () => {
  await renderApp();

  await pressButton('Add watch');
  await typeText('Name', 'Diver 300');
  await pressButton('Save');

  expect(getButton('Diver 300')).toHaveTextContent(/Not enough data/);
});

test('3. Name validation: an empty name shows an error and saves nothing', async () => {
  const phone = await renderApp();

  await pressButton('Add watch');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(await readAllHistories(phone.database)).toEqual([]);
});

test('4. Offset sign: a tap at 10:14:57.50 for the target 10:15:00 is +2.50 s', async () => {
  const phone = await renderApp({ histories: [createHistory(DIVER)] });
  await pressButton('Diver 300');
  await pressButton('Measure');
  expect(screen.getByText('10:15:00')).toBeVisible();

  await tapAt(phone, Date.parse('2027-01-07T10:14:57.500Z'));

  expect(screen.getByText('+2.50 s')).toBeVisible();
});

test('5. Rate: +2.0 s and two days later +6.0 s is +2.0 s/d in the row and on the card', async () => {
  const phone = await renderApp({ histories: [createHistory(DIVER)] });
  await pressButton('Diver 300');

  await saveMeasurement(phone, getDayTarget(0), 2);
  await saveMeasurement(phone, getDayTarget(2), 6);

  expect(getButton('+6.00 s')).toHaveTextContent(/\+2\.0 s\/d on wrist/);
  await pressButton('Close');
  expect(getButton('Diver 300')).toHaveTextContent(/\+2\.0 s\/d/);
});

test('6. Short interval: 3 h gives "—" and "Not enough data"', async () => {
  const phone = await renderApp({ histories: [createSingleRunHistory(DIVER, [0, 2])] });
  await pressButton('Diver 300');

  await saveMeasurement(phone, getDayTarget(3 / 24), 3);

  expect(within(getButton('+3.00 s')).getByText('—')).toBeVisible();
  expect(screen.getByText('Not enough data')).toBeVisible();
});

describe('7. Position filter', () => {
  beforeEach(async () => {
    const history = createSingleRunHistory(DIVER, [-2, 0, 'dialUp'], [-1, 1, 'crownDown'], [0, 6]);
    await renderApp({ histories: [history] });
    await pressButton('Diver 300');
    await selectOption('Dial up');
  });

  test('the average is that of the dial-up interval', () => {
    expect(screen.getByText('+1.0 s/d')).toBeVisible();
  });

  test('the offset chart shows only that interval', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Offset chart. From 0.00 s on 5 Jan to +1.00 s on 6 Jan. Lowest 0.00 s, highest +1.00 s.',
    );
  });

  test('the rate chart shows only that interval', async () => {
    await selectOption('Rate');

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Rate chart. One value: +1.0 s/d on 6 Jan.',
    );
  });
});

describe('8. New run', () => {
  beforeEach(async () => {
    const history = createSingleRunHistory(DIVER, [-3, 0], [-2, 5], [-1, 10]);
    const phone = await renderApp({ histories: [history] });
    await pressButton('Diver 300');
    await pressButton('New run');
    await pressButton('Start new run');
    await saveMeasurement(phone, getDayTarget(0), 1);
    await saveMeasurement(phone, getDayTarget(1), 4);
  });

  test('the average uses only the new measurements', () => {
    expect(screen.getByText('+3.0 s/d')).toBeVisible();
  });

  test('the old run is still viewable', async () => {
    await pressButton('Current run');
    await selectOption('Run 1');

    expect(screen.getByText('+5.0 s/d')).toBeVisible();
    expect(getButton('+10.00 s')).toBeVisible();
  });
});

describe('9. Offline sync', () => {
  async function openCaptureOffline() {
    const phone = await renderApp({ histories: [createHistory(DIVER)], responderMode: 'silent' });
    await pressButton('Diver 300');
    await pressButton('Measure');
    await finishBurst();
    return phone;
  }

  test('the error message appears', async () => {
    await openCaptureOffline();

    expect(screen.getByText("Couldn't reach time server – using device clock")).toBeVisible();
  });

  test('the saved measurement has the unsynced badge', async () => {
    const phone = await openCaptureOffline();

    await tapAt(phone, getDayTarget(0));
    await pressButton('Save');

    // The device clock is 3 s slow.
    expect(getButton('+3.00 s')).toHaveTextContent(/Unsynced/);
  });
});

describe('10. Dark mode', () => {
  const histories = [createSingleRunHistory(DIVER, [-1, 0], [0, 2])];
  const SCREENS = [
    { name: 'Watches', openScreen: async () => {}, text: 'Diver 300' },
    { name: 'Clock', openScreen: () => openTab('Clock'), text: '10:13:42' },
    { name: 'Compare', openScreen: () => openTab('Compare'), text: '+2.0' },
    { name: 'Watch form', openScreen: () => pressButton('Add watch'), text: 'New watch' },
    { name: 'Watch detail', openScreen: () => pressButton('Diver 300'), text: '+2.00 s' },
    { name: 'Measure all', openScreen: () => pressButton('Measure all'), text: '1 of 1' },
    { name: 'Settings', openScreen: () => pressButton('Settings'), text: '24-hour clock' },
  ];

  async function selectLightAppearance() {
    await pressButton('Settings');
    await selectOption('Light');
    await pressButton('Close');
  }

  function listChartStrokes() {
    const shapes = screen.getByRole('img').findAll(node => typeof node.props.stroke === 'string');
    return new Set(shapes.map(shape => shape.props.stroke));
  }

  test.each(SCREENS)('$name follows a dark system', async ({ openScreen, text }) => {
    await renderApp({ histories, colorScheme: 'dark' });

    await openScreen();

    expect(screen.getByText(text)).toHaveStyle({ color: '#EEF0F3' });
  });

  test.each(SCREENS)('$name is light if Settings says so', async ({ openScreen, text }) => {
    await renderApp({ histories, colorScheme: 'dark' });

    await selectLightAppearance();
    await openScreen();

    expect(screen.getByText(text)).toHaveStyle({ color: '#16191F' });
  });

  test('the chart follows a dark system', async () => {
    await renderApp({ histories, colorScheme: 'dark' });

    await pressButton('Diver 300');

    expect(listChartStrokes()).toEqual(new Set(['#8AB0FF', '#9AA3B0', '#2A313C']));
  });

  test('the chart is light if Settings says so', async () => {
    await renderApp({ histories, colorScheme: 'dark' });

    await selectLightAppearance();
    await pressButton('Diver 300');

    expect(listChartStrokes()).toEqual(new Set(['#1F4FB8', '#5C636E', '#E1DFD8']));
  });
});

describe('11. Delete watch', () => {
  const diver = createSingleRunHistory(DIVER, [-1, 0], [0, 2]);

  async function deleteDiver() {
    const phone = await renderApp({ histories: [diver, createHistory({ name: 'Field' })] });
    await pressButton('Diver 300');
    await pressButton('Edit');
    await pressButton('Delete watch');
    await pressButton('Delete');
    return phone;
  }

  test('its card disappears', async () => {
    await deleteDiver();

    expect(getButton('Field')).toBeVisible();
    expect(screen.queryByText('Diver 300')).toBeNull();
  });

  test('the export has none of its rows', async () => {
    const phone = await deleteDiver();

    await pressButton('Settings');
    await pressButton('Export all data as CSV');

    const [{ text }] = phone.services.files.shareFile.mock.calls[0];
    expect(text).toContain('Field');
    expect(text).not.toContain(diver.watch.id);
  });
});

describe('12. Note', () => {
  beforeEach(async () => {
    const phone = await renderApp({ histories: [createHistory(DIVER)] });
    await pressButton('Diver 300');
    await pressButton('Measure');
    await tapAt(phone, getDayTarget(0));
    await typeText('Note', 'After winding');
    await pressButton('Save');
  });

  test('its preview appears in the list', () => {
    expect(screen.getByText('On wrist · After winding')).toBeVisible();
  });

  test('it can be edited', async () => {
    await pressButton(/After winding/);
    await typeText('Note', 'Fully wound');
    await pressButton('Save');

    expect(screen.getByText('On wrist · Fully wound')).toBeVisible();
  });
});
