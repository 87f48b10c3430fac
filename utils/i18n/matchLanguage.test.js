import { matchLanguage } from './matchLanguage';

test.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-Hans-HK', 'en'],
  ['zh-CN', 'en'],
  ['fr-CA', 'fr'],
  ['es-419', 'es'],
  ['pt', 'en'],
])('matches %p to %p', (languageTag, expected) => {
  expect(matchLanguage(languageTag)).toBe(expected);
});
