// One entry an element: \wl@elt@search{#1}{H}{[656.2711 90 0],[656.27248 30 0],…}{1000}
const ELEMENT_PATTERN = /^\\wl@elt@search\{#1\}\{(\w+)\}\{(.*)\}\{\d+\}/gm;
const LINE_PATTERN = /^\[(\d+(?:\.\d+)?) (\d+) (-?\d)\]$/;

function parseLine(symbol, lineText) {
  const match = LINE_PATTERN.exec(lineText);
  if (!match) throw new Error(`${symbol}: "${lineText}" is not [wavelength intensity charge]`);
  const [wavelengthNm, intensity, charge] = match.slice(1).map(Number);
  return { wavelengthNm, intensity, charge };
}

/**
 * Parses spectra.data.NIST.tex into `[{symbol, lines: [{wavelengthNm, intensity, charge}]}]`.
 * A charge of -1 means that the source assigns the line to no ion stage.
 */
export function parseNistSpectra(text) {
  const spectra = [...text.matchAll(ELEMENT_PATTERN)].map(([, symbol, linesText]) => ({
    symbol,
    lines: linesText.split(',').map((lineText) => parseLine(symbol, lineText)),
  }));
  if (spectra.length === 0) throw new Error('The input has no \\wl@elt@search entry');
  return spectra;
}
