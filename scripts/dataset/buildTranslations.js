import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../constants/languages';
import { DATA_DIRECTORY, readJson } from './readTable';

function readLanguage(language) {
  const directory = path.join(DATA_DIRECTORY, 'translations', language);
  const fileNames = existsSync(directory) ? readdirSync(directory).sort() : [];
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.json'),
      readJson(`translations/${language}/${fileName}`),
    ]),
  );
}

/** Returns the interface strings as `{[language]: {[namespace]: {…}}}`. */
export function buildTranslations() {
  return Object.fromEntries(LANGUAGES.map((language) => [language, readLanguage(language)]));
}
