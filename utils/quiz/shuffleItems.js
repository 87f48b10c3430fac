/** Returns a copy of `items` in random order. `random()` returns a number from 0 up to 1. */
export function shuffleItems(items, random) {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
