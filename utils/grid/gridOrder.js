import { getElements } from '../dataset/elements';

let elementsInRowOrder;

/** Returns the elements as the table is read: row by row, with the detached rows last. */
export function getElementsInRowOrder() {
  elementsInRowOrder ??= [...getElements()].sort(
    (first, second) => first.gridRow - second.gridRow || first.gridCol - second.gridCol,
  );
  return elementsInRowOrder;
}

/** Returns the nearest element in each direction, across gaps; undefined at an edge. */
export function getGridNeighbors(element) {
  const row = getElementsInRowOrder().filter(({ gridRow }) => gridRow === element.gridRow);
  const column = getElementsInRowOrder().filter(({ gridCol }) => gridCol === element.gridCol);
  const indexInRow = row.indexOf(element);
  const indexInColumn = column.indexOf(element);
  return {
    left: row[indexInRow - 1],
    right: row[indexInRow + 1],
    up: column[indexInColumn - 1],
    down: column[indexInColumn + 1],
  };
}
