import { getElements } from '../dataset/elements';

/** Returns the elements above and below `element` on the table, and those at z − 1 and z + 1. */
export function getNeighbors(element) {
  const isInSameColumn = (other) =>
    other.gridCol === element.gridCol && other.group === element.group;
  return getElements().filter(
    (other) =>
      Math.abs(other.z - element.z) === 1 ||
      (isInSameColumn(other) && Math.abs(other.period - element.period) === 1),
  );
}
