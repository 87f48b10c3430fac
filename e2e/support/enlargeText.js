/**
 * Doubles the text size as a phone's accessibility setting does. A browser has no such setting, so
 * this runs in the page and reads `allowFontScaling` and `maxFontSizeMultiplier` from React.
 */
export function enlargeText() {
  function getFontScale(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 1;
  }

  for (const node of document.querySelectorAll('#root [dir], [aria-modal] [dir]')) {
    const fontScale = getFontScale(node);
    const { fontSize, lineHeight } = getComputedStyle(node);
    node.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    node.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}
