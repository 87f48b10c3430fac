import { DEFAULT_LANGUAGE, LANGUAGES } from '../constants/languages';
import { buildTranslations } from '../scripts/dataset/buildTranslations';

const LANGUAGES_WITHOUT_PLURALS = ['zh-Hant', 'ja', 'ko'];
const translations = buildTranslations();

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenStrings(translations[language]).map(([key, text]) => [
      key,
      [...new Set(text.match(/%\{\w+\}/g))].sort(),
    ]),
  );
}

test.each(LANGUAGES)('%s has the keys and placeholders of English', (language) => {
  const hasPlurals = !LANGUAGES_WITHOUT_PLURALS.includes(language);
  const expectedEntries = Object.entries(getPlaceholdersByKey(DEFAULT_LANGUAGE)).filter(
    ([key]) => hasPlurals || !key.endsWith('.one'),
  );
  expect(getPlaceholdersByKey(language)).toEqual(Object.fromEntries(expectedEntries));
});

test.each(LANGUAGES)('%s has no empty string', (language) => {
  expect(flattenStrings(translations[language]).filter(([, text]) => text.trim() === '')).toEqual(
    [],
  );
});
