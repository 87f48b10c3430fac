import { getElementBySymbol } from '../../utils/dataset/elements';

/** Presses an element's cell in a recoloured table, whatever value its label ends with. */
export function pressCell({ page, t, language }, symbol) {
  const { names, z } = getElementBySymbol(symbol);
  const labelPrefix = t('common.elementValueLabel', { name: names[language], z, value: '' });
  return page.getByRole('radio', { name: new RegExp(`^${labelPrefix}`) }).click();
}
