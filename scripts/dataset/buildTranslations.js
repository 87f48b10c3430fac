import { LANGUAGES } from '../../constants/languages';
import { readJson } from './readTable';

/** Returns the interface strings of every language, keyed by language. */
export function buildTranslations() {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, readJson(`translations/${language}.json`)]),
  );
}
