import { getElement } from '../dataset/elements';
import { formatDecimalText } from '../format/formatNumber';
import { toSuperscript } from '../format/scripts';
import { formatDecayMode } from './formatDecayMode';
import { getHalfLifeParts } from './getHalfLifeParts';

// Keyed by a half-life's kind or a branch's relation.
const RELATION_SIGNS = {
  approximate: '≈\u00A0',
  lowerLimit: '>\u00A0',
  greaterThan: '>\u00A0',
  upperLimit: '<\u00A0',
  lessThan: '<\u00A0',
};

// The other units are written as symbols, the same in every language.
const UNIT_KEYS = { years: 'nuclide.years', d: 'nuclide.days' };

function qualifyValue(valueText, relation, t) {
  if (relation === 'estimated') return t('nuclide.estimated', { value: valueText });
  return `${RELATION_SIGNS[relation] ?? ''}${valueText}`;
}

/** Returns the typeset symbol: ²³⁸U, or ¹⁸⁰ᵐTa for an isomer. */
export function formatNuclideSymbol({ z, massNumber, isIsomer }) {
  return `${toSuperscript(massNumber)}${isIsomer ? 'ᵐ' : ''}${getElement(z).symbol}`;
}

/** Returns the ground state as it is typed: "U-238". */
export function formatNuclideQuery({ z, massNumber }) {
  return `${getElement(z).symbol}-${massNumber}`;
}

/** Returns the name in `language`: "Uranium-238". */
export function formatNuclideName({ z, massNumber, isIsomer }, t, language) {
  return t('nuclide.name', {
    name: getElement(z).names[language],
    massNumber: isIsomer ? `${massNumber}m` : massNumber,
  });
}

/** Returns "stable", the half-life with its unit and any qualifier, or null when it is unknown. */
export function formatHalfLife(nuclide, t, language) {
  if (nuclide.halfLifeKind === 'stable') return t('nuclide.stable');
  const parts = getHalfLifeParts(nuclide);
  if (!parts) return null;
  const value = formatDecimalText(parts.valueText, language);
  const unitKey = UNIT_KEYS[parts.unit];
  const duration = unitKey
    ? t(unitKey, { value, count: Number(parts.valueText) })
    : `${value}\u00A0${parts.unit}`;
  return qualifyValue(duration, nuclide.halfLifeKind, t);
}

/** Returns a decay branch with its ratio: "β⁻ 89.28%". */
export function formatBranch({ mode, relation, ratioText }, t, language) {
  const modeText = formatDecayMode(mode);
  if (relation === 'unobserved') return t('nuclide.unobserved', { mode: modeText });
  if (ratioText === null) return modeText;
  const ratio = t('common.percent', { value: formatDecimalText(ratioText, language) });
  return `${modeText}\u00A0${qualifyValue(ratio, relation, t)}`;
}

/** Returns the natural abundance with its published digits, or null if the nuclide has none. */
export function formatAbundance({ abundanceText }, t, language) {
  if (abundanceText === null) return null;
  return t('common.percent', { value: formatDecimalText(abundanceText, language) });
}
