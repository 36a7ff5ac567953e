import { screen } from '@testing-library/react-native';

import { advanceTimers, finishBurst } from '../support/advanceTimers';
import type { TestPhone, TestPhoneOptions } from '../support/createTestPhone';
import { createSingleRunHistory, getDayTarget } from '../support/factories';
import { readStoredOffsets } from '../support/readStoredOffsets';
import { renderApp, resumeAt } from '../support/renderApp';
import { getButton, openTab, pressButton, tapAt, toggleSwitch } from '../support/userActions';

async function renderClock(options?: TestPhoneOptions) {
  const phone = await renderApp(options);
  await openTab('Clock');
  await finishBurst();
  return phone;
}

async function advanceSeconds({ clock }: TestPhone, secondCount: number) {
  for (let second = 0; second < secondCount; second += 1) {
    clock.advanceBy(1000);
    await advanceTimers(1000);
  }
}

/** Returns how often the app reads the device's clocks in 5 s. Every tick reads them. */
async function countClockReads(phone: TestPhone) {
  const readClocks = jest.spyOn(phone.services.timeSource, 'readClocks').mockClear();
  await advanceSeconds(phone, 5);
  return readClocks.mock.calls.length;
}

test("starts with the phone's 12-hour setting", async () => {
  await renderClock({ is24HourClock: false });

  expect(screen.getByText('10:13:42 AM')).toBeVisible();
});

test('the date changes at midnight', async () => {
  const phone = await renderClock({ languageTag: 'en-US' });
  await resumeAt(phone, Date.parse('2027-01-07T23:59:59Z'));

  await advanceSeconds(phone, 1);

  expect(screen.getByText('Friday, January 8')).toBeVisible();
});

test('the screen stays awake until another tab opens', async () => {
  const phone = await renderClock();
  expect(phone.state.isKeptAwake).toBe(true);

  await openTab('Watches');

  expect(phone.state.isKeptAwake).toBe(false);
});

describe('ticking', () => {
  test('starts no second timer after background and resume', async () => {
    const phone = await renderClock();
    const initialReadCount = await countClockReads(phone);

    await resumeAt(phone, Date.parse('2027-01-07T10:15:00Z'));

    expect(await countClockReads(phone)).toBe(initialReadCount);
    expect(screen.getByText('10:15:05')).toBeVisible();
  });

  test('stops in the background', async () => {
    const phone = await renderClock();

    phone.setForeground(false);

    expect(await countClockReads(phone)).toBe(0);
  });

  test('stops on another tab', async () => {
    const phone = await renderClock();

    await openTab('Watches');

    expect(await countClockReads(phone)).toBe(0);
  });
});

describe('the minute pulse', () => {
  test('is off by default', async () => {
    const phone = await renderClock();

    await advanceSeconds(phone, 20);

    expect(phone.services.haptics.playPulse).not.toHaveBeenCalled();
  });

  test('is light from :55 to :59 and heavy at :00', async () => {
    const phone = await renderClock();
    const pulses: string[] = [];
    phone.services.haptics.playPulse.mockImplementation(strength =>
      pulses.push(`${new Date(phone.clock.getTime()).getUTCSeconds()} ${strength}`),
    );

    await toggleSwitch('Pulse before each minute');
    await advanceSeconds(phone, 20);

    expect(pulses).toEqual(['55 light', '56 light', '57 light', '58 light', '59 light', '0 heavy']);
  });

  test('is skipped on a return in mid-second', async () => {
    const phone = await renderClock({ settings: { isMinutePulseEnabled: true } });

    await resumeAt(phone, Date.parse('2027-01-07T10:14:00.600Z'));

    expect(phone.services.haptics.playPulse).not.toHaveBeenCalled();
  });
});

describe('"Set a watch"', () => {
  async function confirmWatchIsSet() {
    const phone = await renderClock({
      histories: [createSingleRunHistory({ name: 'Diver' }, [-2, 5], [-1, 7])],
    });
    await pressButton('Set a watch');
    await pressButton('Diver');
    await pressButton('Start new run');
    return phone;
  }

  test('ends the run and records no measurement', async () => {
    const phone = await confirmWatchIsSet();

    await pressButton('Later');
    await openTab('Watches');

    expect(getButton('Diver')).toHaveTextContent(/Last run \+2\.0 s\/d/);
    expect(await readStoredOffsets(phone.database)).toEqual([[5, 7]]);
  });

  test("offers the new run's first measurement", async () => {
    const phone = await confirmWatchIsSet();

    await pressButton('Measure now');
    await tapAt(phone, getDayTarget(0));
    await pressButton('Save');

    expect(await readStoredOffsets(phone.database)).toEqual([[5, 7], [0]]);
  });
});
