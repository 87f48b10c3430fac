import dataset from '../../assets/dataset.json';
import { createTranslator } from '../i18n/createTranslator';

const translatorsByLanguage = {};

/** Returns `t(key, params)` over the dataset's strings, the same function for each language. */
export function getTranslator(language) {
  translatorsByLanguage[language] ??= createTranslator(dataset.translations, language);
  return translatorsByLanguage[language];
}
