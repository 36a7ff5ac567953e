import { waitForDelay, waitWithTimeout } from './abortableTimers';
import { type NtpSample, type NtpServices, REPLY_TIMEOUT_MS, requestSample } from './requestSample';
import type { NtpServer } from '../services/TimeSource';

const REQUEST_COUNT = 4;
const REQUEST_INTERVAL_MS = 2000;
const RESOLUTION_TIMEOUT_MS = 5000;

/**
 * The third request times out 5 s after the first was sent. The limit is a count rather than a
 * deadline so that it does not expire while the app is suspended.
 */
const MAX_UNANSWERED_REQUEST_COUNT = 3;

interface SampleServerOptions {
  signal: AbortSignal;
  onSample: (sample: NtpSample) => void;
}

/** Sends one server its requests of a burst. Returns whether any gave a valid sample. */
export async function sampleServer(
  services: NtpServices,
  server: NtpServer,
  { signal, onSample }: SampleServerOptions,
): Promise<boolean> {
  const addresses = await resolveAddresses(services, server.host, signal);
  let requestCount = 0;
  let hasSample = false;

  while (addresses.length > 0 && !signal.aborted) {
    const result = await requestSample(services, server, addresses[0]);
    const failure = result.status === 'failed' ? result.reason : null;
    if (failure === 'refused' || failure === 'unreachable') {
      addresses.shift();
      continue;
    }
    if (result.status === 'sampled') {
      hasSample = true;
      onSample(result.sample);
    }

    requestCount += 1;
    const requestLimit = hasSample ? REQUEST_COUNT : MAX_UNANSWERED_REQUEST_COUNT;
    if (failure === 'kissOfDeath' || requestCount === requestLimit) {
      break;
    }
    if (!hasSample) {
      // A network can drop one address family silently, so the families alternate until one works.
      addresses.reverse();
    }
    const waitedMs = failure === 'timeout' ? REPLY_TIMEOUT_MS : 0;
    await waitForDelay(REQUEST_INTERVAL_MS - waitedMs, signal);
  }
  return hasSample;
}

/** Returns the first address of each family of `host`, in the system's preferred order. */
async function resolveAddresses(
  { timeSource }: NtpServices,
  host: string,
  signal: AbortSignal,
): Promise<string[]> {
  const resolution = timeSource.resolveHost(host);
  const entries = (await waitWithTimeout(resolution, RESOLUTION_TIMEOUT_MS, signal)) ?? [];
  return entries
    .filter(entry => entry === entries.find(({ family }) => family === entry.family))
    .map(entry => entry.address);
}
