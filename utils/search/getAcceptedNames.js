import { DEFAULT_LANGUAGE } from '../../constants/languages';
import { foldText } from './foldText';

/** Returns the folded names and aliases of `element` in `language` and in English. */
export function getAcceptedNames(element, language) {
  const languages = language === DEFAULT_LANGUAGE ? [language] : [language, DEFAULT_LANGUAGE];
  return languages
    .flatMap((nameLanguage) => [
      element.names[nameLanguage],
      ...(element.aliases[nameLanguage] ?? []),
    ])
    .map(foldText);
}
