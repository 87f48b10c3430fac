import { CATEGORIES } from '../../constants/categories';
import { getElement, getElementBySymbol, getElements } from './elements';

function getSymbols(isIncluded) {
  return getElements()
    .filter(isIncluded)
    .map(({ symbol }) => symbol)
    .join(' ');
}

describe('lookup', () => {
  test('lists z from 1 to 118 in order', () => {
    const expectedNumbers = Array.from({ length: 118 }, (_, index) => index + 1);
    expect(getElements().map(({ z }) => z)).toEqual(expectedNumbers);
  });

  test('finds an element by z', () => {
    expect(getElement(26)).toMatchObject({ symbol: 'Fe', category: 'transitionMetal' });
  });

  test.each([0, 119])('has no element for z=%d', (z) => {
    expect(getElement(z)).toBeUndefined();
  });

  test('finds an element by symbol', () => {
    expect(getElementBySymbol('Co').z).toBe(27);
  });

  test.each(['CO', 'co', 'Xx', 'constructor'])('has no element for the symbol %s', (symbol) => {
    expect(getElementBySymbol(symbol)).toBeUndefined();
  });
});

describe('layout', () => {
  test('the main grid puts each element at its period and group', () => {
    const mainElements = getElements().filter(({ group }) => group !== null);
    expect(mainElements.map(({ gridRow, gridCol }) => [gridRow, gridCol])).toEqual(
      mainElements.map(({ period, group }) => [period, group]),
    );
  });

  test.each([
    ['La', 8, 3],
    ['Lu', 8, 17],
    ['Ac', 9, 3],
    ['Lr', 9, 17],
  ])('%s is in detached row %d, column %d', (symbol, gridRow, gridCol) => {
    expect(getElementBySymbol(symbol)).toMatchObject({ group: null, gridRow, gridCol });
  });

  test('every category has an element', () => {
    expect(new Set(getElements().map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });

  test('helium is the only noble gas outside the p-block', () => {
    expect(getSymbols(({ category, block }) => category === 'nobleGas' && block !== 'p')).toBe(
      'He',
    );
  });
});

describe('predictions', () => {
  test('the category is predicted from meitnerium on, except for copernicium', () => {
    expect(getSymbols(({ isCategoryPredicted }) => isCategoryPredicted)).toBe(
      'Mt Ds Rg Nh Fl Mc Lv Ts Og',
    );
  });

  test('the configuration is predicted from rutherfordium on', () => {
    expect(getSymbols(({ isConfigPredicted }) => isConfigPredicted)).toBe(
      getSymbols(({ z }) => z >= 104),
    );
  });

  test.each([
    'density',
    'meltK',
    'boilK',
    'specificHeat',
    'thermalConductivity',
    'crystalStructure',
  ])('an element never made in bulk has no %s', (field) => {
    const isUnweighable = ({ z }) => z === 85 || z === 87 || z >= 100;
    expect(getSymbols((element) => isUnweighable(element) && element[field] !== null)).toBe('');
  });

  test.each(['ionizationEnergy', 'electronegativity', 'electronAffinity', 'covalentRadius'])(
    'no transactinide has a value for %s',
    (field) => {
      expect(getSymbols((element) => element.z >= 104 && element[field] !== null)).toBe('');
    },
  );

  test('no element from meitnerium on has an oxidation state', () => {
    expect(getSymbols(({ z, oxidationStates }) => z >= 109 && oxidationStates.length > 0)).toBe('');
  });
});

describe('consistency', () => {
  test('an element has an electron affinity exactly when its anion is stable', () => {
    expect(getSymbols(({ electronAffinity }) => electronAffinity !== null)).toBe(
      getSymbols(({ hasStableAnion }) => hasStableAnion),
    );
  });

  test('every CAS number has a valid check digit', () => {
    function hasInvalidCheckDigit({ casNumber }) {
      const [checkDigit, ...digits] = [...casNumber.replaceAll('-', '')].reverse().map(Number);
      return digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % 10 !== checkDigit;
    }
    expect(getSymbols(hasInvalidCheckDigit)).toBe('');
  });

  test('every Japanese name with kanji has a kana reading', () => {
    const hasKanji = ({ names }) => /\p{Script=Han}/u.test(names.ja);
    const hasReading = ({ aliases }) => aliases.ja?.some((alias) => /^[ぁ-ゖ]+$/.test(alias));
    expect(getSymbols(hasReading)).toBe(getSymbols(hasKanji));
  });

  test('no discoverer contains an English connective, as all languages show the same text', () => {
    expect(getSymbols(({ discoverer }) => /\b(and|et al|of|the)\b/.test(discoverer))).toBe('');
  });
});
