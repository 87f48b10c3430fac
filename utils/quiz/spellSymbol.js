/** Returns `symbol` as separate letters, so that a screen reader does not say "He" as a word. */
export function spellSymbol(symbol) {
  return [...symbol.toUpperCase()].join(', ');
}
