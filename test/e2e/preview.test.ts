import type { Browser } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { startPreview } from './startPreview';

/** Metro builds the bundle at the first request, which takes minutes on a cold, busy machine. */
const BUNDLE_TIMEOUT_MS = 600_000;

let browser: Browser;
let preview: Awaited<ReturnType<typeof startPreview>>;

beforeAll(async () => {
  browser = await launchChromium();
  preview = await startPreview();
});

afterAll(async () => {
  preview?.stopServer();
  await browser?.close();
});

/** Opens the preview with empty storage, and adds the watch "Diver 300". */
async function openPreviewWithWatch() {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const pressButton = (name: string | RegExp) => getButton(name).click();
  // On a busy computer, a sync during page load can exceed the round trip limit.
  await page.addLocatorHandler(getButton('Sync'), syncButton => syncButton.click());

  await page.goto(preview.url, { timeout: BUNDLE_TIMEOUT_MS });
  await pressButton('Add watch');
  await page.getByLabel('Name').fill('Diver 300');
  await pressButton('Save');
  return { page, errors, getButton, pressButton };
}

test(
  'a watch is added, measured and found again after a reload, with no console error',
  async () => {
    const { page, errors, pressButton } = await openPreviewWithWatch();

    await pressButton(/Diver 300/);
    await pressButton('Measure');
    await page.getByText(/Synced ±/).waitFor();
    await pressButton('Use next 5-second mark');
    await pressButton('Tap');
    const offsetText = await page.getByRole('heading', { name: / s$/ }).innerText();
    await page.getByLabel('Note').fill('After winding');
    await pressButton('Save');
    const measurementRow = page.getByRole('button', { name: /After winding/ });
    await measurementRow.waitFor();
    await page.reload();
    await pressButton(/Diver 300/);

    expect(offsetText).toMatch(/^[+−]?\d+\.\d\d s$/);
    expect(await measurementRow.innerText()).toContain(offsetText);
    expect(errors).toEqual([]);
  },
  BUNDLE_TIMEOUT_MS,
);

// Only a browser test has hit testing, which this depends on.
test(
  'a double press on Ready does not hit the Tap button that replaces it',
  async () => {
    const { page, getButton, pressButton } = await openPreviewWithWatch();
    await pressButton('Measure all');
    await getButton('Ready').hover();
    // With timers paused, a slow machine cannot separate the two presses.
    await page.clock.pauseAt(Date.now() + 10_000);

    await page.mouse.down();
    await page.mouse.up();
    await getButton('Tap').waitFor();
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(1000);

    expect(await getButton('Save').count()).toBe(0);
  },
  BUNDLE_TIMEOUT_MS,
);
