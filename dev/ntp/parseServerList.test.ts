import { parseServerList } from './parseServerList';

test('parses hosts with and without a port', () => {
  expect(parseServerList('ntp.test, 127.0.0.1:1123,[::1]:80')).toEqual([
    { host: 'ntp.test', port: 123 },
    { host: '127.0.0.1', port: 1123 },
    { host: '::1', port: 80 },
  ]);
});

test.each(['', 'ntp.test:port', 'ntp.test:70000'])('names the invalid entry "%s"', entry => {
  expect(() => parseServerList(`127.0.0.1,${entry}`)).toThrow(
    `Expected host or host:port in NTP_SERVERS, received "${entry}"`,
  );
});
