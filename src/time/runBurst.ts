import type { NtpSample, NtpServices } from './requestSample';
import { sampleServer } from './sampleServer';
import { selectSample } from './selectSample';
import type { NtpServer } from '../services/TimeSource';

const CONCURRENT_SERVER_COUNT = 3;

interface BurstOptions {
  /** Ends the burst: no further request is sent. */
  signal: AbortSignal;
  /** Called after each valid reply with the selection so far, if the replies have a majority. */
  onProgress: (sample: NtpSample) => void;
}

/**
 * Samples the first three of `servers` concurrently, and replaces each that gives no sample with
 * the next. Returns the selected sample, or null if none answered or they have no majority.
 */
export async function runBurst(
  services: NtpServices,
  servers: readonly NtpServer[],
  { signal, onProgress }: BurstOptions,
): Promise<NtpSample | null> {
  const samplesByServer = servers.map((): NtpSample[] => []);
  let nextServerIndex = 0;

  function addSample(serverIndex: number, sample: NtpSample): void {
    samplesByServer[serverIndex].push(sample);
    const selected = selectSample(samplesByServer);
    if (selected !== null) {
      onProgress(selected);
    }
  }

  async function sampleNextAnsweringServer(): Promise<void> {
    let hasSample = false;
    while (!hasSample && nextServerIndex < servers.length && !signal.aborted) {
      const serverIndex = nextServerIndex;
      nextServerIndex += 1;
      hasSample = await sampleServer(services, servers[serverIndex], {
        signal,
        onSample: sample => addSample(serverIndex, sample),
      });
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_SERVER_COUNT }, sampleNextAnsweringServer));
  return selectSample(samplesByServer);
}
