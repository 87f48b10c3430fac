import { SPECTRAL_BANDS } from '../../constants/spectrum';
import { getSpectralBand } from '../../utils/spectrum/getSpectralBand';

const NEUTRAL_CHARGE = 0;
const IONIZED_CHARGE = 1;
const MERGE_DISTANCE_NM = 0.05;

// The source scales intensity per ion stage, so one band never mixes two stages.
function selectBandLines(sourceLines, band) {
  const bandLines = sourceLines.filter((line) => getSpectralBand(line.wavelengthNm) === band);
  const neutralLines = bandLines.filter((line) => line.charge === NEUTRAL_CHARGE);
  if (neutralLines.length > 0 || band !== 'visible') return neutralLines;
  return bandLines.filter((line) => line.charge === IONIZED_CHARGE);
}

function groupFineStructure(lines) {
  const groups = [];
  for (const line of [...lines].sort((a, b) => a.wavelengthNm - b.wavelengthNm)) {
    const group = groups.at(-1);
    if (group && line.wavelengthNm - group.at(-1).wavelengthNm < MERGE_DISTANCE_NM) {
      group.push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups;
}

// The source's intensities are qualitative. Their sum would rank two weak components above the
// element's strongest line (K at 464.2 nm), so a merged line takes their maximum.
function mergeLines(lines) {
  const totalIntensity = lines.reduce((sum, line) => sum + line.intensity, 0);
  const weightedSum = lines.reduce((sum, line) => sum + line.wavelengthNm * line.intensity, 0);
  return {
    wavelengthNm: weightedSum / totalIntensity,
    intensity: Math.max(...lines.map((line) => line.intensity)),
    charge: lines[0].charge,
  };
}

function normalizeLines(lines) {
  const maxIntensity = Math.max(...lines.map((line) => line.intensity));
  return lines.map((line) => ({
    wavelengthNm: line.wavelengthNm,
    relIntensity: line.intensity / maxIntensity,
    isIonized: line.charge === IONIZED_CHARGE,
  }));
}

/**
 * Reduces one element's source lines to `[{wavelengthNm, relIntensity, isIonized}]`, by
 * wavelength. The strongest line of each band has a relIntensity of 1.
 */
export function reduceSpectrum(sourceLines) {
  return SPECTRAL_BANDS.flatMap((band) => {
    const lines = selectBandLines(sourceLines, band);
    return normalizeLines(groupFineStructure(lines).map(mergeLines));
  });
}
