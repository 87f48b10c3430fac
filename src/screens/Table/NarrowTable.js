import { ScrollView, View } from 'react-native';

import { CATEGORIES } from '../../../constants/categories';
import { SPACING } from '../../../constants/spacing';
import { CategoryChip } from '../../components/CategoryChip';
import { ChipGroup } from '../../components/Chip';
import { usePeriodicGrid } from '../../components/PeriodicGrid/usePeriodicGrid';
import { Text } from '../../components/Text';
import { ZoomButtons } from '../../components/ZoomableView/ZoomButtons';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { CategoryGrid } from './CategoryGrid';
import { CellKey } from './CellKey';

// The legend as one line of chips, and the zoom buttons with their margins.
const LEGEND_LINE_HEIGHT = 52;
const CONTROL_ROW_HEIGHT = 56;
const MIN_WRAPPED_LEGEND_HEIGHT = 120;

/**
 * The table above its legend. Zoomed in, the table takes the legend's space, the legend shrinks to
 * one line and the zoom buttons float.
 */
export function NarrowTable({ size, highlightedCategory, onToggleCategory }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const grid = usePeriodicGrid({
    width: size.width,
    maxHeight: size.height - LEGEND_LINE_HEIGHT - CONTROL_ROW_HEIGHT,
    zoomedHeight: size.height - LEGEND_LINE_HEIGHT,
    bottomClearance: CONTROL_ROW_HEIGHT,
  });
  const isZoomed = grid.zoom.camera.scale > 1;
  const panelHeight = isZoomed
    ? CONTROL_ROW_HEIGHT + LEGEND_LINE_HEIGHT
    : size.height - grid.layout.fittedHeight;
  const isWrapped = panelHeight - CONTROL_ROW_HEIGHT >= MIN_WRAPPED_LEGEND_HEIGHT;

  return (
    <>
      <CategoryGrid
        grid={grid}
        highlightedCategory={highlightedCategory}
        renderGap={(gapSize) => <CellKey {...gapSize} />}
      />
      <View style={[styles.panel, { height: panelHeight }]}>
        <View style={[styles.controlRow, !isZoomed && styles.opaque]}>
          {!isZoomed && (
            <Text
              role="heading"
              aria-level={2}
              preset="label"
              color="textSecondary"
              style={styles.title}
            >
              {t('table.categories')}
            </Text>
          )}
          <ZoomButtons zoom={grid.zoom} />
        </View>
        <ScrollView style={styles.opaque} contentContainerStyle={!isWrapped && styles.legendLine}>
          <ChipGroup label={t('table.categories')} isScrolling={!isWrapped}>
            {CATEGORIES.map((category) => (
              <CategoryChip
                key={category}
                category={category}
                isSelected={category === highlightedCategory}
                onPress={() => onToggleCategory(category)}
              />
            ))}
          </ChipGroup>
        </ScrollView>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  panel: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  controlRow: {
    height: CONTROL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  opaque: { backgroundColor: theme.background },
  legendLine: { flexGrow: 1, justifyContent: 'center' },
}));
