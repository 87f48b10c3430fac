import { getStateAtTemperature } from '../element/getStateAtTemperature';
import { getElementBySymbol } from './elements';

describe('values that users found wrong in other apps and datasets', () => {
  test('Ne has atomic weight 20.1797 (CIAAW 2021)', () => {
    expect(getElementBySymbol('Ne').atomicMass).toBe(20.1797);
  });

  test('O has density 0.001429 g/cm³ at 0 °C (pgf-PeriodicTable, PubChem)', () => {
    expect(getElementBySymbol('O').density).toBe(0.001429);
  });

  test('Li melts at 453.65 K (CRC Handbook)', () => {
    expect(getElementBySymbol('Li').meltK).toBe(453.65);
  });

  test('Pt ends 5d9 6s1 (NIST Atomic Spectra Database)', () => {
    expect(getElementBySymbol('Pt').electronConfig).toBe('[Xe] 4f14 5d9 6s1');
  });

  test('Mn has shells 2, 8, 13, 2 (NIST Atomic Spectra Database)', () => {
    expect(getElementBySymbol('Mn').shells).toEqual([2, 8, 13, 2]);
  });

  test('H has oxidation state −1 (PubChem)', () => {
    expect(getElementBySymbol('H').commonOxidationStates).toContain(-1);
  });

  test('Hg is liquid at 25 °C (CRC Handbook: melts at 234.321 K)', () => {
    expect(getStateAtTemperature(getElementBySymbol('Hg'), 298.15)).toBe('liquid');
  });

  test('Tc has no standard atomic weight, having no stable isotope (CIAAW 2021)', () => {
    expect(getElementBySymbol('Tc')).toMatchObject({ atomicMass: 97, massIsBracketed: true });
  });
});

describe('values that a source table has wrong or that are easy to mangle', () => {
  test.each([
    ['Ge', 'atomicMassText', '72.630', 'CIAAW 2021'],
    ['O', 'massIntervalText', ['15.99903', '15.99977'], 'CIAAW 2021'],
    ['Pd', 'shells', [2, 8, 18, 18], 'NIST'],
    ['Lr', 'electronConfig', '[Rn] 5f14 7s2 7p1', 'NIST'],
    ['Rg', 'electronConfig', '[Rn] 5f14 6d9 7s2', 'PubChem'],
    ['H', 'ionizationEnergy', 1312, 'NIST'],
    ['W', 'electronegativity', 2.36, 'PubChem'],
    ['Au', 'electronegativity', 2.54, 'PubChem'],
    ['He', 'atomicRadius', 31, 'pgf-PeriodicTable'],
    ['Nd', 'electronAffinity', 9.41, 'pgf-PeriodicTable'],
    ['N', 'hasStableAnion', false, 'mendeleev'],
    ['P', 'meltK', 317.3, 'CRC Handbook, white phosphorus'],
    ['Sn', 'meltK', 505.078, 'CRC Handbook, white tin'],
    ['Am', 'density', 13.67, 'McWhan, Cunningham and Wallmann 1962'],
    ['Bi', 'crystalStructure', 'rhombohedral', 'mendeleev'],
    ['Nd', 'discoveryYear', 1885, 'PubChem'],
    ['Fr', 'discoverer', 'Marguerite Perey', 'Blue Obelisk Data Repository'],
  ])('%s has %s %j (%s)', (symbol, field, expected) => {
    expect(getElementBySymbol(symbol)[field]).toEqual(expected);
  });

  test.each([
    ['Cu', 1],
    ['Au', 1],
    ['U', 4],
  ])('%s has the common oxidation state +%d (PubChem)', (symbol, state) => {
    expect(getElementBySymbol(symbol).commonOxidationStates).toContain(state);
  });
});

test.each([
  ['Al', 'en', 'Aluminum'],
  ['Cs', 'en', 'Cesium'],
  ['S', 'en', 'Sulphur'],
  ['Na', 'ko', '나트륨'],
  ['K', 'ko', '칼륨'],
  ['I', 'de', 'Jod'],
])('%s has the %s school variant %s', (symbol, language, alias) => {
  expect(getElementBySymbol(symbol).aliases[language]).toContain(alias);
});
