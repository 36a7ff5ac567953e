import { offsetSecSchema, thresholdsSchema, watchFormSchema } from './schemas';

describe('watchFormSchema', () => {
  const VALUES = {
    name: 'Diver',
    maker: '',
    model: '',
    movement: '',
    notes: '',
    minSecPerDay: '',
    maxSecPerDay: '',
  };

  test('trims text, and casts an empty field to null', () => {
    expect(watchFormSchema.validateSync({ ...VALUES, name: ' Diver ', maker: ' ' })).toMatchObject({
      name: 'Diver',
      maker: null,
      minSecPerDay: null,
    });
  });

  test('accepts text at the length limits', () => {
    expect(
      watchFormSchema.isValidSync({ ...VALUES, name: 'x'.repeat(60), notes: 'x'.repeat(500) }),
    ).toBe(true);
  });

  test('reads limits with a typographic minus, a plus and a decimal comma', () => {
    expect(
      watchFormSchema.validateSync({ ...VALUES, minSecPerDay: '−2,5', maxSecPerDay: '+4' }),
    ).toMatchObject({ minSecPerDay: -2.5, maxSecPerDay: 4 });
  });

  test.each([
    [{ name: '  ' }, 'Enter a name'],
    [{ name: 'x'.repeat(61) }, 'Use at most 60 characters'],
    [{ maker: 'x'.repeat(61) }, 'Use at most 60 characters'],
    [{ model: 'x'.repeat(61) }, 'Use at most 60 characters'],
    [{ movement: 'x'.repeat(61) }, 'Use at most 60 characters'],
    [{ notes: 'x'.repeat(501) }, 'Use at most 500 characters'],
    [{ minSecPerDay: '-4' }, 'Enter both limits, or neither'],
    [{ maxSecPerDay: '6' }, 'Enter both limits, or neither'],
    [{ minSecPerDay: '6', maxSecPerDay: '6' }, 'Enter a number above the minimum'],
    [{ minSecPerDay: 'slow', maxSecPerDay: '6' }, 'Enter a number'],
    [{ minSecPerDay: '0', maxSecPerDay: '121' }, 'Enter a number from −120 to 120'],
  ])('rejects case %# with its message', (changes, message) => {
    expect(() => watchFormSchema.validateSync({ ...VALUES, ...changes })).toThrow(message);
  });
});

test.each([
  [{ serviceThreshold: '4' }, 'Enter a whole number from 5 to 120'],
  [{ serviceThreshold: '121' }, 'Enter a whole number from 5 to 120'],
  [{ serviceThreshold: '' }, 'Enter a whole number from 5 to 120'],
  [{ goodThreshold: '2.5' }, 'Enter a whole number from 1 to 120'],
  [{ goodThreshold: '16' }, "Fair can't be lower than good"],
])('thresholdsSchema rejects %j', (changes, message) => {
  const values = { goodThreshold: '6', fairThreshold: '15', serviceThreshold: '30', ...changes };

  expect(() => thresholdsSchema.validateSync(values)).toThrow(message);
});

test.each([
  [3600, true],
  [-3600, true],
  [3600.01, false],
  [-3600.01, false],
])('offsetSecSchema.isValidSync(%d) is %p', (offsetSec, expected) => {
  expect(offsetSecSchema.isValidSync(offsetSec)).toBe(expected);
});
