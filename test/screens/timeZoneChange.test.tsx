import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../src/domain/timeUnits';
import { createHistory } from '../support/factories';
import { readStoredOffsets } from '../support/readStoredOffsets';
import { renderWatchDetail } from '../support/renderWatchDetail';
import { openCaptureBefore, pressButton, saveMeasurement, tapAt } from '../support/userActions';

/** Berlin's clocks change at 01:00 UTC on both days. In autumn, 02:00 to 03:00 occurs twice. */
const AFTER_SPRING_CHANGE = Date.parse('2027-03-28T07:00Z');
const AFTER_AUTUMN_CHANGE = Date.parse('2027-10-31T07:00Z');
const IN_REPEATED_HOUR = Date.parse('2027-10-31T01:30Z');
const IN_WINTER = Date.parse('2027-02-01T07:00Z');

/** Measures a watch at +1 s in Berlin a day before `target`, then opens capture in `timeZone`. */
async function openCaptureAfterChange(target: number, timeZone = 'Europe/Berlin') {
  const phone = await renderWatchDetail(createHistory(), { timeZone: 'Europe/Berlin' });
  await saveMeasurement(phone, target - MS_PER_DAY, 1);
  phone.state.timeZone = timeZone;
  await openCaptureBefore(phone, target);
  return phone;
}

test.each([
  ['spring', 'I left it alone', '08:00:00', AFTER_SPRING_CHANGE],
  ['spring', 'I moved only the hour hand', '09:00:00', AFTER_SPRING_CHANGE],
  ['autumn', 'I left it alone', '09:00:00', AFTER_AUTUMN_CHANGE],
  ['autumn', 'I moved only the hour hand', '08:00:00', AFTER_AUTUMN_CHANGE],
  ['the repeated hour', 'I left it alone', '03:30:00', IN_REPEATED_HOUR],
  ['the repeated hour', 'I moved only the hour hand', '02:30:00', IN_REPEATED_HOUR],
])('in %s, "%s" gives the target %s and +2.0 s/d', async (_, answer, expectedTarget, target) => {
  const phone = await openCaptureAfterChange(target);

  await pressButton(answer);
  expect(screen.getByText(expectedTarget)).toBeVisible();
  await tapAt(phone, target - 3000);
  await pressButton('Save');

  expect(screen.getByText('+2.0 s/d')).toBeVisible();
});

test('a change between opening capture and the tap is asked about the next time', async () => {
  const target = Date.parse('2027-10-31T01:01Z');
  const phone = await openCaptureAfterChange(target);
  await tapAt(phone, target - 3000);
  await pressButton('Save');

  await pressButton('Measure');

  expect(screen.getByText("Your phone's time has changed")).toBeVisible();
});

test('"I set it again" starts a new run', async () => {
  const phone = await openCaptureAfterChange(AFTER_SPRING_CHANGE);

  await pressButton('I set it again');
  await tapAt(phone, AFTER_SPRING_CHANGE);
  await pressButton('Save');

  expect(await readStoredOffsets(phone.database)).toEqual([[1], [0]]);
});

describe('the day after "I left it alone"', () => {
  beforeEach(async () => {
    const phone = await openCaptureAfterChange(AFTER_SPRING_CHANGE);
    await pressButton('I left it alone');
    await tapAt(phone, AFTER_SPRING_CHANGE);
    await pressButton('Save');
    await openCaptureBefore(phone, AFTER_SPRING_CHANGE + MS_PER_DAY);
  });

  test("the target is in the watch's zone without a question", () => {
    expect(screen.getByText('08:00:00')).toBeVisible();
  });

  test("the watch's zone can still be changed", async () => {
    await pressButton('Watch is on UTC+1 · Change');
    await pressButton('I moved only the hour hand');

    expect(screen.getByText('09:00:00')).toBeVisible();
  });
});

describe('on a trip to a +5:45 zone', () => {
  test('a watch that was left alone reads +2.0 s/d', async () => {
    const phone = await openCaptureAfterChange(IN_WINTER, 'Asia/Kathmandu');

    await pressButton('I left it alone');
    expect(screen.getByText('08:00:00')).toBeVisible();
    await tapAt(phone, IN_WINTER - 3000);
    await pressButton('Save');

    expect(screen.getByText('+2.0 s/d')).toBeVisible();
  });

  test("the reference time is in the phone's zone", async () => {
    await openCaptureAfterChange(IN_WINTER, 'Asia/Kathmandu');

    await pressButton('I left it alone');

    expect(screen.getByText('12:43:42.0')).toBeVisible();
  });

  test('moving only the hour hand is not offered', async () => {
    await openCaptureAfterChange(IN_WINTER, 'Asia/Kathmandu');

    expect(screen.getByText('I left it alone')).toBeVisible();
    expect(screen.queryByText('I moved only the hour hand')).toBeNull();
  });
});
