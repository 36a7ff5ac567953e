import { createOffsetParser } from './createOffsetParser';

function parseFirstCell(cells: string[], header = 'Offset') {
  return createOffsetParser(header, cells)(cells[0]);
}

test.each([
  ['1.5', 1500],
  ['+1,5', 1500],
  ['+1.5 s', 1500],
  ["'+1.5", 1500],
  ['="1.5"', 1500],
  ['1.50E+00', 1500],
  ['.5sec', 500],
  ['±0', 0],
  ['−3', -3000],
  ['– 3\u00a0seconds', -3000],
  ['(3.0)', -3000],
  ['3-', -3000],
  ['3 s slow', -3000],
  ['3 s fast', 3000],
  ['250 ms', 250],
  ['-1:05', -65_000],
  ['0:01:05.5', 65_500],
  ['1m 5s', 65_000],
  ['1,200.5', 1_200_500],
  ['1.200,5', 1_200_500],
  ['1 200', 1_200_000],
  ['12.125', 12_125],
])('reads %s', (cell, expectedMs) => {
  expect(parseFirstCell([cell])).toBe(expectedMs);
});

test.each(['', '-', '.', 'n/a', '#VALUE!', '5%', '5 s/d', '01. Mai', '--3', '1e999', '1.2.3'])(
  'rejects "%s"',
  cell => {
    expect(parseFirstCell([cell])).toBeNull();
  },
);

test.each([
  ['Offset (ms)', 2],
  ['offsetMs', 2],
  ['Deviation [min]', 120_000],
])('takes the unit from the header %s', (header, expectedMs) => {
  expect(parseFirstCell(['2'], header)).toBe(expectedMs);
});

test.each([
  [['1,234', '0,5'], 1234],
  [['1,234', '0.5'], 1_234_000],
  [['1,234', '5'], 'ambiguous'],
])('tells decimals from thousands by the other cells in %j', (cells, expected) => {
  expect(parseFirstCell(cells)).toBe(expected);
});

test.each([
  [['4.62963E-05', '0'], 4000],
  [['-0,0000925926'], -8000],
  [['0.00123', '1.5'], 1],
  [['0.02', '0.004'], 20],
])('tells days from seconds by the cells in %j', (cells, expectedMs) => {
  expect(parseFirstCell(cells)).toBe(expectedMs);
});
