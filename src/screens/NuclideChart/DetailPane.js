import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { ScreenScrollView } from '../../components/Screen';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ChartGuide } from './ChartGuide';
import { DecayChainCard } from './DecayChainCard';
import { DecayLegend } from './DecayLegend';
import { NuclideCard } from './NuclideCard';

/** The legend, the selected nuclide and its decay chain, scrolled to whichever was just asked for. */
export function DetailPane({ selection }) {
  const { nuclide, chain, isChainShown, lastChange } = selection;
  const isAnimated = !useReducedMotion();
  const scrollRef = useRef(null);
  // Beside a tablet's chart the guide is in view, and serves as the legend.
  const { isLandscape, isShort } = useWindowClass();
  const hasLegend = !isLandscape || isShort;

  useEffect(() => {
    if (lastChange.cause === 'tap' || lastChange.cause === 'goTo') {
      scrollRef.current.scrollTo({ y: 0, animated: isAnimated });
    }
  }, [lastChange, isAnimated]);

  // The list can be scrolled to only once it has been laid out.
  function handleChainLayout({ nativeEvent: { layout } }) {
    if (isChainShown && lastChange.cause === 'chainToggle') {
      scrollRef.current.scrollTo({ y: layout.y - SPACING.xs, animated: isAnimated });
    }
  }

  return (
    <ScreenScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {hasLegend && <DecayLegend />}
      <NuclideCard nuclide={nuclide} onStep={selection.stepTo} />
      {chain && (
        <DecayChainCard
          chain={chain}
          isExpanded={isChainShown}
          onToggle={selection.toggleChain}
          onLayout={handleChainLayout}
        />
      )}
      <ChartGuide />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: 0, paddingBottom: SPACING.sm },
});
