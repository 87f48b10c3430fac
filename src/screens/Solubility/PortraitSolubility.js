import { useCallback, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { ScreenScrollView } from '../../components/Screen';
import { useScrollReveal } from '../../hooks/useScrollReveal';
import { useTextScale } from '../../hooks/useTextScale';
import { ClassLegend } from './ClassLegend';
import { ClassLimits } from './ClassLimits';
import { SaltCard } from './SaltCard';
import { SolubilityGrid } from './SolubilityGrid';

const GRID_HEIGHT_FRACTION = 0.54;
// The column headers and 11 rows of 44 points.
const FULL_GRID_HEIGHT = 504;
// A window under MIN_TALL_WINDOW_HEIGHT cannot show the full grid together with the card's summary.
const COMPACT_GRID_HEIGHT = 400;
const MIN_TALL_WINDOW_HEIGHT = 760;
// The top of the card, with the formula, the class and Ksp.
const CARD_SUMMARY_HEIGHT = 160;

function getGridHeight(windowHeight) {
  if (windowHeight < MIN_TALL_WINDOW_HEIGHT) return COMPACT_GRID_HEIGHT;
  return Math.max(FULL_GRID_HEIGHT, windowHeight * GRID_HEIGHT_FRACTION);
}

/** The grid above the card. A selection scrolls just far enough to show the top of the card. */
export function PortraitSolubility({ selectedCell, onSelect }) {
  const { height } = useWindowDimensions();
  const textScale = useTextScale();
  const { scrollProps, revealOffset } = useScrollReveal();
  const cardTop = useRef(0);

  const handleSelect = useCallback(
    (cell) => {
      onSelect(cell);
      revealOffset(cardTop.current + CARD_SUMMARY_HEIGHT * textScale);
    },
    [onSelect, revealOffset, textScale],
  );

  function handleCardLayout({ nativeEvent }) {
    cardTop.current = nativeEvent.layout.y;
  }

  return (
    <ScreenScrollView {...scrollProps} contentContainerStyle={styles.content}>
      <SolubilityGrid
        selectedCell={selectedCell}
        onSelect={handleSelect}
        style={{ height: getGridHeight(height) }}
      />
      <ClassLegend />
      <SaltCard cell={selectedCell} onLayout={handleCardLayout} />
      <ClassLimits />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: 0 },
});
