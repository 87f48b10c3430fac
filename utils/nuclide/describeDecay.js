import {
  formatBranch,
  formatHalfLife,
  formatNuclideName,
  formatNuclideSymbol,
} from './formatNuclide';
import { formatDecayMode } from './formatDecayMode';
import { getDaughter } from './getDaughter';
import { getDominantBranch } from './getDominantBranch';

/** Returns the symbol of the dominant decay ("α"), or "stable". */
export function formatDominantMode(nuclide, t) {
  if (nuclide.halfLifeKind === 'stable') return t('nuclide.stable');
  return formatDecayMode(getDominantBranch(nuclide).mode);
}

/**
 * Returns `{dominant, others}`: the dominant branch with its product ("α 100% → ²³⁴Th") or, for a
 * stable nuclide, "none observed"; and the remaining branches, or null if there are none.
 */
export function describeBranches(nuclide, t, language) {
  const dominantBranch = getDominantBranch(nuclide);
  const otherTexts = nuclide.branches
    .filter((branch) => branch !== dominantBranch)
    .map((branch) => formatBranch(branch, t, language));
  const others = otherTexts.length > 0 ? otherTexts.join('\u00A0· ') : null;
  if (!dominantBranch) return { dominant: t('chart.noDecay'), others };

  const branchText = formatBranch(dominantBranch, t, language);
  const daughter = getDaughter(nuclide);
  const dominant = daughter ? `${branchText} →\u00A0${formatNuclideSymbol(daughter)}` : branchText;
  return { dominant, others };
}

/** Returns what a screen reader says of a nuclide: its name, half-life and dominant decay. */
export function describeNuclide(nuclide, t, language) {
  const name = formatNuclideName(nuclide, t, language);
  if (nuclide.halfLifeKind === 'stable') return t('chart.stableLabel', { name });
  return t('chart.radioactiveLabel', {
    name,
    halfLife: formatHalfLife(nuclide, t, language) ?? t('common.notDetermined'),
    mode: formatDominantMode(nuclide, t),
  });
}

/** Returns the `{title, summary}` of a chain of getDecayChain. Both say how it ends. */
export function describeChain({ steps, ending, unknownDaughter }, t) {
  const nuclide = formatNuclideSymbol(unknownDaughter ?? steps[steps.length - 1].nuclide);
  return {
    title: t(`chart.chain.title.${ending}`, { nuclide }),
    summary: t(`chart.chain.summary.${ending}`, { nuclide, count: steps.length - 1 }),
  };
}
