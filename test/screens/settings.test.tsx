import { screen } from '@testing-library/react-native';

import { finishBurst } from '../support/advanceTimers';
import { createSingleRunHistory } from '../support/factories';
import { readAllRows } from '../support/readAllRows';
import { renderApp, restartApp } from '../support/renderApp';
import { pressButton, selectOption, toggleSwitch, typeText } from '../support/userActions';

async function renderSettings() {
  const phone = await renderApp({ histories: [createSingleRunHistory({}, [-1, 0], [0, 20])] });
  await pressButton('Settings');
  return phone;
}

test('a changed setting survives a restart', async () => {
  const phone = await renderSettings();

  await toggleSwitch('24-hour clock');
  await restartApp(phone);

  expect(screen.getByText('+20.0 s · Today 10:13 AM')).toBeVisible();
});

test("the appearance applies to the system's own views too", async () => {
  const phone = await renderSettings();

  await selectOption('Dark');

  expect(phone.services.colorScheme.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('with auto-sync off, a launch sends no request', async () => {
  const phone = await renderSettings();
  await toggleSwitch('Auto-sync on open');
  const requestCount = phone.responder.requests.length;

  await restartApp(phone);

  expect(phone.responder.requests).toHaveLength(requestCount);
});

test.each([
  ['Fair threshold (s/d)', '25', 'Within ±25 s/d'],
  ['Service threshold (s/d)', '19', 'Consider service'],
])('%s at %s tags +20 s/d "%s"', async (label, text, expectedTag) => {
  await renderSettings();
  await pressButton('Thresholds');

  await typeText(label, text);
  await pressButton('Save');
  await pressButton('Close');

  expect(screen.getByText(expectedTag)).toBeVisible();
});

test('a good threshold above the fair one is rejected', async () => {
  await renderSettings();
  await pressButton('Thresholds');

  await typeText('Good threshold (s/d)', '16');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("Fair can't be lower than good");
});

describe('"Delete all data"', () => {
  test('deletes nothing unless it is confirmed', async () => {
    const phone = await renderSettings();
    const rowsBefore = await readAllRows(phone.database);

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(await readAllRows(phone.database)).toEqual(rowsBefore);
  });

  test("deletes the app's copy of the last export", async () => {
    const phone = await renderSettings();

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(phone.services.files.deleteSharedFile).toHaveBeenCalled();
  });

  test('leaves an empty app', async () => {
    const phone = await renderSettings();
    await finishBurst();
    await selectOption('Dark');

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(screen.getByText('Add your first watch')).toBeVisible();
    expect(await readAllRows(phone.database)).toEqual([]);
  });
});
