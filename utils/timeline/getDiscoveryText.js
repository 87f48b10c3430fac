/** Returns "Discovered in 1868" or "Known since antiquity", in the language of `t`. */
export function getDiscoveryText({ discoveryYear }, t) {
  if (discoveryYear < 0) return t('property.knownSinceAntiquity');
  return t('timeline.discoveredIn', { year: discoveryYear });
}
