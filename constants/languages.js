export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = ['en', 'zh-Hant', 'ja', 'fr', 'de', 'es', 'ko'];

/** Each language's name in that language. */
export const LANGUAGE_ENDONYMS = {
  en: 'English',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  ko: '한국어',
};

export const DECIMAL_MARKS = {
  en: '.',
  'zh-Hant': '.',
  ja: '.',
  fr: ',',
  de: ',',
  es: ',',
  ko: '.',
};
