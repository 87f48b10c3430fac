import { createContext, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

const GUARD_DURATION_MS = 100;

/** Touchable ignores a press while the provided guard's `isPressBlocked()` is true. */
export const PressGuardContext = createContext(null);

/**
 * Keeps a drag from ending as a press on the content that moved with the pointer. Call the
 * worklets `startDrag` and `endDrag` from the gesture, and provide the guard to the content.
 */
export function usePressGuard() {
  const blockedUntil = useSharedValue(0);
  return useMemo(
    () => ({
      startDrag() {
        'worklet';
        blockedUntil.set(Infinity);
      },
      endDrag() {
        'worklet';
        blockedUntil.set(Date.now() + GUARD_DURATION_MS);
      },
      isPressBlocked: () => Date.now() < blockedUntil.get(),
    }),
    [blockedUntil],
  );
}
