// A plus sign that ends a species, alone or with digits (Fe+3), before a plus, a state or the end.
const AFTER_CHARGE_PATTERN = /^\d*\s*(?:\+|\( *(?:aq|[slg]) *\)|$)/i;
const CHARGE_START_PATTERN = /(?:\^\d*|[⁰¹²³⁴-⁹])$/;
// 2, 0.5, 1/2 or ½ before a formula. The zero of "02" or "0H-" is a typo, so it stays.
const COEFFICIENT_PATTERN = /^(?:\d+[.,/]\d+|\d*[¼-¾]|[1-9]\d*)\s*(?=[A-Za-z([]|\s\d)/;
// The marks of a gas and a precipitate.
const PHASE_MARK_PATTERN = /\s*[↑↓]$/;

function isChargeSign(before, after) {
  if (before === '' || /\s$/.test(before)) return false;
  return CHARGE_START_PATTERN.test(before) || AFTER_CHARGE_PATTERN.test(after);
}

function createTerm(text, index, plusIndex) {
  const term = text.trim();
  const formula = term.replace(COEFFICIENT_PATTERN, '').trimStart();
  return {
    formula: formula.replace(PHASE_MARK_PATTERN, ''),
    index: index + text.trimEnd().length - formula.length,
    coefficientText: term.slice(0, term.length - formula.length),
    plusIndex,
  };
}

/**
 * Splits one side of a normalized equation, which starts at `offset`, at each plus sign that is not
 * a charge. Returns `[{formula, index, coefficientText, plusIndex}]`. `formula` starts at `index`,
 * after `coefficientText`, and may be empty. `plusIndex` locates the separator next to it.
 */
export function splitSide(side, offset) {
  const terms = [];
  let start = 0;
  for (const { index } of side.matchAll(/\+/g)) {
    if (!isChargeSign(side.slice(start, index), side.slice(index + 1))) {
      terms.push(createTerm(side.slice(start, index), offset + start, offset + index));
      start = index + 1;
    }
  }
  terms.push(createTerm(side.slice(start), offset + start, offset + start - 1));
  return terms;
}
