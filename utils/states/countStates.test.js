import { countStates } from './countStates';

test.each([
  [0, { liquid: 1, gas: 0 }],
  [298.15, { liquid: 2, gas: 11 }],
  [6000, { solid: 0, liquid: 0 }],
])('at %d K the counts include %o', (temperatureK, expectedCounts) => {
  expect(countStates(temperatureK)).toMatchObject(expectedCounts);
});
