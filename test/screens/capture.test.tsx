import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, finishBurst, flushUpdates } from '../support/advanceTimers';
import { createTestClock } from '../support/createTestClock';
import {
  createHistory,
  createSingleRunHistory,
  getDayTarget,
  START_TIME,
} from '../support/factories';
import { readStoredOffsets } from '../support/readStoredOffsets';
import { renderApp } from '../support/renderApp';
import { renderWatchDetail } from '../support/renderWatchDetail';
import {
  getButton,
  pressButton,
  selectOption,
  tapAt,
  tapWithOffset,
  typeText,
} from '../support/userActions';

async function renderCapture(...[history, options]: Partial<Parameters<typeof renderWatchDetail>>) {
  const phone = await renderWatchDetail(history ?? createHistory(), options);
  await pressButton('Measure');
  return phone;
}

test('the reference time ticks in tenths', async () => {
  const phone = await renderCapture();

  phone.clock.advanceBy(100);
  await advanceTimers(100);

  expect(screen.getByText('10:13:42.1')).toBeVisible();
});

test('with auto-sync off, Sync is offered and syncs', async () => {
  await renderCapture(createHistory(), { settings: { autoSync: false } });
  expect(screen.getByText('Unsynced – device clock')).toBeVisible();

  await pressButton('Sync');

  expect(screen.getByText('Synced ±0.03 s, just now')).toBeVisible();
});

test('the screen stays awake until capture closes', async () => {
  const phone = await renderCapture();
  expect(phone.state.isKeptAwake).toBe(true);

  await pressButton('Cancel');

  expect(phone.state.isKeptAwake).toBe(false);
});

