import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { formatAtomicMass } from '../../../utils/format/formatAtomicMass';
import { fitFontSize } from '../../../utils/format/fitFontSize';
import { getCategoryLabel } from '../../../utils/i18n/elementLabels';
import { GraphicText, Text } from '../../components/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useDetailLayout } from './useDetailLayout';

const FULL_SIZES = { number: 17, symbol: 68, name: 26 };
const COMPACT_SIZES = { number: 14, symbol: 40, name: 20 };
// The header does not scroll, so its text grows less; Overview repeats the values at full size.
const MAX_TEXT_SCALE = 1.3;

/** The atomic number, symbol, name, category and mass. */
export function ElementIdentity({ element, style }) {
  const { t, language } = useTranslation();
  const color = useTheme().category[element.category].text;
  const { hasCompactHeader, hasSideHeader } = useDetailLayout();
  const [captionSize, handleCaptionLayout] = useLayoutSize();

  const sizes = hasCompactHeader ? COMPACT_SIZES : FULL_SIZES;
  const name = element.names[language];
  const details = [getCategoryLabel(element, t), formatAtomicMass(element, language)];
  const maxNameSize = fitFontSize(
    name,
    captionSize?.width ?? Infinity,
    sizes.name * MAX_TEXT_SCALE,
  );
  const nameSize = Math.min(sizes.name, maxNameSize);

  return (
    <View style={[!hasSideHeader && styles.row, style]}>
      <View accessible style={hasCompactHeader && styles.compactSymbol}>
        <GraphicText
          size={sizes.number}
          weight="semiBold"
          color={color}
          style={hasCompactHeader ? styles.compactNumber : styles.number}
        >
          {element.z}
        </GraphicText>
        <GraphicText size={sizes.symbol} weight="bold" color={color} style={styles.symbol}>
          {element.symbol}
        </GraphicText>
      </View>
      <View
        onLayout={handleCaptionLayout}
        style={[!hasSideHeader && styles.caption, hasCompactHeader && styles.compactCaption]}
      >
        <Text
          role="heading"
          aria-level={1}
          preset="title"
          maxFontSizeMultiplier={maxNameSize / nameSize}
          style={{ color, fontSize: nameSize, lineHeight: nameSize * 1.25 }}
        >
          {name}
        </Text>
        <Text
          preset={hasCompactHeader ? 'caption' : 'body'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={{ color }}
        >
          {details.join(hasSideHeader ? '\n' : '\u00A0· ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.lg },
  number: { marginLeft: SPACING.xs, marginBottom: -SPACING.sm },
  symbol: { letterSpacing: -1 },
  compactSymbol: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  compactNumber: { marginBottom: SPACING.xs },
  caption: { flex: 1, paddingBottom: SPACING.md },
  compactCaption: { paddingBottom: SPACING.xs },
});
