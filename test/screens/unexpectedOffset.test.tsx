import { screen } from '@testing-library/react-native';

import { createSingleRunHistory, getDayTarget } from '../support/factories';
import { readStoredOffsets } from '../support/readStoredOffsets';
import { renderWatchDetail } from '../support/renderWatchDetail';
import { pressButton, saveMeasurement, tapAt, tapWithOffset } from '../support/userActions';

/** It gains 2 s a day, so +4 s is expected today. */
const STEADY_HISTORY = createSingleRunHistory({}, [-2, 0], [-1, 2]);

test('an expected offset raises no question', async () => {
  const phone = await renderWatchDetail(STEADY_HISTORY);

  await tapWithOffset(phone, getDayTarget(0), 4);

  expect(screen.getByText('+4.00 s')).toBeVisible();
  expect(screen.queryByText('It stopped or was set')).toBeNull();
});

test('an unexpected offset names the expected one', async () => {
  const phone = await renderWatchDetail(STEADY_HISTORY);

  await tapWithOffset(phone, getDayTarget(0), -200);

  expect(screen.getByText('About +4 s was expected. What happened?')).toBeVisible();
});

test('a gap of over 3 days raises the question whatever the offset', async () => {
  const phone = await renderWatchDetail(STEADY_HISTORY);

  await tapWithOffset(phone, getDayTarget(4), 12);

  expect(screen.getByText('Last measured 5 days ago. Did it keep running?')).toBeVisible();
});

test('Save without an answer keeps the reading as it is', async () => {
  const phone = await renderWatchDetail(STEADY_HISTORY);

  await saveMeasurement(phone, getDayTarget(0), 64);

  expect(await readStoredOffsets(phone.database)).toEqual([[0, 2, 64]]);
});

test('Undo takes an answer back', async () => {
  const phone = await renderWatchDetail(STEADY_HISTORY);
  await tapWithOffset(phone, getDayTarget(0), 64);
  await pressButton('It showed 10:14:00');

  await pressButton('Undo');

  expect(screen.getByText('+64.00 s')).toBeVisible();
});

describe('a +2 s/d watch reads +2.0 s/d', () => {
  test.each([
    { misreadOffsetSec: 64, answer: 'It showed 10:14:00' },
    { misreadOffsetSec: -56, answer: 'It showed 10:16:00' },
  ])(
    'after a misread second measurement is answered with "$answer"',
    async ({ misreadOffsetSec, answer }) => {
      const phone = await renderWatchDetail(createSingleRunHistory({}, [-2, 0]));

      await tapWithOffset(phone, getDayTarget(0), misreadOffsetSec);
      await pressButton(answer);
      await pressButton('Save');

      expect(screen.getByText('+2.0 s/d')).toBeVisible();
    },
  );

  test('after a bad measurement is replaced 30 s later', async () => {
    const phone = await renderWatchDetail(STEADY_HISTORY);
    await saveMeasurement(phone, getDayTarget(0), 34);
    phone.clock.advanceBy(24_000);

    await pressButton('Measure');
    await pressButton('Use next 5-second mark');
    await tapAt(phone, getDayTarget(0) - 4000);
    await pressButton('Save');
    await pressButton('Replace');

    expect(screen.getByText('+2.0 s/d')).toBeVisible();
  });

  test('after a misread minute is retaken with the default target, 60 s later', async () => {
    const phone = await renderWatchDetail(STEADY_HISTORY);
    await saveMeasurement(phone, getDayTarget(0), 64);

    await pressButton('Measure');
    await tapAt(phone, Date.parse('2027-01-07T10:14:56Z'));
    await pressButton('Save');
    await pressButton('Replace');

    expect(screen.getByText('+2.0 s/d')).toBeVisible();
  });

  test('over all runs after a stop is answered with "It stopped or was set"', async () => {
    const phone = await renderWatchDetail(STEADY_HISTORY);

    await tapWithOffset(phone, getDayTarget(0), -1196);
    await pressButton('It stopped or was set');
    await pressButton('Save');
    await pressButton('Insights');

    expect(screen.root).toHaveTextContent(/All runs · 1 day\+2\.0 s\/d/);
    expect(await readStoredOffsets(phone.database)).toEqual([[0, 2], [-1196]]);
  });
});
