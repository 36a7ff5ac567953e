import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './advanceTimers';
import type { TestPhone } from './createTestPhone';
import { DEFAULT_TARGET_DELAY_MS } from './factories';
import { resumeAt } from './renderApp';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: Name) {
  fireEvent.press(getButton(name));
  await flushUpdates();
}

export async function selectOption(name: Name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushUpdates();
}

export async function toggleSwitch(name: Name) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await flushUpdates();
}

export async function openTab(name: 'Watches' | 'Clock' | 'Compare') {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Touches Tap when true time is `time`. The app handles the touch `handlerDelayMs` later. */
export async function tapAt({ clock }: TestPhone, time: number, handlerDelayMs = 0) {
  clock.advanceTo(time);
  const timestamp = clock.readClocks().uptimeMs;
  clock.advanceBy(handlerDelayMs);
  fireEvent(getButton('Tap'), 'pressIn', { nativeEvent: { timestamp } });
  await pressButton('Tap');
}

/** From Watch detail, opens capture at a time at which the whole minute `target` is the default. */
export async function openCaptureBefore(phone: TestPhone, target: number) {
  await resumeAt(phone, target - DEFAULT_TARGET_DELAY_MS);
  await pressButton('Measure');
}

/** From Watch detail, opens capture and taps as a watch that is `offsetSec` fast shows `target`. */
export async function tapWithOffset(phone: TestPhone, target: number, offsetSec: number) {
  await openCaptureBefore(phone, target);
  await tapAt(phone, target - offsetSec * 1000);
}

/** Like `tapWithOffset`, and saves the result. */
export async function saveMeasurement(phone: TestPhone, target: number, offsetSec: number) {
  await tapWithOffset(phone, target, offsetSec);
  await pressButton('Save');
}
