import { screen, within } from '@testing-library/react-native';

import { readAllHistories } from '../../src/storage/historyReads';
import { advanceTimers, finishBurst } from '../support/advanceTimers';
import {
  createHistory,
  createMeasurementPoints,
  createSingleRunHistory,
  getDayTarget,
  getDayTime,
  START_TIME,
} from '../support/factories';
import { readStoredOffsets } from '../support/readStoredOffsets';
import { renderApp, resumeAt } from '../support/renderApp';
import { renderWatchDetail } from '../support/renderWatchDetail';
import { startNtpResponder } from '../support/startNtpResponder';
import {
  getButton,
  openTab,
  pressButton,
  saveMeasurement,
  selectOption,
  tapAt,
  tapWithOffset,
  typeText,
} from '../support/userActions';

describe('Reference time', () => {
  test("follows the server and not the device's clock", async () => {
    const phone = await renderApp();
    await openTab('Clock');

    phone.clock.setWallClock(0);
    phone.clock.advanceBy(1000);
    await advanceTimers(1000);

    expect(screen.getByText('10:13:43')).toBeVisible();
  });

  test('a round trip of 500 ms is valid, and half of it is the uncertainty', async () => {
    await renderApp({ roundTripMs: 500 });

    await openTab('Clock');

    expect(screen.getByText('Synced ±0.25 s, just now')).toBeVisible();
  });

  test('a longer round trip is not valid', async () => {
    await renderApp({ roundTripMs: 502 });

    await openTab('Clock');
    await finishBurst();

    expect(screen.getByText('Unsynced – device clock')).toBeVisible();
  });

  test('a sync older than 6 h is marked stale, with a prompt to sync', async () => {
    const phone = await renderWatchDetail(createHistory());
    await finishBurst();
    phone.responder.setMode('silent');

    await resumeAt(phone, getDayTime(0.26));
    await pressButton('Measure');
    await finishBurst();

    expect(screen.getByText(/This sync is stale/)).toBeVisible();
    expect(getButton('Sync')).toBeEnabled();
  });
});

test('Offset: a slow watch has a negative one', async () => {
  const phone = await renderWatchDetail(createHistory());
  await pressButton('Measure');

  await tapAt(phone, Date.parse('2027-01-07T10:15:01.250Z'));

  expect(screen.getByText('−1.25 s')).toBeVisible();
  expect(screen.getByText('Your watch is behind')).toBeVisible();
});

describe('Interval rate', () => {
  const history = createSingleRunHistory({}, [-2, 0, 'dialUp'], [-1.75, 1, 'crownUp'], [-1.51, 9]);

  test('is shown from 6 h, with the position at its start', async () => {
    await renderWatchDetail(history);

    expect(within(getButton('+1.00 s')).getByText('+4.0 s/d dial up')).toBeVisible();
  });

  test('is "—" below 6 h', async () => {
    await renderWatchDetail(history);

    expect(within(getButton('+9.00 s')).getByText('—')).toBeVisible();
  });

  test('below 6 h is left out of the average', async () => {
    await renderWatchDetail(history);

    expect(screen.getByText('+4.0 s/d')).toBeVisible();
  });
});

describe('Average rate', () => {
  const history = createSingleRunHistory(
    {},
    [-5, 0, 'dialUp'],
    [-4, 1],
    [-3, 11, 'dialUp'],
    [0, 26],
  );

  test('goes from the first offset to the last', async () => {
    await renderApp({ histories: [history] });

    expect(screen.getByText('+5.2 s/d')).toBeVisible();
  });

  test('with a filter is weighted by elapsed time', async () => {
    await renderWatchDetail(history);

    await selectOption('Dial up');

    expect(screen.getByText('+4.0 s/d')).toBeVisible();
  });

  test('needs two measurements', async () => {
    await renderWatchDetail(createSingleRunHistory({}, [-1, 0]));

    expect(screen.getByText('Not enough data')).toBeVisible();
  });
});

describe('Runs', () => {
  test('a new watch has none', async () => {
    const phone = await renderApp();

    await pressButton('Add watch');
    await typeText('Name', 'Field');
    await pressButton('Save');

    expect(await readAllHistories(phone.database)).toMatchObject([{ runs: [] }]);
  });

  test('the first measurement creates one', async () => {
    const phone = await renderWatchDetail(createHistory());

    await saveMeasurement(phone, getDayTarget(0), 2);

    expect(await readStoredOffsets(phone.database)).toEqual([[2]]);
  });

  test('"New run" ends the current one now', async () => {
    const phone = await renderWatchDetail(createSingleRunHistory({}, [-1, 0]));

    await pressButton('New run');
    await pressButton('Start new run');

    const [{ runs }] = await readAllHistories(phone.database);
    expect(runs).toMatchObject([{ run: { endedAt: '2027-01-07T10:13:42.000Z' } }]);
  });

  test('no rate is computed across two', async () => {
    await renderWatchDetail(
      createHistory({}, [
        { measurements: createMeasurementPoints([-2, 0]) },
        { measurements: createMeasurementPoints([-1, 5]) },
      ]),
    );

    await pressButton('Insights');

    expect(screen.getByText('Not enough data')).toBeVisible();
  });
});

