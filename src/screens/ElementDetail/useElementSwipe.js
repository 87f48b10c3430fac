import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ELEMENT_COUNT } from '../../../constants/periodicTable';
import { useMotionConfig } from '../../hooks/useMotionConfig';
import { usePressGuard } from '../../hooks/usePressGuard';

// The system's back gesture starts within this distance of an edge: on Android, of either edge.
const SYSTEM_EDGE_WIDTH = 32;
const ACTIVATION_DISTANCE = 20;
const SCROLL_DISTANCE = 14;
const COMMIT_DISTANCE = 56;
const FOLLOW_RATIO = 0.4;
const BLOCKED_FOLLOW_RATIO = 0.1;

/** Returns the atomic number that a drag of `translationX` leads to, or null past either end. */
function getTargetZ(z, translationX) {
  'worklet';
  const targetZ = translationX < 0 ? z + 1 : z - 1;
  return targetZ >= 1 && targetZ <= ELEMENT_COUNT ? targetZ : null;
}

/**
 * A horizontal swipe that calls `onSelect` with the atomic number before or after `z`. Returns the
 * gesture, the press guard to provide under it, and the style of the content that follows it.
 */
export function useElementSwipe(z, onSelect) {
  const insets = useSafeAreaInsets();
  const motionConfig = useMotionConfig();
  const pressGuard = usePressGuard();
  const { startDrag, endDrag } = pressGuard;
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    testID: 'element-swipe',
    hitSlop: { left: -SYSTEM_EDGE_WIDTH - insets.left, right: -SYSTEM_EDGE_WIDTH - insets.right },
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onActivate: startDrag,
    onUpdate: ({ translationX }) => {
      'worklet';
      const isBlocked = getTargetZ(z, translationX) === null;
      offset.set(translationX * (isBlocked ? BLOCKED_FOLLOW_RATIO : FOLLOW_RATIO));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      endDrag();
      offset.set(withTiming(0, motionConfig));
      const targetZ = getTargetZ(z, translationX);
      if (canceled || targetZ === null || Math.abs(translationX) < COMMIT_DISTANCE) return;
      scheduleOnRN(onSelect, targetZ);
    },
  });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return { gesture, pressGuard, contentStyle };
}
