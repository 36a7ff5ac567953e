import { useAutoSync } from './useAutoSync';
import { finishBurst } from '../../test/support/advanceTimers';
import { installFakeTimersWithUdp } from '../../test/support/advanceTimersWithUdp';
import { createHookTestPhone } from '../../test/support/createHookTestPhone';
import { MS_PER_MINUTE } from '../domain/timeUnits';

beforeEach(installFakeTimersWithUdp);

test.each([
  { autoSync: true, ageMinutes: 11, requestCount: 4 },
  { autoSync: true, ageMinutes: 9, requestCount: 0 },
  { autoSync: false, ageMinutes: 11, requestCount: 0 },
])(
  'a screen that opens $ageMinutes min after launch sends $requestCount requests (autoSync: $autoSync)',
  async ({ autoSync, ageMinutes, requestCount }) => {
    const { clock, responder, launchApp } = await createHookTestPhone({ autoSync });
    const { rerenderAsync: setVisible } = await launchApp(useAutoSync, false);
    await finishBurst();
    const launchRequestCount = responder.requests.length;
    clock.advanceBy(ageMinutes * MS_PER_MINUTE);

    await setVisible(true);
    await finishBurst();

    expect(responder.requests.length - launchRequestCount).toBe(requestCount);
  },
);

test('a screen that becomes hidden starts no sync', async () => {
  const { clock, responder, launchApp } = await createHookTestPhone();
  const { rerenderAsync: setVisible } = await launchApp(useAutoSync, true);
  await finishBurst();
  const launchRequestCount = responder.requests.length;
  clock.advanceBy(11 * MS_PER_MINUTE);

  await setVisible(false);
  await finishBurst();

  expect(responder.requests).toHaveLength(launchRequestCount);
});
