import { Platform } from 'react-native';

import { Touchable } from './Touchable';

// iOS has no trait for the role "tab", and VoiceOver would not call such a control tappable.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** One control of a View that has the role "tablist". */
export function Tab({ isSelected, ...props }) {
  return <Touchable role={TAB_ROLE} aria-selected={isSelected} {...props} />;
}
