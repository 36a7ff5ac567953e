import fc from 'fast-check';

import { createNtpRequest, parseNtpReply } from './ntpPacket';

const NONCE = Buffer.from('0123456789abcdef', 'hex');

/** A valid reply in hexadecimal. Its seconds, 0xeee9e3d6, are 2027-01-07T10:13:42Z. */
const VALID_FIELDS = {
  flags: '1c',
  stratum: '02',
  poll: '00',
  precision: 'e7',
  rootDelay: '00004000',
  rootDispersion: '00002000',
  referenceId: '7f7f0101',
  referenceTimestamp: 'eee9e30000000000',
  originateTimestamp: '0123456789abcdef',
  receiveTimestamp: 'eee9e3d640000000',
  transmitTimestamp: 'eee9e3d680000000',
};

function createPacket(overrides: Partial<typeof VALID_FIELDS> = {}) {
  return Buffer.from(Object.values({ ...VALID_FIELDS, ...overrides }).join(''), 'hex');
}

describe('createNtpRequest', () => {
  test('writes 0x1b, 39 zero bytes and the nonce', () => {
    const request = Buffer.from(createNtpRequest(NONCE));

    expect(request.toString('hex')).toBe(`1b${'00'.repeat(39)}0123456789abcdef`);
  });
});

describe('parseNtpReply', () => {
  test('decodes T2, T3 and the root distance', () => {
    expect(parseNtpReply(createPacket(), NONCE)).toEqual({
      status: 'accepted',
      reply: {
        receiveTime: Date.parse('2027-01-07T10:13:42.250Z'),
        transmitTime: Date.parse('2027-01-07T10:13:42.500Z'),
        rootDistanceMs: 250,
      },
    });
  });

  test.each([
    ['8000000000000000', '1968-01-20T03:14:08.000Z'],
    ['83aa7e8000000000', '1970-01-01T00:00:00.000Z'],
    ['ffffffff00000000', '2036-02-07T06:28:15.000Z'],
    ['0000000080000000', '2036-02-07T06:28:16.500Z'],
    ['7fffffff00000000', '2104-02-26T09:42:23.000Z'],
  ])('decodes the timestamp %s as %s', (timestamp, expectedTime) => {
    const packet = createPacket({ receiveTimestamp: timestamp, transmitTimestamp: timestamp });

    expect(parseNtpReply(packet, NONCE)).toMatchObject({
      reply: { transmitTime: Date.parse(expectedTime) },
    });
  });

  test.each([
    ['version 4', { flags: '24' }],
    ['a leap second warning', { flags: '5c' }],
    ['stratum 1', { stratum: '01' }],
    ['stratum 15', { stratum: '0f' }],
    ['a root distance of 1 s', { rootDelay: '00000000', rootDispersion: '00010000' }],
    [
      'T2 before the 2036 rollover and T3 after it',
      { receiveTimestamp: 'ffffffffffff0000', transmitTimestamp: '0000000000010000' },
    ],
  ])('accepts a reply with %s', (_description, overrides) => {
    expect(parseNtpReply(createPacket(overrides), NONCE).status).toBe('accepted');
  });

  test('accepts bytes after the header', () => {
    const packet = Buffer.concat([createPacket(), Buffer.alloc(20)]);

    expect(parseNtpReply(packet, NONCE).status).toBe('accepted');
  });

  test.each([
    ['client mode', 'notServerMode', { flags: '1b' }],
    ['broadcast mode', 'notServerMode', { flags: '1d' }],
    ['another nonce', 'originateMismatch', { originateTimestamp: '0123456789abcdee' }],
    ['stratum 0', 'kissOfDeath', { flags: 'dc', stratum: '00' }],
    [
      'stratum 0 and another nonce',
      'originateMismatch',
      { stratum: '00', originateTimestamp: '0000000000000000' },
    ],
    ['leap indicator 3', 'unsynchronised', { flags: 'dc' }],
    ['stratum 16', 'unsynchronised', { stratum: '10' }],
    ['a root distance over 1 s', 'excessiveRootDistance', { rootDispersion: '00010000' }],
    ['a zero T2', 'zeroTimestamp', { receiveTimestamp: '0000000000000000' }],
    ['a zero T3', 'zeroTimestamp', { transmitTimestamp: '0000000000000000' }],
    ['T3 before T2', 'transmitBeforeReceive', { transmitTimestamp: 'eee9e3d600000000' }],
  ])('rejects a reply with %s as %s', (_description, reason, overrides) => {
    expect(parseNtpReply(createPacket(overrides), NONCE)).toEqual({ status: 'rejected', reason });
  });

  test.each([0, 47])('rejects a reply of %i bytes as truncated', byteCount => {
    const packet = createPacket().subarray(0, byteCount);

    expect(parseNtpReply(packet, NONCE)).toEqual({ status: 'rejected', reason: 'truncated' });
  });

  test('never throws on arbitrary bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), packet => {
      // The packet's own originate timestamp, so that the checks after the nonce's are reached.
      const nonce = packet.slice(24, 32);

      expect(() => parseNtpReply(packet, nonce)).not.toThrow();
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
