import { getElementBySymbol } from '../dataset/elements';
import { getPhaseRanges } from './getPhaseRanges';

const getRanges = (symbol) => getPhaseRanges(getElementBySymbol(symbol));

test('divides the axis at the melting and boiling points', () => {
  expect(getRanges('Fe')).toEqual([
    { state: 'solid', fromK: 0, toK: 1811 },
    { state: 'liquid', fromK: 1811, toK: 3134 },
    { state: 'gas', fromK: 3134, toK: 4000 },
  ]);
});

test.each([
  ['C', ['solid', 'gas']],
  ['He', ['liquid', 'gas']],
  ['Es', ['solid', 'unknown']],
  ['Og', []],
])('gives %s the states %j', (symbol, expectedStates) => {
  expect(getRanges(symbol).map(({ state }) => state)).toEqual(expectedStates);
});

test('extends the axis of a gas past room temperature', () => {
  expect(getRanges('H').at(-1).toK).toBe(400);
});
