import * as fc from 'fast-check';

import { BLOCKS, CATEGORIES } from '../../constants/categories';
import { LANGUAGES } from '../../constants/languages';
import { getElements } from '../dataset/elements';
import { searchElements } from './searchElements';

const PROPERTY_OPTIONS = { seed: 118, numRuns: 200 };

const findSymbols = (criteria) => searchElements(criteria).map(({ symbol }) => symbol);

test.each(['', '   '])('lists all elements by atomic number for the query %p', (query) => {
  expect(searchElements({ query })).toEqual(getElements());
});

describe('text as people type it', () => {
  test.each([
    ['fr', '  FER ', 'Fe'],
    ['fr', 'hydrogene', 'H'],
    ['en', 'aluminum', 'Al'],
    ['en', 'cesium', 'Cs'],
    ['en', 'sulphur', 'S'],
    ['en', 'ox', 'O'],
    ['de', 'casium', 'Cs'],
    ['de', 'iron', 'Fe'],
    ['es', 'OXIGENO', 'O'],
    ['ko', '나트륨', 'Na'],
    ['ko', '소듐', 'Na'],
    ['ja', 'てつ', 'Fe'],
    ['ja', 'テツ', 'Fe'],
    ['ja', '鉄', 'Fe'],
    ['ja', 'Ｆｅ', 'Fe'],
    ['zh-Hant', '𨧀', 'Db'],
  ])('in %s, %p puts %s first', (language, query, expectedSymbol) => {
    expect(findSymbols({ query, language })[0]).toBe(expectedSymbol);
  });

  test.each([
    ['8', 'O'],
    ['２６', 'Fe'],
    [' 118 ', 'Og'],
  ])('the number %p gives only %s', (query, expectedSymbol) => {
    expect(findSymbols({ query })).toEqual([expectedSymbol]);
  });

  test.each(['0', '119', '1e1', '-8', '8.0', '(', '*', '.', '[a-z]', '\\'])(
    '%p matches nothing',
    (query) => {
      expect(findSymbols({ query })).toEqual([]);
    },
  );

  test('a name in a third language matches nothing', () => {
    expect(findSymbols({ query: 'Eisen', language: 'fr' })).toEqual([]);
  });

  test.each([
    ['バ', 'Hf'],
    ['ハ', 'Ba'],
  ])('a voicing mark keeps %p from matching %s', (query, excludedSymbol) => {
    expect(findSymbols({ query, language: 'ja' })).not.toContain(excludedSymbol);
  });
});

describe('text that an input method is still composing', () => {
  test.each([
    ['ko', 'Na', ['ㄴ', '나', '낱', '나트', '나틀', '나트류', '나트륨']],
    ['ko', 'Na', ['ㅅ', '소', '솓', '소듀', '소듐']],
    ['ko', 'Al', ['ㅇ', '아', '알', '알ㄹ', '알루', '알룸', '알루미']],
    ['ko', 'Ca', ['칼', '칼슈']],
    ['ko', 'Co', ['콥', '코바', '코발', '코밡', '코발트']],
    ['ko', 'S', ['유', '윻', '유호', '유화', '유황']],
    ['ja', 'Fe', ['て', 'てｔ', 'てｔｓ', 'てつ']],
    ['ja', 'N', ['ち', 'ちつ', 'ちっ', 'ちっそ']],
    ['ja', 'Mg', ['ま', 'まく', 'まぐ']],
  ])('in %s, finds %s at each of %j', (language, expectedSymbol, queries) => {
    const failingQueries = queries.filter(
      (query) => !findSymbols({ query, language }).includes(expectedSymbol),
    );
    expect(failingQueries).toEqual([]);
  });

  test('matches nothing when no name starts with those keys', () => {
    expect(findSymbols({ query: '낰', language: 'ko' })).toEqual([]);
  });
});

describe('order', () => {
  test('"n" puts nitrogen first', () => {
    expect(findSymbols({ query: 'n' })[0]).toBe('N');
  });

  test('an exact symbol precedes prefixes of a lower atomic number', () => {
    expect(findSymbols({ query: 'ca' }).slice(0, 2)).toEqual(['Ca', 'C']);
  });

  test('an exact name precedes substrings of a lower atomic number', () => {
    expect(findSymbols({ query: 'tin' })).toEqual(['Sn', 'Pt', 'At', 'Ac', 'Pa']);
  });

  test('a prefix precedes substrings of a lower atomic number', () => {
    expect(findSymbols({ query: 'tan' })).toEqual(['Ta', 'Ti']);
  });

  test('matches of equal rank follow the atomic number', () => {
    expect(findSymbols({ query: 'gen' })).toEqual(['H', 'N', 'O', 'Rg']);
  });
});

describe('filters', () => {
  test('categories are alternatives', () => {
    expect(findSymbols({ categories: ['halogen', 'nobleGas'] })).toHaveLength(13);
  });

  test('blocks are alternatives', () => {
    expect(findSymbols({ blocks: ['s', 'p'] })).toHaveLength(50);
  });

  test('category and block combine with AND', () => {
    expect(findSymbols({ categories: ['nobleGas'], blocks: ['p'] }).join(' ')).toBe(
      'Ne Ar Kr Xe Rn Og',
    );
  });

  test('the query combines with the filters', () => {
    expect(findSymbols({ query: '8', categories: ['halogen'] })).toEqual([]);
  });
});

describe('properties', () => {
  const anyLanguage = fc.constantFrom(...LANGUAGES);
  const anyQuery = fc.oneof(fc.string({ maxLength: 2 }), fc.string({ unit: 'binary' }));

  test.each(LANGUAGES)('in %s, every name puts its element first', (language) => {
    const missedElements = getElements().filter(
      (element) => searchElements({ query: element.names[language], language })[0] !== element,
    );
    expect(missedElements).toEqual([]);
  });

  test('any text gives each element at most once', () => {
    fc.assert(
      fc.property(anyQuery, anyLanguage, (query, language) => {
        const symbols = findSymbols({ query, language });
        expect(symbols).toEqual([...new Set(symbols)]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('case and surrounding spaces do not change the result', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-zéä]{1,3}$/), anyLanguage, (query, language) => {
        expect(findSymbols({ query: ` ${query.toUpperCase()}\u3000`, language })).toEqual(
          findSymbols({ query, language }),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('filters remove elements and keep the order of the rest', () => {
    const anyFilters = fc.record({
      categories: fc.subarray(CATEGORIES, { minLength: 1 }),
      blocks: fc.subarray(BLOCKS, { minLength: 1 }),
    });
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]?$/), anyFilters, (query, { categories, blocks }) => {
        const expectedElements = searchElements({ query })
          .filter(({ category }) => categories.includes(category))
          .filter(({ block }) => blocks.includes(block));
        expect(searchElements({ query, categories, blocks })).toEqual(expectedElements);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
