import { createContext, use } from 'react';

export const ReducedMotionContext = createContext(false);

/** Returns whether animations and transitions must stop, by the app's or the system's setting. */
export function useReducedMotion() {
  return use(ReducedMotionContext);
}
