import { buildElements, readElementTables } from './buildElements';
import { buildNuclides } from './buildNuclides';
import { buildReductionPotentials } from './buildReductionPotentials';
import { buildSolubility } from './buildSolubility';
import { buildSpectralLines } from './buildSpectralLines';
import { buildTranslations } from './buildTranslations';

/** Reads and validates every table in data/, and returns the dataset's sections. */
export function assembleDataset() {
  return {
    elements: buildElements(readElementTables()),
    spectralLines: buildSpectralLines(),
    nuclides: buildNuclides(),
    reductionPotentials: buildReductionPotentials(),
    solubility: buildSolubility(),
    translations: buildTranslations(),
  };
}
