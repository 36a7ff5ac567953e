import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { exchangeUdpDatagram } from '../../dev/ntp/exchangeUdpDatagram';
import { startUdpResponder } from '../../dev/ntp/startUdpResponder';
import type { NtpServer } from '../../src/services/TimeSource';
import { createNtpRequest } from '../../src/time/ntpPacket';

/** The paths of Debian's packages. The dynamic linker expands `$LIB`. */
const CHRONYD_PATH = '/usr/sbin/chronyd';
const LIBFAKETIME_PATH = '/usr/$LIB/faketime/libfaketime.so.1';

const STARTUP_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 100;

/** Starts a chronyd on loopback, with no upstream, that serves the computer's clock + `offsetSec`. */
export async function startChronyd(offsetSec: number) {
  const server = await findFreeEndpoint();
  const directory = await mkdtemp(join(tmpdir(), 'chronyd-'));
  const configPath = join(directory, 'chrony.conf');
  const directives = [
    `port ${server.port}`,
    `bindaddress ${server.host}`,
    `allow ${server.host}`,
    'local stratum 2',
    'cmdport 0',
    'bindcmdaddress /',
    `pidfile ${join(directory, 'chronyd.pid')}`,
  ];
  await writeFile(configPath, directives.join('\n'));

  // -x leaves the system clock alone, -d stays in the foreground, and -U needs no root.
  const options = ['-4', '-x', '-d', '-U', '-u', userInfo().username, '-f', configPath];
  const child = spawn(CHRONYD_PATH, options, {
    env: { LD_PRELOAD: LIBFAKETIME_PATH, FAKETIME: `+${offsetSec}` },
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  let log = '';
  child.stderr.on('data', chunk => (log += chunk));

  async function stopServer() {
    child.kill();
    await exit;
    await rm(directory, { recursive: true });
  }

  if (!(await waitForReply(server)) || log.includes('cannot be preloaded')) {
    await stopServer();
    throw new Error(`chronyd did not start with libfaketime:\n${log}`);
  }
  return { server, stopServer };
}

async function findFreeEndpoint() {
  const responder = await startUdpResponder(() => null);
  responder.close();
  return responder.server;
}

/** Returns whether `server` answers a request within STARTUP_TIMEOUT_MS. */
async function waitForReply({ host: address, port }: NtpServer) {
  const payload = createNtpRequest(new Uint8Array(8).fill(1));
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await setTimeout(POLL_INTERVAL_MS);
    const result = await exchangeUdpDatagram({ address, port, payload, timeoutMs: 1000 });
    if (result.status === 'received') {
      return true;
    }
  }
  return false;
}
