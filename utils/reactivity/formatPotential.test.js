import { formatCellPotential, formatReductionPotential } from './formatPotential';

test.each([
  ['-0.7618', '−0.7618\u00A0V'],
  ['0.00', '0.00\u00A0V'],
  ['1.20', '+1.20\u00A0V'],
])('E° %s is written %s', (e0Text, expected) => {
  expect(formatReductionPotential({ e0V: Number(e0Text), e0Text }, 'en')).toBe(expected);
});

test("a cell potential has two decimals and the language's decimal mark", () => {
  expect(formatCellPotential(1.1018, 'fr')).toBe('1,10\u00A0V');
});
