import type { NtpSample } from './requestSample';

/**
 * Returns the sample with the lowest round trip among the servers that agree with a majority of
 * those that answered. A lone server is its own majority. Returns null if there is no majority.
 */
export function selectSample(samplesByServer: readonly (readonly NtpSample[])[]): NtpSample | null {
  const candidates = samplesByServer.map(findBestSample).filter(sample => sample !== null);
  const majority = candidates.filter(candidate => {
    const agreeingCount = candidates.filter(other => doRangesOverlap(candidate, other)).length;
    return agreeingCount > candidates.length / 2;
  });
  return findBestSample(majority);
}

function findBestSample(samples: readonly NtpSample[]): NtpSample | null {
  return [...samples].sort((first, second) => first.roundTripMs - second.roundTripMs).at(0) ?? null;
}

function doRangesOverlap(first: NtpSample, second: NtpSample): boolean {
  const differenceMs = Math.abs(first.clockOffsetMs - second.clockOffsetMs);
  return differenceMs <= getErrorBoundMs(first) + getErrorBoundMs(second);
}

function getErrorBoundMs(sample: NtpSample): number {
  return sample.roundTripMs / 2 + sample.rootDistanceMs;
}
