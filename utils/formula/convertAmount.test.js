import { convertAmount } from './convertAmount';

test.each([
  [10, 'grams', { grams: 10, moles: 0.25 }],
  [2, 'moles', { grams: 80, moles: 2 }],
  [0, 'grams', { grams: 0, moles: 0 }],
])('converts %d %s at 40 g/mol', (amount, unit, expectedAmounts) => {
  expect(convertAmount(amount, unit, 40)).toEqual(expectedAmounts);
});

test.each([-1, NaN, null, undefined, Infinity, Number.MAX_VALUE])(
  'returns null for %s moles',
  (amount) => {
    expect(convertAmount(amount, 'moles', 40)).toBeNull();
  },
);

test('throws on an unknown unit', () => {
  expect(() => convertAmount(1, 'kg', 40)).toThrow('unit must be "grams" or "moles"');
});
