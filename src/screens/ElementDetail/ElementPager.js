import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useDetailLayout } from './useDetailLayout';

// Two long names must share one line of a small phone.
const MAX_TEXT_SCALE = 1.2;

/** `direction` is previous or next. Without a `target` element the button is disabled. */
function PagerButton({ direction, target, color, shouldShowSymbol, onSelect }) {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const isNext = direction === 'next';
  const name = target?.names[language];
  return (
    <Touchable
      label={target ? t(`detail.${direction}.label`, { name }) : t(`detail.${direction}.none`)}
      isDisabled={!target}
      onPress={() => onSelect(target.z)}
      style={[styles.button, isNext && styles.nextButton]}
    >
      <Icon name={isNext ? 'chevron-forward' : 'chevron-back'} size={20} color={color} />
      {target && (
        <Text
          preset="bodyStrong"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.title, { color }]}
        >
          {shouldShowSymbol ? target.symbol : name}
        </Text>
      )}
    </Touchable>
  );
}

/** The arrows to the previous and next element: a footer, or the last row of a side header. */
export function ElementPager({ element, onSelect }) {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { hasSideHeader } = useDetailLayout();
  const buttonProps = {
    color: hasSideHeader ? theme.category[element.category].text : theme.accent,
    shouldShowSymbol: hasSideHeader,
    onSelect,
  };
  return (
    <View style={[styles.pager, !hasSideHeader && styles.footer, { paddingBottom: insets.bottom }]}>
      <PagerButton direction="previous" target={getElement(element.z - 1)} {...buttonProps} />
      <PagerButton direction="next" target={getElement(element.z + 1)} {...buttonProps} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  pager: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.separator,
    backgroundColor: theme.surface,
  },
  button: {
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  nextButton: { flexDirection: 'row-reverse' },
  title: { flexShrink: 1 },
}));
