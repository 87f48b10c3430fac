import { getSpectralLines } from '../dataset/spectralLines';
import { getStrongestLines } from './selectLines';

const BAND_ORDER = ['visible', 'ultraviolet', 'infrared'];

/**
 * Returns `[{band, lines}]` for each band in which element `z` has lines: the visible band first,
 * and in each band the strongest line first.
 */
export function rankLinesByBand(z) {
  const rankedLines = getStrongestLines(getSpectralLines(z), Infinity);
  return BAND_ORDER.map((band) => ({
    band,
    lines: rankedLines.filter((line) => line.band === band),
  })).filter(({ lines }) => lines.length > 0);
}
