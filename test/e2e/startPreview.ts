import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Starts what `npm run dev` starts, on a free port and with its loopback NTP responder. */
export async function startPreview() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NODE_ENV: 'development', PORT: '0', NTP_SERVERS: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url !== undefined) {
      return { url, stopServer: () => server.kill() };
    }
  }
  throw new Error('The preview server exited without printing its URL');
}
