import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INSET = 3;

/** Chooses one of `options`, each `{value, label, icon?}`. An option with an icon shows only that. */
export function SegmentedControl({ label, options, value, onChange, isVertical = false, style }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isVertical && styles.row, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !option.icon && styles.textTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon ? (
                <Icon name={option.icon} size={20} color={theme[color]} />
              ) : (
                <Text preset="label" color={color} style={styles.title}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { backgroundColor: theme.surfaceMuted, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    padding: INSET,
    borderRadius: RADIUS.control,
  },
  // Icons do not grow: on a phone, a growing child expands a content-sized parent to its limit.
  textTarget: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: theme.surface, borderColor: theme.outline },
  title: { paddingHorizontal: SPACING.sm, textAlign: 'center' },
}));
