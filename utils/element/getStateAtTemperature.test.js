import { getElementBySymbol, getElements } from '../dataset/elements';
import { getStateAtTemperature } from './getStateAtTemperature';

function getSymbolsInState(state, temperatureK) {
  return getElements()
    .filter((element) => getStateAtTemperature(element, temperatureK) === state)
    .map(({ symbol }) => symbol);
}

test('only bromine and mercury are liquid at 25 °C', () => {
  expect(getSymbolsInState('liquid', 298.15)).toEqual(['Br', 'Hg']);
});

test('eleven elements are gases at 25 °C', () => {
  expect(getSymbolsInState('gas', 298.15).join(' ')).toBe('H He N O F Ne Cl Ar Kr Xe Rn');
});

test.each(['C', 'As'])('%s goes from solid to gas at its sublimation point', (symbol) => {
  const element = getElementBySymbol(symbol);
  const temperatures = [element.sublimationK - 1, element.sublimationK];
  expect(temperatures.map((kelvin) => getStateAtTemperature(element, kelvin))).toEqual([
    'solid',
    'gas',
  ]);
});

test.each([
  ['Fe', 1810, 'solid', 'below its melting point'],
  ['Fe', 1811, 'liquid', 'at its melting point'],
  ['Fe', 3134, 'gas', 'at its boiling point'],
  ['He', 0, 'liquid', 'it does not freeze at 1 atm'],
  ['He', 5, 'gas', 'above its boiling point'],
  ['Cf', 300, 'solid', 'its melting point is known'],
  ['Cf', 2000, 'unknown', 'its boiling point is not known'],
  ['Og', 300, 'unknown', 'no transition is known'],
])('%s at %d K is %s: %s', (symbol, temperatureK, expectedState) => {
  expect(getStateAtTemperature(getElementBySymbol(symbol), temperatureK)).toBe(expectedState);
});
