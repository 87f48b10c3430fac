/**
 * Returns the entry's reactivity in volts: −E° for a metal, which reacts by being oxidized, and
 * +E° for a halogen, which reacts by being reduced. |E°| would rank gold above zinc.
 */
export function getReactivity({ series, e0V }) {
  return series === 'halogen' ? e0V : -e0V;
}
