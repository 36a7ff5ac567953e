import { screen } from '@testing-library/react-native';

import type { TestPhone } from '../support/createTestPhone';
import { createHistory, createSingleRunHistory } from '../support/factories';
import { readStoredOffsets } from '../support/readStoredOffsets';
import { renderApp } from '../support/renderApp';
import { pressButton, tapAt, toggleSwitch } from '../support/userActions';

let phone: TestPhone;

beforeEach(async () => {
  phone = await renderApp({
    histories: [
      createSingleRunHistory({ name: 'Diver' }, [-1, 30]),
      createHistory({ name: 'Sold', archived: true }),
      createHistory({ name: 'Field' }),
    ],
  });
  await pressButton('Measure all');
});

async function measureDiver() {
  await pressButton('Ready');
  await tapAt(phone, Date.parse('2027-01-07T10:13:48Z'));
  await pressButton('Save');
}

test('starts at the first of the watches that are not archived', () => {
  expect(screen.getByText('1 of 2')).toBeVisible();
  expect(screen.getByText('Diver')).toBeVisible();
});

test("Ready picks a 5-second mark ahead of the watch's own time", async () => {
  await pressButton('Ready');

  expect(screen.getByText('10:14:20')).toBeVisible();
});

test('a watch that was just set gets a mark near the reference time, and a new run', async () => {
  await toggleSwitch('I set it since last time');

  await measureDiver();

  expect(await readStoredOffsets(phone.database)).toEqual([[30], [2]]);
});

test('three presses lead to the next watch', async () => {
  await measureDiver();

  expect(screen.getByText('2 of 2')).toBeVisible();
  expect(screen.getByText('Field')).toBeVisible();
});

test('a watch can still be skipped after Ready', async () => {
  await pressButton('Ready');

  await pressButton('Skip');

  expect(screen.getByText('2 of 2')).toBeVisible();
});

test('ends with a summary of measured and skipped watches', async () => {
  await measureDiver();
  await pressButton('Skip');

  expect(screen.getByText('Measured 1 of 2 watches')).toBeVisible();
  expect(screen.getByText('+2.0 s/d')).toBeVisible();
  expect(screen.getByText('Skipped')).toBeVisible();
});

test('leaving halfway keeps what was saved', async () => {
  await measureDiver();

  await pressButton('Close');

  expect(await readStoredOffsets(phone.database)).toEqual([[30, 32]]);
});
