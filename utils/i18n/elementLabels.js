function markPrediction(element, categoryText, t) {
  return element.isCategoryPredicted
    ? t('category.predicted', { category: categoryText })
    : categoryText;
}

/** Returns the name of the element's category, marked where it is only predicted. */
export function getCategoryLabel(element, t) {
  return markPrediction(element, t(`category.name.${element.category}`), t);
}

/** Returns what a screen reader says for an element: "Iron, 26, transition metal". */
export function getElementLabel(element, t, language) {
  return t('common.elementLabel', {
    name: element.names[language],
    z: element.z,
    category: markPrediction(element, t(`category.inSentence.${element.category}`), t),
  });
}
