import { randomBytes, randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';

import { createObservable } from './createObservable';
import { createTestClock, type TestClock } from './createTestClock';
import { createSeededDatabase, createTestDatabase } from './createTestDatabase';
import { createTestTimeSource } from './createTestTimeSource';
import { createSettings } from './factories';
import { type ResponderMode, startNtpResponder } from './startNtpResponder';
import type { Settings, WatchHistory } from '../../src/domain/types';
import type { ColorScheme } from '../../src/services/ColorSchemeSource';
import type { Database } from '../../src/services/Database';
import type { PickedFile, TextFile } from '../../src/services/Files';
import type { DailyReminder } from '../../src/services/Reminders';
import type { Services } from '../../src/services/Services';

export interface TestPhoneOptions {
  /** Without `histories`, `settings` and `database`, the app is freshly installed. */
  histories?: WatchHistory[];
  settings?: Partial<Settings>;
  database?: Database;
  /** By default the wall clock is 3 s slow, so a result that ignores the sync is wrong. */
  clock?: TestClock;
  responderMode?: ResponderMode;
  roundTripMs?: number;
  colorScheme?: ColorScheme;
  timeZone?: string;
  languageTag?: string;
  is24HourClock?: boolean;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Returns the services of a phone, and its controls. Its state outlives each launch of the app. */
export async function createTestPhone({
  histories,
  settings,
  database,
  clock = createTestClock({ wallClockErrorMs: -3000 }),
  responderMode,
  roundTripMs,
  colorScheme = 'light',
  timeZone = 'UTC',
  languageTag = 'en-GB',
  is24HourClock = true,
}: TestPhoneOptions = {}) {
  const responder = await startNtpResponder(clock, { mode: responderMode });
  const foreground = createObservable(true);
  const systemScheme = createObservable(colorScheme);
  const backButton = createBackButton();
  const state = {
    timeZone,
    isKeptAwake: false,
    hasNotificationPermission: true,
    reminder: null as DailyReminder | null,
  };

  const services = {
    backButton,
    colorScheme: {
      getColorScheme: systemScheme.get,
      subscribe: systemScheme.subscribe,
      setAppearance: jest.fn(),
    },
    database:
      database ??
      (await (histories || settings
        ? createSeededDatabase(histories, settings && createSettings(settings))
        : createTestDatabase())),
    files: {
      pickFile: jest.fn<Promise<PickedFile | null>, []>().mockResolvedValue(null),
      shareFile: jest.fn<Promise<void>, [TextFile]>().mockResolvedValue(),
      shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
      deleteSharedFile: jest.fn(),
    },
    haptics: { playTapFeedback: jest.fn(), playPulse: jest.fn() },
    keepAwake: {
      setEnabled: isEnabled => {
        state.isKeptAwake = isEnabled;
      },
    },
    lifecycle: { isForeground: foreground.get, subscribe: foreground.subscribe },
    locale: {
      getLanguageTag: () => languageTag,
      getTimeZone: () => state.timeZone,
      is24HourClock: () => is24HourClock,
    },
    ntpServers: [responder.server],
    random: { createUuid: randomUUID, createBytes: byteCount => randomBytes(byteCount) },
    reminders: {
      requestPermission: jest.fn(async () => state.hasNotificationPermission),
      hasPermission: async () => state.hasNotificationPermission,
      scheduleReminder: async reminder => {
        state.reminder = reminder;
      },
      cancelReminder: async () => {
        state.reminder = null;
      },
      openSystemSettings: jest.fn(),
    },
    screenReader: { announceText: jest.fn(), moveFocus: jest.fn() },
    TimePicker: () => <View accessibilityLabel="Time picker" />,
    timeSource: createTestTimeSource(clock, { roundTripMs }),
  } satisfies Services;

  return {
    services,
    state,
    clock,
    responder,
    database: services.database,
    setForeground: foreground.set,
    setSystemScheme: systemScheme.set,
    pressBackButton: backButton.press,
  };
}

/** Models Android's back button, which goes to the newest listener: a dialog's or the navigator's. */
function createBackButton() {
  const listeners = new Set<() => unknown>();
  function intercept(listener: () => unknown) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => ({ remove: intercept(listener) }));
  return { intercept, press: () => act(() => void [...listeners].at(-1)!()) };
}
