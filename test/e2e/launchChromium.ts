import { chromium } from 'playwright-core';
import which from 'which';

/** Launches the Chromium that CHROMIUM_PATH names, or else `chromium` on PATH. */
export async function launchChromium() {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = await which(command, { nothrow: true });
  if (executablePath === null) {
    throw new Error(`Cannot find "${command}". Install Chromium, or set CHROMIUM_PATH.`);
  }
  return chromium.launch({
    executablePath,
    // No host name resolves, so the browser reaches loopback only.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
}
