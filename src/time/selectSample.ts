import { least } from 'd3-array';

import type { NtpSample } from './requestSample';

/**
 * Returns the sample with the lowest round trip among the servers that agree with a majority of
 * those that answered. A lone server is its own majority. Returns null if there is no majority.
 */
export function selectSample(samplesByServer: readonly (readonly NtpSample[])[]): NtpSample | null {
  const candidates = samplesByServer.map(findBestSample).filter(sample => sample !== null);
  const majority = candidates.filter(candidate => {
    const agreeingCount = candidates.filter(other => hasRangeOverlap(candidate, other)).length;
    return agreeingCount > candidates.length / 2;
  });
  return findBestSample(majority);
}

function findBestSample(samples: readonly NtpSample[]): NtpSample | null {
  return least(samples, sample => sample.roundTripMs) ?? null;
}

function hasRangeOverlap(first: NtpSample, second: NtpSample): boolean {
  const differenceMs = Math.abs(first.bootClockOffsetMs - second.bootClockOffsetMs);
  return differenceMs <= getErrorBoundMs(first) + getErrorBoundMs(second);
}

function getErrorBoundMs(sample: NtpSample): number {
  return sample.roundTripMs / 2 + sample.rootDistanceMs;
}
