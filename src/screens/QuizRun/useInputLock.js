import { useEffect, useMemo, useRef } from 'react';

import { INPUT_LOCK_MS } from '../../../constants/quiz';

/**
 * Returns a guard for PressGuardContext that blocks presses for INPUT_LOCK_MS after mounting and
 * after each `lock()`, so that the second tap of a double tap misses the control that appears next.
 */
export function useInputLock() {
  const lockedUntilMs = useRef(0);
  const guard = useMemo(
    () => ({
      lock() {
        lockedUntilMs.current = performance.now() + INPUT_LOCK_MS;
      },
      isPressBlocked: () => performance.now() < lockedUntilMs.current,
    }),
    [],
  );
  useEffect(() => guard.lock(), [guard]);
  return guard;
}
