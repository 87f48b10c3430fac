import { buildTranslations } from './buildTranslations';

/** Reads and validates every table in data/, and returns the dataset's sections. */
export function assembleDataset() {
  return {
    translations: buildTranslations(),
  };
}
