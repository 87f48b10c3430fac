import { buildElements, readElementTables } from './buildElements';
import { buildNuclides } from './buildNuclides';
import { buildSpectralLines } from './buildSpectralLines';
import { buildTranslations } from './buildTranslations';

/** Reads and validates every table in data/, and returns the dataset's sections. */
export function assembleDataset() {
  return {
    elements: buildElements(readElementTables()),
    spectralLines: buildSpectralLines(),
    nuclides: buildNuclides(),
    translations: buildTranslations(),
  };
}
