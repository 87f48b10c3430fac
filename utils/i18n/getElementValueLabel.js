/** Returns what a screen reader says for an element with the text `value`: "Iron, 26, 1.83". */
export function getElementValueLabel(element, value, t, language) {
  return t('common.elementValueLabel', { name: element.names[language], z: element.z, value });
}
