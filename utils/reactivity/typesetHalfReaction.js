import { typesetEquation } from '../equation/typesetEquation';

/** Writes the entry's reduction as "Zn²⁺ + 2e⁻ → Zn" or "Cl₂ + 2e⁻ → 2Cl⁻". */
export function typesetHalfReaction(entry) {
  const element = { formula: entry.species };
  const ions = { coefficient: entry.ionCount, formula: entry.ion };
  const electrons = { coefficient: entry.electronCount, formula: 'e^-' };
  const [oxidized, reduced] = entry.series === 'halogen' ? [element, ions] : [ions, element];
  return typesetEquation({ reactants: [oxidized, electrons], products: [reduced] });
}
