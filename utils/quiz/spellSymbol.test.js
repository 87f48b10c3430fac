import { spellSymbol } from './spellSymbol';

test.each([
  ['He', 'H, E'],
  ['K', 'K'],
])('spells %s as "%s"', (symbol, expectedText) => {
  expect(spellSymbol(symbol)).toBe(expectedText);
});
