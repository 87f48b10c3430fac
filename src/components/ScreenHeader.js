import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { TEXT_PRESETS } from '../../constants/typography';
import { fitFontSize } from '../../utils/format/fitFontSize';
import { useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { useWindowClass } from '../hooks/useWindowClass';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ACTIONS_WIDTH = 2 * MIN_TARGET_SIZE + SPACING.sm;

/** The large title of a tab. It is as large as fits one line, so it does not scale further. */
export function TabHeader({ title, actions }) {
  const { isShort } = useWindowClass();
  const { width } = useWindowDimensions();
  const preset = isShort ? 'title' : 'largeTitle';
  const titleWidth = width - 2 * SPACING.lg - (actions ? ACTIONS_WIDTH : 0);
  const fontSize = fitFontSize(title, titleWidth, TEXT_PRESETS[preset].fontSize);
  return (
    <View style={[styles.tabHeader, isShort && styles.shortTabHeader]}>
      <Text
        role="heading"
        aria-level={1}
        preset={preset}
        allowFontScaling={false}
        style={[styles.tabTitle, { fontSize }]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

export function BackButton({ color }) {
  const navigation = useNavigation();
  const theme = useTheme();
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back"
      size={26}
      color={color ?? theme.accent}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The header of a pushed screen. It is the app's own so that it follows the app's language. */
export function StackHeader({ title, actions }) {
  return (
    <View style={styles.stackHeader}>
      <BackButton />
      <Text role="heading" aria-level={1} preset="headline" style={styles.stackTitle}>
        {title}
      </Text>
      <View style={styles.stackActions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  shortTabHeader: { minHeight: 48, paddingVertical: SPACING.xs },
  tabTitle: { flex: 1 },
  stackHeader: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  stackTitle: { flex: 1, textAlign: 'center' },
  stackActions: { minWidth: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
});
