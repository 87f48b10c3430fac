import { useCallback, useRef } from 'react';

import { useReducedMotion } from './useReducedMotion';

/**
 * Returns `scrollProps` for a vertical ScrollView, and `revealOffset(y)`, which scrolls down just far
 * enough to show the content at `y` points. `onViewportShrink` runs when the ScrollView gets shorter.
 */
export function useScrollReveal({ onViewportShrink } = {}) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  const revealOffset = useCallback(
    (y) => {
      const minOffset = y - viewportHeight.current;
      if (scrollOffset.current >= minOffset) return;
      scrollRef.current.scrollTo({ y: minOffset, animated: !isMotionReduced });
    },
    [isMotionReduced],
  );

  function handleScroll({ nativeEvent }) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  function handleLayout({ nativeEvent }) {
    const previousHeight = viewportHeight.current;
    viewportHeight.current = nativeEvent.layout.height;
    if (viewportHeight.current < previousHeight) onViewportShrink?.();
  }

  return {
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onLayout: handleLayout,
    },
    revealOffset,
  };
}