describe('the target', () => {
  test.each([
    ['−1 min', '10:14:00'],
    ['−1 s', '10:14:59'],
    ['+1 s', '10:15:01'],
    ['+1 min', '10:16:00'],
    ['Use next 5-second mark', '10:13:50'],
  ])('"%s" moves it to %s', async (buttonName, expected) => {
    await renderCapture();

    await pressButton(buttonName);

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('a second press for a mark picks the next one', async () => {
    await renderCapture();

    await pressButton('Use next 5-second mark');
    await pressButton('Use next 5-second mark');

    expect(screen.getByText('10:13:55')).toBeVisible();
  });

  test('is ahead of a watch that is minutes fast', async () => {
    await renderCapture(createSingleRunHistory({}, [-1, 190]));

    expect(screen.getByText('10:18:00')).toBeVisible();
  });

  test('does not change once it has passed', async () => {
    const phone = await renderCapture();

    phone.clock.advanceBy(300_000);
    await advanceTimers(1000);

    expect(screen.getByText('10:15:00')).toBeVisible();
  });

  test('gets a warning once it is over 10 minutes from the reference time', async () => {
    await renderCapture(createSingleRunHistory({}, [-1, 480]));
    expect(screen.queryByText(/Check the minute/)).toBeNull();

    await pressButton('+1 min');

    expect(screen.getByText(/Check the minute/)).toBeVisible();
  });

  test('is proposed again when a sync corrects a device clock that is a day slow', async () => {
    const clock = createTestClock({ wallClockErrorMs: -86_400_000 });
    const phone = await renderCapture(createHistory(), { clock, settings: { autoSync: false } });

    await pressButton('Sync');
    await tapAt(phone, getDayTarget(0) - 2000);

    expect(screen.getByText('+2.00 s')).toBeVisible();
  });

  test('is also proposed again if that sync ends while a result is shown', async () => {
    const clock = createTestClock({ wallClockErrorMs: -86_400_000 });
    const phone = await renderCapture(createHistory(), { clock, responderMode: 'silent' });
    await tapAt(phone, START_TIME);
    phone.responder.setMode('normal');
    await finishBurst();

    await pressButton('Discard');
    await tapAt(phone, getDayTarget(0) - 2000);

    expect(screen.getByText('+2.00 s')).toBeVisible();
  });

  test('past midnight is on the next day', async () => {
    const clock = createTestClock({ time: Date.parse('2027-01-07T23:59:30Z') });
    const phone = await renderCapture(createHistory(), { clock });
    expect(screen.getByText('00:01:00')).toBeVisible();

    await tapAt(phone, Date.parse('2027-01-08T00:00:58Z'));

    expect(screen.getByText('+2.00 s')).toBeVisible();
  });
});

describe('the tap', () => {
  test('gives the same offset if it is handled 300 ms late', async () => {
    const phone = await renderCapture();

    await tapAt(phone, getDayTarget(0) - 2500, 300);

    expect(screen.getByText('+2.50 s')).toBeVisible();
  });

  test("of a screen reader uses the handler's time", async () => {
    const phone = await renderCapture();
    phone.clock.advanceTo(getDayTarget(0) - 1000);

    await pressButton('Tap');

    expect(screen.getByText('+1.00 s')).toBeVisible();
  });

  test('is discarded if the system cancels the touch', async () => {
    await renderCapture();
    const tapButton = getButton('Tap');

    fireEvent(tapButton, 'pressIn', { nativeEvent: {} });
    fireEvent(tapButton, 'pressOut');
    fireEvent(tapButton, 'touchCancel');

    expect(getButton('Tap')).toBeVisible();
  });

  test("moves a screen reader's focus to the result", async () => {
    const phone = await renderCapture();

    await tapAt(phone, getDayTarget(0));

    const [[focusedView]] = phone.services.screenReader.moveFocus.mock.calls;
    expect(focusedView.props.children).toBe('0.00 s');
  });

  test('is rejected if the device clock dates it before the last measurement', async () => {
    const clock = createTestClock({ wallClockErrorMs: -2 * 86_400_000 });
    const phone = await renderCapture(createSingleRunHistory({}, [-1, 0]), {
      clock,
      responderMode: 'silent',
    });

    await tapAt(phone, getDayTarget(0));

    expect(screen.getByText('Check the date')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('gives one haptic pulse', async () => {
    const phone = await renderCapture();

    await tapAt(phone, getDayTarget(0));

    expect(phone.services.haptics.playTapFeedback).toHaveBeenCalledTimes(1);
  });
});

describe('the result sheet', () => {
  test('shows the rate since the last measurement', async () => {
    const phone = await renderWatchDetail(createSingleRunHistory({}, [-2, 1]));

    await tapWithOffset(phone, getDayTarget(0), 5.2);

    expect(screen.getByText('Your watch is ahead · +2.1 s/d since last time')).toBeVisible();
  });

  test("defaults to this watch's last position", async () => {
    const phone = await renderWatchDetail(createSingleRunHistory({}, [-1, 0, 'crownUp']), {
      settings: { lastPosition: 'dialDown' },
    });

    await tapWithOffset(phone, getDayTarget(0), 2);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Crown up');
  });

  test('defaults for a new watch to the position last used for any', async () => {
    const phone = await renderApp({
      histories: [createHistory({ name: 'Diver' }), createHistory({ name: 'Field' })],
    });
    await pressButton('Diver');
    await tapWithOffset(phone, getDayTarget(0), 2);
    await selectOption('Dial down');
    await pressButton('Save');
    await pressButton('Close');

    await pressButton('Field');
    await tapWithOffset(phone, getDayTarget(0.125), 2);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Dial down');
  });

  test('corrects the position of the interval that just ended', async () => {
    const phone = await renderWatchDetail(createSingleRunHistory({}, [-1, 0, 'dialUp']));
    await tapWithOffset(phone, getDayTarget(0), 2);

    await pressButton(/Since last time: Dial up/);
    await selectOption('Crown up');
    await pressButton('Save');

    expect(getButton('+2.00 s')).toHaveTextContent(/Dial up\+2\.0 s\/d crown up/);
  });

  test('keeps that correction if the measurement replaces a retaken one', async () => {
    const phone = await renderWatchDetail(createSingleRunHistory({}, [-1, 0, 'dialUp'], [0, 32]));
    await tapWithOffset(phone, getDayTarget(0), 2);

    await pressButton(/Since last time: Dial up/);
    await selectOption('Crown up');
    await pressButton('Save');
    await pressButton('Replace');

    expect(getButton('+2.00 s')).toHaveTextContent(/\+2\.0 s\/d crown up/);
  });

  test('Discard stores nothing and allows another tap', async () => {
    const phone = await renderCapture();
    await tapAt(phone, START_TIME);

    await pressButton('Discard');
    await tapAt(phone, getDayTarget(0) - 2000);
    await pressButton('Save');

    expect(await readStoredOffsets(phone.database)).toEqual([[2]]);
  });

  test('a double press on Save stores one row', async () => {
    const phone = await renderCapture();
    await tapAt(phone, getDayTarget(0) - 2000);

    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readStoredOffsets(phone.database)).toEqual([[2]]);
  });

  test('for a watch that is over an hour off offers a new run, with a new target', async () => {
    const phone = await renderCapture(createSingleRunHistory({}, [-1, 300]));
    await tapAt(phone, Date.parse('2027-01-07T12:00:30Z'));

    await pressButton('Set the watch and start a new run');
    await pressButton('Start new run');
    await tapAt(phone, Date.parse('2027-01-07T12:01:59Z'));
    await pressButton('Save');

    expect(await readStoredOffsets(phone.database)).toEqual([[300], [1]]);
  });
});

describe("Android's back button after a tap", () => {
  async function pressBackAfterTap() {
    const phone = await renderCapture();
    await tapAt(phone, getDayTarget(0));
    await typeText('Note', 'After winding');
    phone.pressBackButton();
    return phone;
  }

  test('asks before it drops the tap', async () => {
    await pressBackAfterTap();

    expect(screen.getByText('Discard this measurement?')).toBeVisible();
  });

  test('closes that question at a second press, and keeps the input', async () => {
    const phone = await pressBackAfterTap();

    phone.pressBackButton();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After winding');
  });

  test('leaves capture once the user agrees', async () => {
    await pressBackAfterTap();

    await pressButton('Discard');

    expect(screen.getByText('Take the first measurement')).toBeVisible();
  });
});
