import { resolveDateOrder } from './resolveDateOrder';

test.each([
  [['01/02/2026', '13/02/2026'], 'dayFirst'],
  [['01/02/2026', '01/13/2026'], 'monthFirst'],
  [['13/03/26', '14/03/26'], 'dayFirst'],
  [['01/13/2026', '99/99/2026'], 'monthFirst'],
])('infers the order of %j', (cells, dateOrder) => {
  expect(resolveDateOrder(cells, null)).toEqual({ dateOrder });
});

test('asks nothing if both orders give the same dates', () => {
  expect(resolveDateOrder(['01/01/2026', '02/02/2026'], null).question).toBeUndefined();
});

test('offers both readings of an ambiguous date', () => {
  expect(resolveDateOrder(['01/01/2026', '01/02/2026 08:00'], null).question).toEqual({
    text: 'The order of day and month is unclear. Which date is “01/02/2026”?',
    choices: [
      { dateOrder: 'dayFirst', dateMs: Date.parse('2026-02-01') },
      { dateOrder: 'monthFirst', dateMs: Date.parse('2026-01-02') },
    ],
  });
});

test('asks if a column mixes the two orders', () => {
  expect(resolveDateOrder(['13/03/2026', '03/14/2026'], null).dateOrder).toBeNull();
});

test('offers year first if that puts the dates closer together', () => {
  const { question } = resolveDateOrder(['26-03-13', '26-03-14'], null);

  expect(question?.choices.map(({ dateOrder }) => dateOrder)).toEqual(['dayFirst', 'yearFirst']);
});

test('uses the answer', () => {
  expect(resolveDateOrder(['01/02/2026'], 'monthFirst').dateOrder).toBe('monthFirst');
});
