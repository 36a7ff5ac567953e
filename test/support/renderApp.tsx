import { renderAsync, screen } from '@testing-library/react-native';

import { finishBurst, flushUpdates } from './advanceTimers';
import { installFakeTimersWithUdp } from './advanceTimersWithUdp';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './createTestPhone';
import { App } from '../../src/app/App';

/** Launches the real App on a new test phone, under fake timers. */
export async function renderApp(options?: TestPhoneOptions) {
  installFakeTimersWithUdp();
  const phone = await createTestPhone(options);
  await launchApp(phone);
  return phone;
}

export async function restartApp(phone: TestPhone) {
  await screen.unmountAsync();
  await launchApp(phone);
}

/** Leaves the app in the background, with the phone asleep, until true time is `time`. */
export async function resumeAt(phone: TestPhone, time: number) {
  await finishBurst();
  phone.setForeground(false);
  phone.clock.sleepFor(time - phone.clock.getTime());
  phone.setForeground(true);
  await flushUpdates();
}

async function launchApp({ services }: TestPhone) {
  await renderAsync(<App services={services} />);
  await flushUpdates();
}
