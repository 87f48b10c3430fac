import { REACTIVITY_SERIES } from '../../constants/reactivity';
import { serializeEquation, sumTerms } from '../../dev/testing/equationTerms';
import { getReductionPotentials } from '../dataset/reductionPotentials';
import { getDisplacement } from './getDisplacement';

const ENTRIES = REACTIVITY_SERIES.flatMap(getReductionPotentials);

function displaceSpecies(...speciesPair) {
  const entries = speciesPair.map((species) => ENTRIES.find((entry) => entry.species === species));
  return getDisplacement(...entries);
}

function getAllDisplacements(series) {
  const entries = getReductionPotentials(series);
  return entries.flatMap((entry, index) =>
    entries.slice(index + 1).map((otherEntry) => getDisplacement(entry, otherEntry)),
  );
}

test('zinc displaces copper at 1.10 V', () => {
  expect(displaceSpecies('Zn', 'Cu')).toMatchObject({
    displacer: { species: 'Zn' },
    displaced: { species: 'Cu' },
    cellPotentialV: 1.1018,
  });
});

test('chlorine displaces iodine at 0.82 V', () => {
  expect(displaceSpecies('I2', 'Cl2')).toMatchObject({
    displacer: { species: 'Cl2' },
    displaced: { species: 'I2' },
    cellPotentialV: 0.82277,
  });
});

test('the order of the arguments does not matter', () => {
  expect(displaceSpecies('Cu', 'Zn')).toEqual(displaceSpecies('Zn', 'Cu'));
});

test.each([
  ['Zn', 'Cu', 'Zn(s) + Cu^2+(aq) → Zn^2+(aq) + Cu(s)'],
  ['Cu', 'Ag', 'Cu(s) + 2Ag^+(aq) → Cu^2+(aq) + 2Ag(s)'],
  ['Al', 'Au', 'Al(s) + Au^3+(aq) → Al^3+(aq) + Au(s)'],
  ['Al', 'Hg', '2Al(s) + 3Hg^2+(aq) → 2Al^3+(aq) + 3Hg(l)'],
  ['Al', 'H2', '2Al(s) + 6H^+(aq) → 2Al^3+(aq) + 3H2(g)'],
  ['H2', 'Ag', 'H2(g) + 2Ag^+(aq) → 2H^+(aq) + 2Ag(s)'],
  ['Cl2', 'Br2', 'Cl2(g) + 2Br^-(aq) → 2Cl^-(aq) + Br2(aq)'],
])('%s with %s gives %s', (firstSpecies, secondSpecies, expectedText) => {
  expect(serializeEquation(displaceSpecies(firstSpecies, secondSpecies).equation)).toBe(
    expectedText,
  );
});

test.each([
  ['Zn', 'Zn'],
  ['Zn', 'Cl2'],
])('%s with %s has no displacement', (firstSpecies, secondSpecies) => {
  expect(displaceSpecies(firstSpecies, secondSpecies)).toBeNull();
});

test.each(REACTIVITY_SERIES)('every %s pair conserves atoms and charge', (series) => {
  for (const { equation } of getAllDisplacements(series)) {
    expect(sumTerms(equation.products)).toEqual(sumTerms(equation.reactants));
  }
});
