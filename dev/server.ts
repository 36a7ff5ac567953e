import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import Metro from 'metro';

import { createNtpRelay } from './ntpRelay';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8090;

const STATIC_FILES = new Map([
  ['/', { filePath: path.join(__dirname, 'index.html'), contentType: 'text/html' }],
  [
    '/sql.wasm',
    {
      filePath: require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
      contentType: 'application/wasm',
    },
  ],
]);

async function startServer(): Promise<void> {
  const config = await Metro.loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const { metroServer } = await Metro.createConnectMiddleware(config);
  const relayNtp = createNtpRelay();

  const server = createServer((request, response) => {
    const staticFile = STATIC_FILES.get(request.url ?? '');
    if (staticFile !== undefined) {
      response.writeHead(200, { 'Content-Type': staticFile.contentType });
      createReadStream(staticFile.filePath).pipe(response);
      return;
    }
    relayNtp(request, response, () =>
      metroServer.processRequest(request, response, () => response.writeHead(404).end()),
    );
  });

  server.listen(Number(process.env.PORT ?? DEFAULT_PORT), HOST, () => {
    const { port } = server.address() as AddressInfo;
    console.log(`Preview: http://${HOST}:${port}`);
    console.log('The first load builds the bundle, which can take a minute.');
  });
}

void startServer();
