import { useReferenceTick } from './useReferenceTick';
import { advanceTimers, finishBurst } from '../../test/support/advanceTimers';
import { installFakeTimersWithUdp } from '../../test/support/advanceTimersWithUdp';
import { createHookTestPhone } from '../../test/support/createHookTestPhone';
import { START_TIME } from '../../test/support/factories';

beforeEach(installFakeTimersWithUdp);

/** Renders a one-second tick on a synced clock, 400 ms after START_TIME. */
async function renderTick() {
  const phone = await createHookTestPhone();
  phone.clock.advanceBy(400);
  const useTick = (isVisible: boolean) => useReferenceTick(1000, isVisible);
  const { result, rerenderAsync: setVisible } = await phone.launchApp(useTick, false);
  await finishBurst();
  await setVisible(true);

  return {
    result,
    setVisible,
    setForeground: phone.setForeground,
    async advanceTime(durationMs: number) {
      phone.clock.advanceBy(durationMs);
      await advanceTimers(durationMs);
    },
  };
}

test("changes on the reference clock's own boundary", async () => {
  const { result, advanceTime } = await renderTick();

  await advanceTime(599);
  expect(result.current).toBe(START_TIME);

  await advanceTime(1);
  expect(result.current).toBe(START_TIME + 1000);
});

test('follows a new sync before the next boundary', async () => {
  const phone = await createHookTestPhone();
  const { result } = await phone.launchApp(() => useReferenceTick(1000, true));

  await advanceTimers(500);

  expect(result.current).toBe(START_TIME);
});

test('stops while hidden', async () => {
  const { result, advanceTime, setVisible } = await renderTick();
  await setVisible(false);

  await advanceTime(3000);

  expect(result.current).toBe(START_TIME);
});

test('stops in the background', async () => {
  const { result, advanceTime, setForeground } = await renderTick();
  setForeground(false);

  await advanceTime(3000);

  expect(result.current).toBe(START_TIME);
});

test('is current at once on return to the foreground', async () => {
  const { result, advanceTime, setForeground } = await renderTick();
  setForeground(false);
  await advanceTime(3000);

  setForeground(true);

  expect(result.current).toBe(START_TIME + 3000);
});

test('runs no second timer after background and resume', async () => {
  const { setForeground } = await renderTick();
  const timerCount = jest.getTimerCount();

  setForeground(false);
  setForeground(true);

  expect(jest.getTimerCount()).toBe(timerCount);
});
