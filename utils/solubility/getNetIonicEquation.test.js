import { serializeEquation, sumTerms } from '../../dev/testing/equationTerms';
import { getSolubilityCell, getSolubilityCells } from '../dataset/solubility';
import { getNetIonicEquation } from './getNetIonicEquation';

test.each([
  ['Ag^+', 'Cl^-', 'Ag^+(aq) + Cl^-(aq) → AgCl(s)'],
  ['Pb^2+', 'I^-', 'Pb^2+(aq) + 2I^-(aq) → PbI2(s)'],
  ['Ca^2+', 'PO4^3-', '3Ca^2+(aq) + 2PO4^3-(aq) → Ca3(PO4)2(s)'],
  ['Ag^+', 'OH^-', '2Ag^+(aq) + 2OH^-(aq) → Ag2O(s) + H2O(l)'],
  ['Cu^2+', 'CO3^2-', '2Cu^2+(aq) + 2CO3^2-(aq) + H2O(l) → Cu2CO3(OH)2(s) + CO2(g)'],
  ['Cu^2+', 'I^-', '2Cu^2+(aq) + 4I^-(aq) → 2CuI(s) + I2(aq)'],
  ['Mg^2+', 'S^2-', 'MgS(s) + 2H2O(l) → Mg(OH)2(s) + H2S(g)'],
  ['Ca^2+', 'S^2-', 'CaS(s) + H2O(l) → Ca^2+(aq) + HS^-(aq) + OH^-(aq)'],
])('%s with %s gives %s', (cation, anion, expectedText) => {
  const equation = getNetIonicEquation(getSolubilityCell(cation, anion));
  expect(serializeEquation(equation)).toBe(expectedText);
});

test('a soluble salt has no equation, even with a Ksp', () => {
  expect(getNetIonicEquation(getSolubilityCell('Ba^2+', 'OH^-'))).toBeNull();
});

test.each(getSolubilityCells().filter((cell) => cell.class !== 'soluble'))(
  'the equation of $formula conserves atoms and charge',
  (cell) => {
    const { reactants, products } = getNetIonicEquation(cell);
    expect(sumTerms(products)).toEqual(sumTerms(reactants));
  },
);
