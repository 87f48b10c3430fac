import { createContext, use } from 'react';

import { DEFAULT_LANGUAGE } from '../../constants/languages';
import { getTranslator } from '../../utils/dataset/translations';

export const LanguageContext = createContext(DEFAULT_LANGUAGE);

/** Returns the language in force and its `t(key, params)`. */
export function useTranslation() {
  const language = use(LanguageContext);
  return { language, t: getTranslator(language) };
}
