import { ScrollView, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { createThemedStyles } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A selectable pill. `role` is checkbox, or radio where exactly one of a group is selected. */
export function Chip({ title, label = title, role = 'checkbox', isSelected, leading, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} role={role} aria-checked={isSelected} style={styles.target} {...props}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {leading}
        <Text preset="chip" color={isSelected ? 'onAccent' : 'text'} style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * Lays chips out on wrapped lines or, with `isScrolling`, on one line that runs to the screen's
 * edges. Both include the screen margin.
 */
export function ChipGroup({ label, role = 'group', isScrolling = false, style, children }) {
  const styles = useStyles();
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.line, !isScrolling && styles.wrapped, style]}
    >
      {children}
    </View>
  );
  if (!isScrolling) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.separator,
    backgroundColor: theme.surface,
  },
  selectedPill: { borderColor: theme.accent, backgroundColor: theme.accent },
  title: { flexShrink: 1 },
  line: { flexDirection: 'row', columnGap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
