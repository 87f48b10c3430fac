/**
 * Runs in the page. Returns the shown texts that have a missing translation, a word broken across
 * lines, or a part beyond the side of the window and outside any horizontal scroller or zoom.
 */
export function findTextFaults() {
  function getRects(node, start, end) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function canMoveSideways(element) {
    if (!element) return false;
    const { overflowX, transform } = getComputedStyle(element);
    return overflowX === 'auto' || transform !== 'none' || canMoveSideways(element.parentElement);
  }

  function findFault(node) {
    if (node.data.includes('[missing')) return 'missing translation';
    const words = [...node.data.matchAll(/\p{Script=Latin}{4,}/gu)];
    if (words.some(({ index, 0: word }) => getRects(node, index, index + word.length).length > 1)) {
      return 'broken word';
    }
    const isOutside = getRects(node, 0, node.length).some(
      ({ left, right }) => left < -1 || right > window.innerWidth + 1,
    );
    return isOutside && !canMoveSideways(node.parentElement) ? 'clipped' : null;
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const fault = node.parentElement.checkVisibility() && findFault(node);
    if (fault) faults.push(`${fault}: ${node.data}`);
  }
  return faults;
}
