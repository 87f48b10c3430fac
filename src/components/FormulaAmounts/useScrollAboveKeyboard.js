import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useReducedMotion } from '../../hooks/useReducedMotion';

// Android reports the keyboard before the screen has shrunk, and until then cannot scroll as far.
const LAYOUT_DELAY_MS = 100;

/**
 * Returns a ref for a view inside the ScrollView of `scrollRef`. While `isEditing` with the keyboard
 * open, that view scrolls to the top, and again when a new `errorCode` changes its height.
 */
export function useScrollAboveKeyboard(scrollRef, isEditing, errorCode) {
  const viewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isEditing) return undefined;
    let timer;

    function scrollToView() {
      const scrollView = scrollRef.current;
      viewRef.current.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
        scrollView.scrollTo({ y: y - SPACING.sm, animated: !isMotionReduced }),
      );
    }

    function scheduleScroll() {
      clearTimeout(timer);
      timer = setTimeout(scrollToView, LAYOUT_DELAY_MS);
    }

    if (Keyboard.isVisible()) scheduleScroll();
    const subscription = Keyboard.addListener('keyboardDidShow', scheduleScroll);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [scrollRef, isEditing, errorCode, isMotionReduced]);

  return viewRef;
}
