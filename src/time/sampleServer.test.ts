import { sampleServer } from './sampleServer';
import { createNtpReply } from '../../dev/ntp/createNtpReply';
import type { DatagramResult, ResolvedAddress } from '../services/TimeSource';

const IPV4 = '127.0.0.1';
const IPV6 = '::1';

type StatusByAddress = Record<string, DatagramResult['status']>;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

/** Samples a host whose addresses each give one fixed status. No socket is opened. */
async function sampleHost(
  statusByAddress: StatusByAddress,
  resolveHost = async (): Promise<ResolvedAddress[]> =>
    Object.keys(statusByAddress).map(address => ({ address, family: address === IPV6 ? 6 : 4 })),
) {
  const requests: [sentAtMs: number, address: string][] = [];
  const result = sampleServer(
    {
      random: { createBytes: byteCount => new Uint8Array(byteCount) },
      timeSource: {
        resolveHost,
        async exchangeDatagram({ address, payload, timeoutMs }) {
          requests.push([Date.now(), address]);
          const status = statusByAddress[address];
          if (status === 'received') {
            return { status, payload: createNtpReply(payload, 0), sentAtMs: 0, receivedAtMs: 0 };
          }
          if (status === 'timeout') {
            await new Promise(resolve => setTimeout(resolve, timeoutMs));
          }
          return { status };
        },
      },
    },
    { host: 'ntp.test', port: 123 },
    { signal: new AbortController().signal, onSample: () => {} },
  ).then(hasSample => ({ hasSample, requests, durationMs: Date.now() }));
  await jest.runAllTimersAsync();
  return result;
}

test('sends four requests, 2 s apart', async () => {
  const { requests } = await sampleHost({ [IPV4]: 'received' });

  expect(requests.map(([sentAtMs]) => sentAtMs)).toEqual([0, 2000, 4000, 6000]);
});

test('returns no sample from a silent server after 5 s', async () => {
  const result = await sampleHost({ [IPV4]: 'timeout' });

  expect(result).toMatchObject({ hasSample: false, durationMs: 5000 });
});

test('returns no sample at once if both address families refuse', async () => {
  const result = await sampleHost({ [IPV6]: 'refused', [IPV4]: 'refused' });

  expect(result).toMatchObject({ hasSample: false, durationMs: 0 });
});

test('returns no sample at once if the host has no address', async () => {
  expect(await sampleHost({})).toMatchObject({ hasSample: false, durationMs: 0 });
});

test('returns no sample after 5 s if host resolution hangs', async () => {
  const result = await sampleHost({}, () => new Promise(() => {}));

  expect(result).toMatchObject({ hasSample: false, durationMs: 5000 });
});

test('tries the other address family at once if the first is unreachable', async () => {
  const { requests } = await sampleHost({ [IPV6]: 'unreachable', [IPV4]: 'received' });

  expect(requests).toEqual([
    [0, IPV6],
    [0, IPV4],
    [2000, IPV4],
    [4000, IPV4],
    [6000, IPV4],
  ]);
});

test('changes to the other address family if the first is silent', async () => {
  const { requests } = await sampleHost({ [IPV6]: 'timeout', [IPV4]: 'received' });

  expect(requests).toEqual([
    [0, IPV6],
    [2000, IPV4],
    [4000, IPV4],
    [6000, IPV4],
  ]);
});

test('uses only the first address of each family', async () => {
  const { requests } = await sampleHost({
    [IPV4]: 'timeout',
    [IPV6]: 'timeout',
    '127.0.0.2': 'timeout',
  });

  expect(requests.map(([, address]) => address)).toEqual([IPV4, IPV6, IPV4]);
});
