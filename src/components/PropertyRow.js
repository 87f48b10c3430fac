import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { TEXT_PRESETS } from '../../constants/typography';
import { fitFontScale } from '../../utils/format/fitFontScale';
import { useTranslation } from '../hooks/useTranslation';
import { useWindowClass } from '../hooks/useWindowClass';
import { Text } from './Text';

export const MISSING_VALUE = '—';

// The screen margin and the row's padding, on both sides.
const HORIZONTAL_INSET = 4 * SPACING.lg;

/** Returns the font scale above which a word of `label` would break. A wide window has two columns. */
function useMaxLabelScale(label) {
  const { width } = useWindowDimensions();
  const columnWidth = useWindowClass().isWide ? width / 2 : width;
  return fitFontScale(label, columnWidth - HORIZONTAL_INSET, TEXT_PRESETS.body.fontSize);
}

/**
 * A label and its value, for a ListCard. A null `value` shows a dash with "not determined".
 * `note` goes under the value, and `children` (a bar or scale) under the whole row.
 */
export function PropertyRow({ label, value, note, children }) {
  const { t } = useTranslation();
  const maxLabelScale = useMaxLabelScale(label);
  const isMissing = value === null;
  const shownNote = note ?? (isMissing ? t('common.notDetermined') : null);
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <Text color="textSecondary" maxFontSizeMultiplier={maxLabelScale} style={styles.label}>
          {label}
        </Text>
        <View style={styles.values}>
          <Text preset="bodyStrong" style={styles.value}>
            {isMissing ? MISSING_VALUE : value}
          </Text>
          {shownNote && (
            <Text preset="caption" color="textSecondary" style={styles.value}>
              {shownNote}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 14, gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  values: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  value: { textAlign: 'right' },
});
