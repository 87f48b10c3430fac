import { LANGUAGES } from '../../../constants/languages';
import { readList } from './readList';

/** Reads a row of names.csv, which has one column for each language. */
export function readNames(reader) {
  const entries = LANGUAGES.map((language) => [language, reader.readText(language)]);
  return { names: Object.fromEntries(entries) };
}

/** Reads a row of aliases.csv. A language with no alias is left out. */
export function readAliases(reader) {
  const entries = LANGUAGES.map((language) => [language, readList(reader, language)]);
  return { aliases: Object.fromEntries(entries.filter(([, aliases]) => aliases.length > 0)) };
}
