import { useWindowDimensions, View } from 'react-native';

import { MAX_COMPARED_COUNT, SERIES_COLORS } from '../../../constants/compare';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { fitFontSize } from '../../../utils/format/fitFontSize';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { GraphicText } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme, useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const TILE_PADDING = 10;
const LABEL_FONT_SIZE = 14;

// Drawn over the button, not in it, so that the button's label contains all of its visible text.
function NumberAndSymbol({ element, color }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.numberAndSymbol}>
      <GraphicText size={LABEL_FONT_SIZE} weight="semiBold" color={color}>
        {element.z}
      </GraphicText>
      <View style={styles.symbolLine}>
        <GraphicText size={32} weight="bold" color={color}>
          {element.symbol}
        </GraphicText>
        <Icon name="chevron-down" size={14} color={color} />
      </View>
    </View>
  );
}

function FittedLabel({ text, width, color }) {
  const styles = useStyles();
  const size = fitFontSize(text, width, LABEL_FONT_SIZE);
  return (
    <GraphicText size={size} weight="semiBold" color={color} style={styles.label}>
      {text}
    </GraphicText>
  );
}

// One Touchable serves the slot whether empty or filled, so that it keeps the keyboard focus.
function Slot({ element, seriesColor, textWidth, onChoose, onRemove }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t, language } = useTranslation();
  const name = element?.names[language];
  const colors = theme.category[element?.category];
  return (
    <View style={styles.slot}>
      <Touchable
        label={element ? t('compare.change', { name }) : t('compare.addLabel')}
        onPress={onChoose}
        style={[styles.tile, element ? { backgroundColor: colors.fill } : styles.emptyTile]}
      >
        {!element && <Icon name="add" size={28} color={theme.accent} />}
        <FittedLabel
          text={name ?? t('compare.add')}
          width={textWidth}
          color={colors?.text ?? theme.accent}
        />
      </Touchable>
      {element && <NumberAndSymbol element={element} color={colors.text} />}
      {element && (
        <IconButton
          icon="close"
          size={18}
          color={colors.text}
          label={t('compare.remove', { name })}
          onPress={() => onRemove(element.z)}
          style={styles.removeButton}
        />
      )}
      <View style={[styles.seriesKey, element && { backgroundColor: seriesColor }]} />
    </View>
  );
}

/** The compared elements side by side, and a slot to add one. Calls `onChoose(slotIndex)`. */
export function ElementSlots({ elements, onChoose, onRemove }) {
  const styles = useStyles();
  const seriesColors = useThemeVariant(SERIES_COLORS);
  const { width } = useWindowDimensions();
  const slotCount = Math.min(elements.length + 1, MAX_COMPARED_COUNT);
  const slotWidth = (width - 2 * SPACING.lg - (slotCount - 1) * SPACING.sm) / slotCount;
  return (
    <View style={styles.row}>
      {seriesColors.slice(0, slotCount).map((seriesColor, index) => (
        <Slot
          key={index}
          element={elements[index]}
          seriesColor={seriesColor}
          textWidth={slotWidth - 2 * TILE_PADDING}
          onChoose={() => onChoose(index)}
          onRemove={onRemove}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  slot: { flex: 1, gap: 6 },
  tile: {
    height: 104,
    justifyContent: 'flex-end',
    padding: TILE_PADDING,
    borderRadius: RADIUS.card,
  },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.outline,
  },
  numberAndSymbol: {
    position: 'absolute',
    top: TILE_PADDING,
    left: TILE_PADDING,
    pointerEvents: 'none',
  },
  symbolLine: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: SPACING.sm },
  label: { lineHeight: 18 },
  removeButton: { position: 'absolute', top: 0, right: 0 },
  seriesKey: { height: 6, marginHorizontal: TILE_PADDING, borderRadius: RADIUS.pill },
}));
