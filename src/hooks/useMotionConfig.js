import { ReduceMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../constants/timing';
import { useReducedMotion } from './useReducedMotion';

// Reanimated would follow the system's setting alone, which the app's setting can override.
const ANIMATED_CONFIG = { duration: MOTION_DURATION_MS, reduceMotion: ReduceMotion.Never };
const INSTANT_CONFIG = { duration: 0, reduceMotion: ReduceMotion.Always };

/** Returns the configuration for Reanimated's `withTiming`: instant under reduced motion. */
export function useMotionConfig() {
  return useReducedMotion() ? INSTANT_CONFIG : ANIMATED_CONFIG;
}
