import { openPreviewDatabase } from './openPreviewDatabase';
import { previewFiles } from './previewFiles';
import { PreviewTimePicker } from './PreviewTimePicker';
import { fetchPreviewNtpServers, previewTimeSource } from './previewTimeSource';
import type { Services } from '../src/services/Services';

/** Returns the browser's stand-ins. Haptics, keep-awake and reminders have no effect in it. */
export async function createPreviewServices(): Promise<Services> {
  const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');
  return {
    backButton: {
      intercept: listener =>
        subscribeToEvent(document, 'keydown', event => {
          if ((event as KeyboardEvent).key === 'Escape') {
            listener();
          }
        }),
    },
    colorScheme: {
      getColorScheme: () => (darkSchemeQuery.matches ? 'dark' : 'light'),
      setAppearance: appearance => {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
      subscribe: listener => subscribeToEvent(darkSchemeQuery, 'change', listener),
    },
    database: await openPreviewDatabase(),
    files: previewFiles,
    haptics: { playTapFeedback: () => {}, playPulse: () => {} },
    keepAwake: { setEnabled: () => {} },
    lifecycle: {
      isForeground: () => !document.hidden,
      subscribe: listener => subscribeToEvent(document, 'visibilitychange', listener),
    },
    locale: {
      getLanguageTag: () => getIntlOptions().locale,
      getTimeZone: () => getIntlOptions().timeZone,
      is24HourClock: () => !getIntlOptions().hour12,
    },
    ntpServers: await fetchPreviewNtpServers(),
    random: {
      createUuid: () => crypto.randomUUID(),
      createBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    reminders: {
      requestPermission: () => Promise.resolve(true),
      hasPermission: () => Promise.resolve(true),
      scheduleReminder: () => Promise.resolve(),
      cancelReminder: () => Promise.resolve(),
      openSystemSettings: () => Promise.resolve(),
    },
    screenReader: { announceText: () => {}, moveFocus: () => {} },
    TimePicker: PreviewTimePicker,
    timeSource: previewTimeSource,
  };
}

function getIntlOptions(): Intl.ResolvedDateTimeFormatOptions {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
}

function subscribeToEvent(
  target: EventTarget,
  type: string,
  listener: (event: Event) => void,
): () => void {
  target.addEventListener(type, listener);
  return () => target.removeEventListener(type, listener);
}
