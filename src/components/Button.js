import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'surface',
  plain: 'accent',
};

/** A text button. `variant` is primary, secondary, danger or plain; `label` defaults to `title`. */
export function Button({ title, label = title, icon, variant = 'primary', style, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  const textColor = TEXT_COLORS[variant];
  return (
    <Touchable label={label} style={[styles.button, styles[variant], style]} {...props}>
      {icon && <Icon name={icon} size={18} color={theme[textColor]} />}
      <Text preset="bodyStrong" color={textColor} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: 48,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.accentMuted },
  danger: { backgroundColor: theme.danger },
  plain: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.xs },
}));
