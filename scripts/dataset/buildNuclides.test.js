import { buildNuclides } from './buildNuclides';

const PROTIUM = {
  z: '1',
  massNumber: '1',
  isIsomer: 'false',
  halfLifeKind: 'stable',
  halfLifeValue: '',
  halfLifeUnit: '',
  abundancePct: '99.9855',
  branches: '',
};
const DEUTERIUM = { ...PROTIUM, massNumber: '2', abundancePct: '0.0145' };
const TRITIUM = {
  ...PROTIUM,
  massNumber: '3',
  halfLifeKind: 'measured',
  halfLifeValue: '12.32',
  halfLifeUnit: 'y',
  abundancePct: '',
  branches: 'B-=100',
};

describe('buildNuclides', () => {
  test('groups the rows by element and orders them by mass number', () => {
    expect(buildNuclides([TRITIUM, PROTIUM, DEUTERIUM])).toEqual({
      1: [
        [1, 0, 0, '', '', '', '99.9855'],
        [2, 0, 0, '', '', '', '0.0145'],
        [3, 1, 1, '12.32', 'y', 'B-=100'],
      ],
    });
  });

  test('keeps the nuclide table under 200 kB', () => {
    expect(JSON.stringify(buildNuclides()).length).toBeLessThan(200_000);
  });

  test.each([
    ['isIsomer', 'yes', '"yes" is not one of'],
    ['halfLifeKind', 'long', '"long" is not one of'],
    ['halfLifeValue', '', 'the value is missing'],
    ['halfLifeValue', '12,32', '"12,32" is not a number'],
    ['halfLifeValue', '0', 'the value must be greater than 0'],
    ['halfLifeUnit', 'yr', '"yr" is not one of'],
    ['abundancePct', '101', '101 is outside 0 to 100'],
    ['branches', 'X=100', '"X=100" is not a decay branch'],
    ['branches', 'B-=110', 'B- is 110%, over 100%'],
  ])('refuses %s=%j, naming the row and the field', (field, value, problem) => {
    expect(() => buildNuclides([PROTIUM, DEUTERIUM, { ...TRITIUM, [field]: value }])).toThrow(
      `nuclides.csv, row z=1 massNumber=3, field ${field}: ${problem}`,
    );
  });

  test('refuses an atomic number above 118', () => {
    expect(() => buildNuclides([{ ...TRITIUM, z: '119' }])).toThrow('field z: 119 is outside');
  });

  test('refuses a mass number below the atomic number', () => {
    expect(() => buildNuclides([{ ...TRITIUM, z: '4' }])).toThrow('field massNumber: 3 is outside');
  });

  test('refuses a stable nuclide with a half-life', () => {
    expect(() => buildNuclides([{ ...PROTIUM, halfLifeValue: '1' }, DEUTERIUM])).toThrow(
      'row z=1 massNumber=1, field halfLifeValue: must be empty when halfLifeKind is stable',
    );
  });

  test('refuses a repeated nuclide', () => {
    expect(() => buildNuclides([PROTIUM, DEUTERIUM, TRITIUM, TRITIUM])).toThrow(
      'row z=1 massNumber=3, field massNumber: the nuclide is repeated',
    );
  });

  test('refuses abundances that do not total 100%', () => {
    expect(() => buildNuclides([PROTIUM, { ...DEUTERIUM, abundancePct: '1.0145' }])).toThrow(
      'row z=1, field abundancePct: the abundances total 101.000%, not 100%',
    );
  });

  test('refuses an element with a stable nuclide and no abundances', () => {
    expect(() => buildNuclides([{ ...PROTIUM, abundancePct: '' }])).toThrow(
      'the abundances total 0.000%',
    );
  });
});
