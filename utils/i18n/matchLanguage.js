import { DEFAULT_LANGUAGE, LANGUAGES } from '../../constants/languages';

const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

function isTraditionalChinese(subtags) {
  if (subtags.includes('hans')) return false;
  return subtags.some((tag) => tag === 'hant' || TRADITIONAL_CHINESE_REGIONS.includes(tag));
}

/** Returns the app language for a BCP 47 tag such as "fr-CA" or "zh-TW", and otherwise English. */
export function matchLanguage(languageTag) {
  const [primarySubtag, ...otherSubtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'zh' && isTraditionalChinese(otherSubtags)) return 'zh-Hant';
  return LANGUAGES.includes(primarySubtag) ? primarySubtag : DEFAULT_LANGUAGE;
}
