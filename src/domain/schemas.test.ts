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

  test('trims text', () => {
    expect(watchFormSchema.validateSync({ ...VALUES, name: ' Diver ' }).name).toBe('Diver');
  });

  test('casts an empty field to null', () => {
    expect(watchFormSchema.validateSync(VALUES)).toMatchObject({ maker: null, minSecPerDay: null });
  });

  test('accepts text at the length limits', () => {
    expect(
      watchFormSchema.isValidSync({ ...VALUES, name: 'x'.repeat(60), notes: 'x'.repeat(500) }),
    ).toBe(true);
  });

  test.each([
    ['name', 60],
    ['maker', 60],
    ['model', 60],
    ['movement', 60],
    ['notes', 500],
  ])('rejects %s over %i characters', (field, maxLength) => {
    const values = { ...VALUES, [field]: 'x'.repeat(maxLength + 1) };

    expect(() => watchFormSchema.validateSync(values)).toThrow(
      `Use at most ${maxLength} characters`,
    );
  });

  test('reads limits with a typographic minus, a plus and a decimal comma', () => {
    expect(
      watchFormSchema.validateSync({ ...VALUES, minSecPerDay: '−2,5', maxSecPerDay: '+4' }),
    ).toMatchObject({ minSecPerDay: -2.5, maxSecPerDay: 4 });
  });

  test.each([
    [{ name: '  ' }, 'Enter a name'],
    [{ minSecPerDay: '-4' }, 'Enter both limits, or neither'],
    [{ maxSecPerDay: '6' }, 'Enter both limits, or neither'],
    [{ minSecPerDay: '6', maxSecPerDay: '6' }, 'Enter a number above the minimum'],
    [{ minSecPerDay: 'slow', maxSecPerDay: '6' }, 'Enter a number'],
    [{ minSecPerDay: '0', maxSecPerDay: '121' }, 'Enter a number from −120 to 120'],
  ])('rejects %j', (changes, message) => {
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
