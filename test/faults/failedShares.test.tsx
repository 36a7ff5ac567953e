import { screen } from '@testing-library/react-native';

import { createSingleRunHistory } from '../support/factories';
import { readStoredOffsets } from '../support/readStoredOffsets';
import { renderApp } from '../support/renderApp';
import { renderWatchDetail } from '../support/renderWatchDetail';
import { getButton, pressButton, toggleSwitch } from '../support/userActions';

const HISTORY = createSingleRunHistory({}, [-1, 0], [0, 2]);
const EXPORT_BUTTON = 'Export all data as CSV';

async function exportWith(shareFile: () => Promise<void>) {
  const phone = await renderApp({ histories: [HISTORY] });
  phone.services.files.shareFile.mockImplementation(shareFile);
  await pressButton('Settings');
  await pressButton(EXPORT_BUTTON);
  return phone;
}

test('an export whose share sheet closes, cancelled or not, shows no error and can be repeated', async () => {
  await exportWith(() => Promise.resolve());

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton(EXPORT_BUTTON)).toBeEnabled();
});

test('a failed export says so and loses nothing', async () => {
  const phone = await exportWith(() => Promise.reject(new Error('No space left on device')));

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't export/);
  expect(await readStoredOffsets(phone.database)).toEqual([[0, 2]]);
});

test('a share sheet that never reports back blocks no later save', async () => {
  await exportWith(() => new Promise(() => {}));

  await toggleSwitch('24-hour clock');

  expect(screen.getByRole('switch', { name: '24-hour clock' })).not.toBeChecked();
});

test('a failed share of the report says so', async () => {
  const phone = await renderWatchDetail(HISTORY);
  phone.services.files.shareText.mockRejectedValue(new Error('No activity found'));
  await pressButton('Insights');

  await pressButton('Share');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't share/);
});
