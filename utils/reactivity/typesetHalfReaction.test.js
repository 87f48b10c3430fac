import { getReductionPotentials } from '../dataset/reductionPotentials';
import { typesetHalfReaction } from './typesetHalfReaction';

test.each([
  ['metal', 'Li', 'Li⁺ + e⁻ → Li'],
  ['metal', 'Al', 'Al³⁺ + 3e⁻ → Al'],
  ['metal', 'H2', '2H⁺ + 2e⁻ → H₂'],
  ['halogen', 'Cl2', 'Cl₂ + 2e⁻ → 2Cl⁻'],
])('the %s entry %s is reduced as %s', (series, species, expected) => {
  const entry = getReductionPotentials(series).find((other) => other.species === species);
  expect(typesetHalfReaction(entry)).toBe(expected);
});
