import type { NtpSample } from './requestSample';
import { selectSample } from './selectSample';

function createSample(overrides: Partial<NtpSample>): NtpSample {
  return {
    host: 'ntp.test',
    bootClockOffsetMs: 0,
    roundTripMs: 20,
    rootDistanceMs: 0,
    elapsedSinceBootMs: 0,
    ...overrides,
  };
}

test('returns null if no server answered', () => {
  expect(selectSample([[], [], []])).toBeNull();
});

test("selects a lone server's sample with the lowest round trip", () => {
  const samples = [100, 30, 9, 40].map(roundTripMs => createSample({ roundTripMs }));

  expect(selectSample([[], samples, []])).toBe(samples[2]);
});

test('selects the lowest round trip among servers that agree', () => {
  const slow = createSample({ bootClockOffsetMs: 12, roundTripMs: 60 });
  const fast = createSample({ bootClockOffsetMs: 1, roundTripMs: 10 });

  expect(selectSample([[slow], [fast]])).toBe(fast);
});

test('excludes the fastest server if the other two disagree with it', () => {
  const wrong = createSample({ bootClockOffsetMs: 400, roundTripMs: 5 });
  const fast = createSample({ bootClockOffsetMs: 1, roundTripMs: 20 });
  const slow = createSample({ bootClockOffsetMs: -3, roundTripMs: 60 });

  expect(selectSample([[wrong], [fast], [slow]])).toBe(fast);
});

test('gives a server one vote, however many samples it has', () => {
  const first = createSample({ bootClockOffsetMs: 0 });
  const second = createSample({ bootClockOffsetMs: 400 });

  expect(selectSample([[first, first, first], [second]])).toBeNull();
});

test('returns null if three servers all disagree', () => {
  const samplesByServer = [-400, 0, 400].map(bootClockOffsetMs => [
    createSample({ bootClockOffsetMs }),
  ]);

  expect(selectSample(samplesByServer)).toBeNull();
});

test('counts ranges that touch as agreeing', () => {
  const first = createSample({ bootClockOffsetMs: 0, roundTripMs: 20 });
  const second = createSample({ bootClockOffsetMs: 30, roundTripMs: 40 });

  expect(selectSample([[first], [second]])).toBe(first);
});

test('counts ranges 1 ms apart as disagreeing', () => {
  const first = createSample({ bootClockOffsetMs: 0, roundTripMs: 20 });
  const second = createSample({ bootClockOffsetMs: 31, roundTripMs: 40 });

  expect(selectSample([[first], [second]])).toBeNull();
});

test('widens a range by its root distance', () => {
  const first = createSample({ bootClockOffsetMs: 0, roundTripMs: 20 });
  const second = createSample({ bootClockOffsetMs: 31, roundTripMs: 40, rootDistanceMs: 1 });

  expect(selectSample([[first], [second]])).toBe(first);
});
