import { getIsotopes, getNuclide, getNuclides, isRadioactiveElement } from './nuclides';

const ATOMIC_NUMBERS = Array.from({ length: 118 }, (_, index) => index + 1);

describe('nuclides, against NUBASE2020', () => {
  test('has the 3,339 discovered ground states', () => {
    expect(getNuclides()).toHaveLength(3339);
  });

  test('has 253 stable ground states', () => {
    expect(getNuclides().filter(({ halfLifeKind }) => halfLifeKind === 'stable')).toHaveLength(253);
  });

  test('has a nuclide of every element, by atomic number', () => {
    expect([...new Set(getNuclides().map(({ z }) => z))]).toEqual(ATOMIC_NUMBERS);
  });

  test('decodes every field of K-40', () => {
    expect(getNuclide(19, 40)).toEqual({
      z: 19,
      n: 21,
      massNumber: 40,
      isIsomer: false,
      halfLife: 1.248e9 * 31_556_926,
      halfLifeKind: 'measured',
      publishedHalfLife: { valueText: '1.248', unit: 'Gy' },
      decayMode: 'betaMinus',
      branches: [
        { mode: 'B-', relation: 'equal', ratioPct: 89.28, ratioText: '89.28' },
        { mode: 'B+', relation: 'equal', ratioPct: 10.72, ratioText: '10.72' },
      ],
      abundancePct: 0.0117,
      abundanceText: '0.0117',
    });
  });

  test('Te-126 is 18.84% of tellurium', () => {
    expect(getNuclide(52, 126).abundancePct).toBe(18.84);
  });

  test('the abundance of Sm-147 keeps its trailing zeros', () => {
    expect(getNuclide(62, 147).abundanceText).toBe('15.00');
  });

  test('Xe-124 is stable although it lists a decay branch', () => {
    expect(getNuclide(54, 124)).toMatchObject({
      halfLife: null,
      halfLifeKind: 'stable',
      decayMode: 'stable',
      branches: [{ mode: '2B+' }],
    });
  });

  test('no stable nuclide has an observed branch', () => {
    const relations = getNuclides()
      .filter(({ halfLifeKind }) => halfLifeKind === 'stable')
      .flatMap(({ branches }) => branches.map(({ relation }) => relation));
    expect(new Set(relations)).toEqual(new Set(['unobserved']));
  });

  test.each([
    ['Bi-209', 83, 209, 'alpha', 100],
    ['Te-128', 52, 128, 'betaMinus', 31.74],
  ])('%s is radioactive and has an abundance', (_, z, massNumber, decayMode, abundancePct) => {
    expect(getNuclide(z, massNumber)).toMatchObject({
      halfLifeKind: 'measured',
      decayMode,
      abundancePct,
    });
  });

  test('the unit "m" is minutes: Ne-24 lives 3.38 min', () => {
    expect(getNuclide(10, 24).halfLife).toBeCloseTo(202.8);
  });

  test.each([
    ['B-18', 5, 18, 'upperLimit', 26],
    ['Cl-28', 17, 28, 'lowerLimit', 100],
    ['Br-68', 35, 68, 'approximate', 40],
  ])('%s has its half-life in the uncertainty column', (_, z, massNumber, kind, nanoseconds) => {
    const { halfLifeKind, halfLife } = getNuclide(z, massNumber);
    expect([halfLifeKind, halfLife * 1e9]).toEqual([kind, expect.closeTo(nanoseconds)]);
  });

  test('Li-12 has an unknown half-life and is not stable', () => {
    expect(getNuclide(3, 12)).toMatchObject({
      halfLife: null,
      halfLifeKind: 'unknown',
      decayMode: 'other',
    });
  });

  test.each([
    ['C-14', 6, 14, 'betaMinus'],
    ['Li-11', 3, 11, 'betaMinus'],
    ['Be-7', 4, 7, 'betaPlus'],
    ['Au-177', 79, 177, 'betaPlus'],
    ['U-238', 92, 238, 'alpha'],
    ['Cf-254', 98, 254, 'fission'],
    ['He-5', 2, 5, 'other'],
  ])('%s (z=%i, massNumber=%i) has the decay mode %s', (_, z, massNumber, decayMode) => {
    expect(getNuclide(z, massNumber).decayMode).toBe(decayMode);
  });
});

describe('getNuclide', () => {
  test('returns the ground state of Ta-180, not the isomer', () => {
    expect(getNuclide(73, 180).halfLife).toBeCloseTo(8.154 * 3600);
  });

  test.each([
    [6, 21],
    [0, 1],
    [119, 295],
  ])('returns undefined for z=%i, massNumber=%i', (z, massNumber) => {
    expect(getNuclide(z, massNumber)).toBeUndefined();
  });
});

describe('getIsotopes', () => {
  test('orders the isotopes by mass number', () => {
    expect(getIsotopes(1).map(({ massNumber }) => massNumber)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('lists the natural, stable Ta-180m after its ground state', () => {
    expect(getIsotopes(73).filter(({ massNumber }) => massNumber === 180)).toMatchObject([
      { isIsomer: false, halfLifeKind: 'measured', abundancePct: null },
      { isIsomer: true, halfLifeKind: 'stable', abundancePct: 0.01201 },
    ]);
  });
});

describe('isRadioactiveElement', () => {
  test('is true for Tc, Pm and every element from Bi on', () => {
    expect(ATOMIC_NUMBERS.filter(isRadioactiveElement)).toEqual([
      43,
      61,
      ...ATOMIC_NUMBERS.filter((z) => z >= 83),
    ]);
  });
});