describe('Offline', () => {
  async function measureOfflineAfter(dayCount: number) {
    const phone = await renderWatchDetail(createHistory());
    await finishBurst();
    phone.responder.setMode('silent');
    await saveMeasurement(phone, getDayTarget(dayCount), 2);
    const [{ runs }] = await readAllHistories(phone.database);
    return runs[0].measurements[0];
  }

  test('a sync under 24 h old is still used', async () => {
    expect(await measureOfflineAfter(23 / 24)).toMatchObject({ offsetSec: 2, syncState: 'synced' });
  });

  test('after 24 h the device clock, 3 s slow, is used and the measurement flagged', async () => {
    expect(await measureOfflineAfter(1)).toMatchObject({
      offsetSec: 5,
      syncState: 'unsynced',
      syncUncertaintySec: null,
    });
  });
});

describe('Sync failures', () => {
  test('after 5 s of silence the next server is tried', async () => {
    const phone = await renderApp({ responderMode: 'silent', settings: { autoSync: false } });
    const { server: silentServer } = phone.responder;
    const { server: nextServer } = await startNtpResponder(phone.clock);
    phone.services.ntpServers.push(silentServer, silentServer, nextServer);
    await openTab('Clock');

    await pressButton('Sync');
    await advanceTimers(4900);
    expect(screen.getByText('Unsynced – device clock')).toBeVisible();
    await advanceTimers(200);

    expect(screen.getByText('Synced ±0.03 s, just now')).toBeVisible();
  });

  test('if all servers fail, Clock says so', async () => {
    await renderApp({ responderMode: 'silent' });
    await finishBurst();

    await openTab('Clock');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't reach time server – using device clock",
    );
  });
});

describe('Validation', () => {
  test('an offset over 3600 s is rejected', async () => {
    const phone = await renderWatchDetail(createHistory());

    await tapWithOffset(phone, getDayTarget(0), -3601);

    expect(screen.getByText('Check the target time')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a note over 500 characters is rejected', async () => {
    const phone = await renderWatchDetail(createHistory());
    await tapWithOffset(phone, getDayTarget(0), 2);

    await typeText('Note', 'x'.repeat(501));
    await pressButton('Save');

    expect(screen.getByText('Use at most 500 characters')).toBeVisible();
    expect(await readStoredOffsets(phone.database)).toEqual([]);
  });

  test.each([
    { answer: 'Replace', expected: [2] },
    { answer: 'Keep both', expected: [9, 2] },
    { answer: 'Cancel', expected: [9] },
  ])('"Replace previous?" answered with $answer leaves $expected', async ({ answer, expected }) => {
    const phone = await renderWatchDetail(
      createHistory({}, [{ measurements: [{ referenceAt: START_TIME + 20_000, offsetSec: 9 }] }]),
    );

    await saveMeasurement(phone, getDayTarget(0), 2);
    expect(screen.getByText('Replace previous?')).toBeVisible();
    await pressButton(answer);

    expect(await readStoredOffsets(phone.database)).toEqual([expected]);
  });
});

describe('Deleting data', () => {
  const history = createSingleRunHistory({}, [-2, 0], [-1, 2], [0, 20]);

  test('deleting a measurement recomputes the rate', async () => {
    await renderWatchDetail(history);

    await pressButton('+20.00 s');
    await pressButton('Delete measurement');
    await pressButton('Delete');

    expect(screen.getByText('+2.0 s/d')).toBeVisible();
  });

  test('deleting a watch cascades to its runs and measurements', async () => {
    const phone = await renderWatchDetail(history);

    await pressButton('Edit');
    await pressButton('Delete watch');
    await pressButton('Delete');

    expect(
      await phone.database.execute('SELECT id FROM runs UNION SELECT id FROM measurements'),
    ).toEqual([]);
  });
});

test('Time zones: a time is stored in UTC and shown in the local zone', async () => {
  const phone = await renderWatchDetail(createHistory(), { timeZone: 'Asia/Tokyo' });

  await saveMeasurement(phone, getDayTarget(0), 0);

  expect(screen.getByText('Today 19:15 · 0.00 s')).toBeVisible();
  expect(await phone.database.execute('SELECT referenceAt FROM measurements')).toEqual([
    { referenceAt: Date.parse('2027-01-07T10:15Z') },
  ]);
});

test('Dark mode: the app follows a change of the system appearance', async () => {
  const phone = await renderApp();

  phone.setSystemScheme('dark');

  expect(screen.getByText('Watch Accuracy')).toHaveStyle({ color: '#EEF0F3' });
});
