import { createTranslator } from './createTranslator';

const TRANSLATIONS = {
  en: { title: 'Table', items: { one: '%{count} element', other: '%{count} elements' } },
  fr: { items: { one: '%{count} élément', other: '%{count} éléments' } },
  ja: { items: { other: '%{count}個の元素' } },
};

test('falls back to English for a missing key', () => {
  expect(createTranslator(TRANSLATIONS, 'fr')('title')).toBe('Table');
});

test.each([
  ['en', 0, '0 elements'],
  ['en', 1, '1 element'],
  ['fr', 0, '0 élément'],
  ['fr', 2, '2 éléments'],
  ['ja', 1, '1個の元素'],
])('chooses the plural form in %p for %p', (language, count, expected) => {
  expect(createTranslator(TRANSLATIONS, language)('items', { count })).toBe(expected);
});

test.each(['zh-Hant', 'ja', 'ko'])('%s uses the form "other" for a count of 1', (language) => {
  const translations = {
    en: { days: { one: '%{count} day', other: '%{count} days' } },
    [language]: { days: { other: '%{count} 日' } },
  };
  expect(createTranslator(translations, language)('days', { count: 1 })).toBe('1 日');
});
