import { getElementBySymbol } from '../dataset/elements';
import { getNeighbors } from './getNeighbors';

test.each([
  ['Ag', ['Cu', 'Pd', 'Cd', 'Au']],
  ['H', ['He', 'Li']],
  ['Ce', ['La', 'Pr', 'Th']],
  ['Og', ['Rn', 'Ts']],
])('%s has the neighbours %j', (symbol, expectedSymbols) => {
  const neighbors = getNeighbors(getElementBySymbol(symbol));
  expect(neighbors.map((neighbor) => neighbor.symbol)).toEqual(expectedSymbols);
});
