import { useState } from 'react';
import { View } from 'react-native';

import { AMOUNT_UNIT } from '../../../constants/formula';
import { MIN_CARD_CONTENT_WIDTH, SPACING } from '../../../constants/spacing';
import { FONT_WEIGHTS, MAX_FONT_SCALE } from '../../../constants/typography';
import { estimateTextWidth } from '../../../utils/format/fitFontSize';
import { formatNumber } from '../../../utils/format/formatNumber';
import { parseTypedNumber } from '../../../utils/format/parseTypedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextScale } from '../../hooks/useTextScale';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { InlineError } from '../InlineError';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { useScrollAboveKeyboard } from './useScrollAboveKeyboard';

const UNIT_SYMBOLS = { [AMOUNT_UNIT.grams]: 'g', [AMOUNT_UNIT.moles]: 'mol' };
const SIGNIFICANT_DIGIT_COUNT = 6;
const FONT_SIZE = 17;
const FIELD_PADDING = 2 * SPACING.md + SPACING.xs;
const FIELD_WIDTH = 112;
// Nothing typed yet, or only the first character of ".5".
const UNFINISHED_PATTERN = /^\s*[.,]?\s*$/;

/**
 * The grams and moles of the typeset `formula`. `entry` is `{unit, text}` if one of these fields
 * holds the typed amount, or else null; the other fields show `amounts`, `{grams, moles}` or null.
 * `children` go above the fields.
 */
export function AmountFields({
  formula,
  units = Object.values(AMOUNT_UNIT),
  entry,
  amounts,
  onChangeEntry,
  scrollRef,
  style,
  children,
}) {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const textScale = useTextScale();
  const [isEditing, setIsEditing] = useState(false);
  const hasTypedText = entry !== null && !UNFINISHED_PATTERN.test(entry.text);
  const errorCode = hasTypedText ? parseTypedNumber(entry.text, language).error : undefined;
  const viewRef = useScrollAboveKeyboard(scrollRef, isEditing, errorCode);

  const formatAmount = (unit) => formatNumber(amounts[unit], language, SIGNIFICANT_DIGIT_COUNT);
  useAnnouncement(
    entry &&
      amounts &&
      units.map((unit) => `${formatAmount(unit)} ${UNIT_SYMBOLS[unit]}`).join(' = '),
  );

  function renderField(unit) {
    const isTyped = entry?.unit === unit;
    const calculatedText = amounts ? formatAmount(unit) : '';
    // A cut-off exponent would mislead, so a long result widens its field and limits its text size.
    const textWidth = estimateTextWidth(
      `${isTyped ? '' : calculatedText}${UNIT_SYMBOLS[unit]}`,
      FONT_SIZE,
    );
    const maxFontScale = Math.min(
      MAX_FONT_SCALE,
      (MIN_CARD_CONTENT_WIDTH - FIELD_PADDING) / textWidth,
    );
    const minWidth = textWidth * Math.min(textScale, maxFontScale) + FIELD_PADDING;
    return (
      <TextField
        key={unit}
        label={t(`formula.amountLabel.${unit}`, { formula })}
        placeholder="0"
        value={isTyped ? entry.text : calculatedText}
        hasError={isTyped && Boolean(errorCode)}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={maxFontScale}
        onChangeText={(text) => onChangeEntry({ unit, text })}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        trailing={
          <Text
            aria-hidden
            maxFontSizeMultiplier={maxFontScale}
            color="textSecondary"
            style={styles.unit}
          >
            {UNIT_SYMBOLS[unit]}
          </Text>
        }
        style={[styles.field, { flexBasis: FIELD_WIDTH * textScale, minWidth }]}
        inputStyle={[styles.input, !isTyped && amounts && styles.calculatedInput]}
      />
    );
  }

  return (
    <View ref={viewRef} collapsable={false} style={[styles.container, style]}>
      {children}
      <View style={styles.fields}>{units.map(renderField)}</View>
      {errorCode && <InlineError message={t(`formula.amountError.${errorCode}`)} />}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { gap: SPACING.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1 },
  input: { fontSize: FONT_SIZE, paddingRight: 0 },
  calculatedInput: { color: theme.accent, fontWeight: FONT_WEIGHTS.semiBold },
  unit: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
}));
