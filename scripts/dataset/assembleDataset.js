import { buildNuclides } from './buildNuclides';
import { buildSpectralLines } from './buildSpectralLines';
import { buildTranslations } from './buildTranslations';

/** Reads and validates every table in data/, and returns the dataset's sections. */
export function assembleDataset() {
  return {
    spectralLines: buildSpectralLines(),
    nuclides: buildNuclides(),
    translations: buildTranslations(),
  };
}
