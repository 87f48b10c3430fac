import { StyleSheet, View } from 'react-native';

import { SERIES_COLORS } from '../../../constants/compare';
import { SPACING } from '../../../constants/spacing';
import { Bar } from '../../components/Bar';
import { MISSING_VALUE } from '../../components/PropertyRow';
import { Text } from '../../components/Text';
import { useTextScale } from '../../hooks/useTextScale';
import { useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const SYMBOL_WIDTH = 26;

function ValueRow({ element, entry: { text, fraction = null, noteKey }, color }) {
  const { t, language } = useTranslation();
  const symbolWidth = SYMBOL_WIDTH * useTextScale();
  const note = noteKey && t(noteKey);
  // A screen reader gets the name, as it would pronounce the symbol as a word.
  const label = [element.names[language], text, note].filter(Boolean).join(', ');
  return (
    <View accessible role="listitem" aria-label={label} style={styles.row}>
      <View style={styles.line}>
        <Text preset="label" style={{ minWidth: symbolWidth, color }}>
          {element.symbol}
        </Text>
        <View style={[styles.texts, text !== null && styles.wrappingLine]}>
          {text === null ? (
            <Text>{MISSING_VALUE}</Text>
          ) : (
            <Text style={styles.wrappingText}>{text}</Text>
          )}
          {note && (
            <Text preset="caption" color="textSecondary" style={styles.wrappingText}>
              {note}
            </Text>
          )}
        </View>
      </View>
      {fraction !== null && <Bar fraction={fraction} color={color} height={6} />}
    </View>
  );
}

/**
 * One property of every compared element. `entries` holds `{text, noteKey, fraction?}` for each of
 * `elements`; an entry with a `fraction` gets a bar.
 */
export function ComparedValues({ title, qualifier, elements, entries }) {
  const seriesColors = useThemeVariant(SERIES_COLORS);
  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <Text role="heading" aria-level={3} preset="bodyStrong" style={styles.wrappingText}>
          {title}
        </Text>
        {qualifier && (
          <Text preset="caption" color="textSecondary">
            {qualifier}
          </Text>
        )}
      </View>
      <View role="list" style={styles.list}>
        {elements.map((element, index) => (
          <ValueRow
            key={element.z}
            element={element}
            entry={entries[index]}
            color={seriesColors[index]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, padding: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  list: { gap: SPACING.sm },
  row: { gap: 3 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  wrappingLine: { flexWrap: 'wrap' },
  wrappingText: { flexShrink: 1 },
});
