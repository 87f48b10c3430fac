import { I18n } from 'i18n-js';

import { DEFAULT_LANGUAGE } from '../../constants/languages';

const LANGUAGES_WITHOUT_PLURALS = ['zh-Hant', 'ja', 'ko'];

// Hermes has no Intl.PluralRules. i18n-js's own rule fits English, German and Spanish; Chinese,
// Japanese and Korean strings have only the form "other".
function getFrenchPluralForms(_i18n, count) {
  return count < 2 ? ['one'] : ['other'];
}

/**
 * Returns `t(key, params)` for `language`, with English for a missing key. `translations` maps
 * each language to its strings.
 */
export function createTranslator(translations, language) {
  const i18n = new I18n(
    { [DEFAULT_LANGUAGE]: translations[DEFAULT_LANGUAGE], [language]: translations[language] },
    { locale: language, defaultLocale: DEFAULT_LANGUAGE, enableFallback: true },
  );
  i18n.pluralization.register('fr', getFrenchPluralForms);
  for (const code of LANGUAGES_WITHOUT_PLURALS) i18n.pluralization.register(code, () => ['other']);

  // The table asks for the same few strings once a cell.
  const plainTextsByKey = {};
  return (key, params) => (params ? i18n.t(key, params) : (plainTextsByKey[key] ??= i18n.t(key)));
}
