import { useCallback, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { ScreenScrollView } from '../../components/Screen';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { ClassLegend } from './ClassLegend';
import { ClassLimits } from './ClassLimits';
import { SaltCard } from './SaltCard';
import { SolubilityGrid } from './SolubilityGrid';

const GRID_HEIGHT_FRACTION = 0.54;
const MIN_GRID_HEIGHT = 400;
// The top of the card, with the formula, the class, Ksp and the equation.
const CARD_SUMMARY_HEIGHT = 205;

/** The grid above the card. A selection scrolls just far enough to show the top of the card. */
export function PortraitSolubility({ selectedCell, onSelect }) {
  const { height, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const scrollMetrics = useRef({ offset: 0, viewportHeight: 0, cardTop: 0 });

  const handleSelect = useCallback(
    (cell) => {
      onSelect(cell);
      const { offset, viewportHeight, cardTop } = scrollMetrics.current;
      const minOffset = cardTop + CARD_SUMMARY_HEIGHT * fontScale - viewportHeight;
      if (offset < minOffset)
        scrollRef.current.scrollTo({ y: minOffset, animated: !isMotionReduced });
    },
    [onSelect, fontScale, isMotionReduced],
  );

  function updateScrollMetrics(changes) {
    Object.assign(scrollMetrics.current, changes);
  }

  return (
    <ScreenScrollView
      ref={scrollRef}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => updateScrollMetrics({ offset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) =>
        updateScrollMetrics({ viewportHeight: nativeEvent.layout.height })
      }
      contentContainerStyle={styles.content}
    >
      <SolubilityGrid
        selectedCell={selectedCell}
        onSelect={handleSelect}
        style={{ height: Math.max(MIN_GRID_HEIGHT, height * GRID_HEIGHT_FRACTION) }}
      />
      <ClassLegend />
      <SaltCard
        cell={selectedCell}
        onLayout={({ nativeEvent }) => updateScrollMetrics({ cardTop: nativeEvent.layout.y })}
      />
      <ClassLimits />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
});
