import { useMemo, useState } from 'react';

import { DEFAULT_NUCLIDE } from '../../../constants/nuclideChart';
import { getNuclide } from '../../../utils/dataset/nuclides';
import { findPrincipalIsotope } from '../../../utils/nuclide/findNuclides';
import { getDecayChain } from '../../../utils/nuclide/getDecayChain';

function getRouteChange(params) {
  const nuclide =
    params?.z && (getNuclide(params.z, params.massNumber) ?? findPrincipalIsotope(params.z));
  if (nuclide) return { nuclide, cause: 'goTo' };
  return { nuclide: getNuclide(DEFAULT_NUCLIDE.z, DEFAULT_NUCLIDE.massNumber), cause: 'default' };
}

/**
 * Holds the selected `nuclide`, and its decay `chain` (null for a stable nuclide). `lastChange` is
 * a new `{nuclide, cause}` after each action, for the camera and the scroll position to react to.
 * Its `cause` is 'default', 'tap', 'step', 'goTo' or 'chainToggle'.
 */
export function useNuclideSelection(params) {
  const [lastChange, setLastChange] = useState(() => getRouteChange(params));
  const [isChainExpanded, setIsChainExpanded] = useState(false);
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setLastChange(getRouteChange(params));
  }

  const { nuclide } = lastChange;
  const chain = useMemo(
    () => (nuclide.halfLifeKind === 'stable' ? null : getDecayChain(nuclide)),
    [nuclide],
  );

  return {
    nuclide,
    chain,
    isChainShown: isChainExpanded && chain !== null,
    lastChange,
    selectByTap: (target) => setLastChange({ nuclide: target, cause: 'tap' }),
    stepTo: (target) => setLastChange({ nuclide: target, cause: 'step' }),
    goTo: (target) => setLastChange({ nuclide: target, cause: 'goTo' }),
    toggleChain() {
      setIsChainExpanded(!isChainExpanded);
      setLastChange({ nuclide, cause: 'chainToggle' });
    },
  };
}
