// Expected values: CRC Handbook of Chemistry and Physics, "Electrochemical Series".
import { parseFormula } from '../formula/parseFormula';
import { getReductionPotentials } from './reductionPotentials';

const ENTRIES = [...getReductionPotentials('metal'), ...getReductionPotentials('halogen')];

function findEntry(species) {
  return ENTRIES.find((entry) => entry.species === species);
}

test.each([
  ['metal', 'Li K Ba Ca Na Mg Al Mn Zn Cr Fe Ni Sn Pb H2 Cu Ag Hg Pt Au'],
  ['halogen', 'F2 Cl2 Br2 I2'],
])('the %s series is ranked %s', (series, expectedOrder) => {
  const expected = expectedOrder.split(' ').map((species, index) => ({ species, rank: index + 1 }));
  expect(getReductionPotentials(series)).toMatchObject(expected);
});

test.each([
  ['K', 'K^+ + e^- → K', -2.931],
  ['Al', 'Al^3+ + 3e^- → Al', -1.662],
  ['Zn', 'Zn^2+ + 2e^- → Zn', -0.7618],
  ['H2', '2H^+ + 2e^- → H2', 0],
  ['Ag', 'Ag^+ + e^- → Ag', 0.7996],
  ['Cl2', 'Cl2 + 2e^- → 2Cl^-', 1.35827],
])('%s has the half-reaction %s at %d V', (species, halfReaction, e0V) => {
  expect(findEntry(species)).toMatchObject({ halfReaction, e0V });
});

test('e0Text keeps trailing zeros', () => {
  expect(findEntry('H2').e0Text).toBe('0.00');
});

test('only hydrogen is the reference', () => {
  expect(ENTRIES.filter((entry) => entry.isReference)).toEqual([findEntry('H2')]);
});

test.each(ENTRIES)('z of $species is its atomic number', ({ species, z }) => {
  expect(parseFormula(species).atoms[0].element.z).toBe(z);
});
