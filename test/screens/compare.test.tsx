import { screen, within } from '@testing-library/react-native';

import { createHistory, createSingleRunHistory } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getButton, openTab, pressButton, selectOption } from '../support/userActions';

/** FlashList recycles its cells, so their order on screen is that of their `index` props. */
function listWatchNames() {
  const names: string[] = [];
  for (const text of screen.getAllByText(/^(Dress|Vintage|Field|Diver)$/)) {
    let cell = text;
    while (cell.props.index === undefined) {
      cell = cell.parent!;
    }
    names[cell.props.index] = text.props.children;
  }
  return names;
}

beforeEach(async () => {
  await renderApp({
    histories: [
      createHistory({ name: 'Dress' }),
      createSingleRunHistory({ name: 'Vintage' }, [-1, 0], [0, 47]),
      createSingleRunHistory({ name: 'Field' }, [-1, 0, 'dialUp'], [0, -9]),
      createSingleRunHistory({ name: 'Diver' }, [-4, 0, 'dialUp'], [-3, 1], [0, 16]),
    ],
  });
  await openTab('Compare');
});

test('sorts by closeness to zero, with "Not enough data" last', () => {
  expect(listWatchNames()).toEqual(['Diver', 'Field', 'Vintage', 'Dress']);
});

test('keeps "Not enough data" last in the reverse order', async () => {
  await pressButton(/Reverse the order/);

  expect(listWatchNames()).toEqual(['Vintage', 'Field', 'Diver', 'Dress']);
});

test.each(['+4.0 s/d', '3 measurements', '4 days'])('a row has a cell for %s', label => {
  expect(within(getButton('Diver')).getByLabelText(label)).toBeVisible();
});

test.each([
  ['Diver', 'Within ±6 s/d'],
  ['Field', 'Within ±15 s/d'],
  ['Vintage', 'Consider service'],
])('%s is tagged "%s"', (name, tag) => {
  expect(within(getButton(name)).getByText(tag)).toBeVisible();
});

test('the position filter applies to every row', async () => {
  await selectOption('Dial up');

  expect(getButton('Diver')).toHaveTextContent(/\+1\.0/);
  expect(getButton('Vintage')).toHaveTextContent(/Not enough data/);
});
