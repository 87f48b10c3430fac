/**
 * Returns the selection after a press on `entry`. It holds at most two entries, of one series: a
 * third replaces the older one, and an entry of the other series starts a new selection.
 */
export function toggleEntry(selectedEntries, entry) {
  if (selectedEntries.includes(entry)) return selectedEntries.filter((other) => other !== entry);
  const sameSeriesEntries = selectedEntries.filter(({ series }) => series === entry.series);
  return [...sameSeriesEntries.slice(-1), entry];
}
