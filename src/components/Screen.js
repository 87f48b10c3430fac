import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/spacing';
import { createThemedStyles } from '../hooks/useTheme';
import { StackHeader, TabHeader } from './ScreenHeader';

/** Scrolling content with the screen margins, centred in a wide window. */
export function ScreenScrollView({ contentContainerStyle, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      // A keyboard must be able to scroll content that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
      {...props}
    />
  );
}

/**
 * The frame of every screen: insets, header, keyboard avoidance and scrolling. `isTab` gives the
 * large title and no back button; without `title` there is no header. With `isScrolling` false the
 * children fill the screen and set their own margins. Only a screen with `hasTextField` shrinks for
 * the keyboard: the others stay mounted behind it, and would lay out again each time that it opens.
 */
export function Screen({
  title,
  actions,
  isTab = false,
  isScrolling = true,
  hasTextField = false,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Header = isTab ? TabHeader : StackHeader;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isScrolling ? 0 : insets.bottom,
  };

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView enabled={hasTextField} behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.fill, insetStyle]}>
        {title && <Header title={title} actions={actions} />}
        {isScrolling ? (
          <ScreenScrollView
            ref={scrollRef}
            contentContainerStyle={{ paddingBottom: SPACING.xl + insets.bottom }}
          >
            {children}
          </ScreenScrollView>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
}));
