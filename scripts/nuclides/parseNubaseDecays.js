const UNQUANTIFIED_PATTERN = /^([\w+-]+) *(=?) *\?$/;
// The optional tail is an uncertainty (" 18", " +18-8") or the daughter's states ("[gs=12,m=88]").
const QUANTIFIED_PATTERN = /^([\w+-]+)([=~<>])([\d.]+(?:e-\d+)?)(#?)(?: +[\d.+-]+|\[.+\])?$/;
const ABUNDANCE_PREFIX = 'IS=';

function normalizeEntry(entry) {
  const unquantifiedMatch = UNQUANTIFIED_PATTERN.exec(entry);
  if (unquantifiedMatch) {
    const [, mode, observedMark] = unquantifiedMatch;
    return `${mode}${observedMark}?`;
  }
  const match = QUANTIFIED_PATTERN.exec(entry);
  if (!match) throw new Error(`Cannot parse the NUBASE decay entry "${entry}"`);
  const [, mode, sign, ratio, estimateMark] = match;
  return `${mode}${estimateMark || sign}${ratio}`;
}

/**
 * Returns the `abundancePct` and `branches` columns of data/nuclides.csv for a NUBASE decay field,
 * with the published digits and without the uncertainties.
 */
export function parseNubaseDecays(text) {
  const entries = text
    .split(';')
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '')
    .map(normalizeEntry);
  const abundanceEntry = entries.find((entry) => entry.startsWith(ABUNDANCE_PREFIX));
  return {
    abundancePct: abundanceEntry?.slice(ABUNDANCE_PREFIX.length) ?? '',
    branches: entries.filter((entry) => entry !== abundanceEntry).join(';'),
  };
}
