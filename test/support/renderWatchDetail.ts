import type { TestPhoneOptions } from './createTestPhone';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';
import type { WatchHistory } from '../../src/domain/types';

/** Launches the app with `history` as its only watch, and opens that watch. */
export async function renderWatchDetail(history: WatchHistory, options?: TestPhoneOptions) {
  const phone = await renderApp({ histories: [history], ...options });
  await pressButton(history.watch.name);
  return phone;
}
