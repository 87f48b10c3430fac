import { foldText } from '../search/foldText';
import { getAcceptedNames } from '../search/getAcceptedNames';

// No name contains these, and a keyboard adds them after a suggestion or a double space.
const SPACES_AND_FULL_STOPS = /[\s.。]/g;

/** Returns whether `typedText` is a name or alias of `element` in `language` or in English. */
export function isAcceptedName(typedText, element, language) {
  const name = foldText(typedText).replace(SPACES_AND_FULL_STOPS, '');
  return getAcceptedNames(element, language).includes(name);
}
