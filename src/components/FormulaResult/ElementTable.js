import { StyleSheet, View } from 'react-native';

import { MIN_CARD_CONTENT_WIDTH, SPACING } from '../../../constants/spacing';
import { TEXT_PRESETS } from '../../../constants/typography';
import { estimateTextWidth } from '../../../utils/format/fitFontSize';
import { useTextScale } from '../../hooks/useTextScale';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../Text';

const LEADING_WIDTH = 40;
// Larger titles would push the last column to a line of its own.
const MAX_TITLE_FONT_SCALE = 1.5;

function getNameWidth(rows) {
  const widths = rows.map(
    ({ leading, name }) =>
      (leading ? LEADING_WIDTH : 0) + estimateTextWidth(name, TEXT_PRESETS.chip.fontSize),
  );
  return Math.max(...widths);
}

function getColumnWidth(title, values, textScale) {
  // Tabular figures all have the width of a zero.
  const longestValue = '0'.repeat(Math.max(...values.map(({ length }) => length)));
  return Math.max(
    estimateTextWidth(
      title,
      TEXT_PRESETS.caption.fontSize * Math.min(textScale, MAX_TITLE_FONT_SCALE),
    ),
    estimateTextWidth(longestValue, TEXT_PRESETS.body.fontSize * textScale),
  );
}

/**
 * A table with a row for each element. `rows` is `[{label, leading?, name, values}]`, with a text in
 * `values` for each of `columnTitles`. Where the width or the text size leaves no room, the values
 * move to a line below the name.
 */
export function ElementTable({ columnTitles, rows, strongColumnIndexes }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const textScale = useTextScale();
  // Every line reserves the same widths, so that all of them wrap alike and the columns align.
  const nameWidth = Math.min(getNameWidth(rows) * textScale, MIN_CARD_CONTENT_WIDTH);
  const nameStyle = [styles.name, { minWidth: nameWidth }];
  const cellStyles = columnTitles.map((title, index) => {
    const values = rows.map((row) => row.values[index]);
    return [styles.cell, { minWidth: getColumnWidth(title, values, textScale) }];
  });

  function renderRow({ label, leading, name, values }) {
    return (
      <View key={name} accessible role="group" aria-label={label} style={[styles.line, styles.row]}>
        <View style={nameStyle}>
          {leading}
          <Text preset="chip" color="textSecondary" style={styles.nameText}>
            {name}
          </Text>
        </View>
        <View style={styles.values}>
          {values.map((value, index) => (
            <Text
              key={index}
              isTabular
              preset={strongColumnIndexes.includes(index) ? 'bodyStrong' : 'body'}
              style={cellStyles[index]}
            >
              {value}
            </Text>
          ))}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.table}>
      {/* Each row's label names its values, so a screen reader skips the titles. */}
      <View aria-hidden style={[styles.line, styles.header]}>
        <Text
          preset="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={nameStyle}
        >
          {t('formula.element')}
        </Text>
        <View style={styles.values}>
          {columnTitles.map((title, index) => (
            <Text
              key={title}
              preset="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              style={cellStyles[index]}
            >
              {title}
            </Text>
          ))}
        </View>
      </View>
      {rows.map(renderRow)}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // The last row's own padding stands in for part of the card's.
  table: { marginBottom: -SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.xs,
  },
  header: { paddingBottom: SPACING.sm },
  row: {
    minHeight: 48,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.separator,
  },
  name: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameText: { flexShrink: 1 },
  values: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  cell: { textAlign: 'right' },
}));
