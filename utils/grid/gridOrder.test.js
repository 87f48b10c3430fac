import { getElementBySymbol } from '../dataset/elements';
import { getElementsInRowOrder, getGridNeighbors } from './gridOrder';

test('row order has hafnium directly after barium', () => {
  const symbols = getElementsInRowOrder().map(({ symbol }) => symbol);
  expect(symbols[symbols.indexOf('Ba') + 1]).toBe('Hf');
});

test.each([
  ['Fe', 'right', 'Co'],
  ['Fe', 'down', 'Ru'],
  ['Be', 'right', 'B'],
  ['He', 'left', 'H'],
  ['Y', 'down', 'La'],
  ['Ce', 'up', 'Rf'],
  ['Fe', 'up', undefined],
  ['Og', 'right', undefined],
])('from %s the neighbour %s is %s', (symbol, direction, expectedSymbol) => {
  expect(getGridNeighbors(getElementBySymbol(symbol))[direction]?.symbol).toBe(expectedSymbol);
});
