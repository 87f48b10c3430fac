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

function ElementFace({ element, textWidth }) {
  const styles = useStyles();
  const { language } = useTranslation();
  const color = useTheme().category[element.category].text;
  const name = element.names[language];
  return (
    <>
      <GraphicText size={LABEL_FONT_SIZE} weight="semiBold" color={color}>
        {element.z}
      </GraphicText>
      <View style={styles.symbolLine}>
        <GraphicText size={32} weight="bold" color={color}>
          {element.symbol}
        </GraphicText>
        <Icon name="chevron-down" size={14} color={color} />
      </View>
      <GraphicText
        size={fitFontSize(name, textWidth, LABEL_FONT_SIZE)}
        weight="semiBold"
        color={color}
        style={styles.name}
      >
        {name}
      </GraphicText>
    </>
  );
}

function AddFace({ textWidth }) {
  const { accent } = useTheme();
  const title = useTranslation().t('compare.add');
  return (
    <>
      <Icon name="add" size={28} color={accent} />
      <GraphicText
        size={fitFontSize(title, textWidth, LABEL_FONT_SIZE)}
        weight="semiBold"
        color={accent}
      >
        {title}
      </GraphicText>
    </>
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
        {element ? (
          <ElementFace element={element} textWidth={textWidth} />
        ) : (
          <AddFace textWidth={textWidth} />
        )}
      </Touchable>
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
    justifyContent: 'space-between',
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
  symbolLine: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: SPACING.sm },
  name: { lineHeight: 18 },
  removeButton: { position: 'absolute', top: 0, right: 0 },
  seriesKey: { height: 6, marginHorizontal: TILE_PADDING, borderRadius: RADIUS.pill },
}));
