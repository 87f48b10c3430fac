import { useWindowClass } from '../../hooks/useWindowClass';

/** Returns whether a GridWithPanel has a narrow panel beside its table, as on a phone on its side. */
export function useHasSidePanel() {
  const { isLandscape, isShort } = useWindowClass();
  return isLandscape && isShort;
}
