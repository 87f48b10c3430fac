import { screen } from '@testing-library/react-native';

const CELL_LABEL_PATTERN = /^\w+, \d+, /;

const getLabel = (cell) => cell.props.accessibilityLabel ?? cell.props['aria-label'];
const getElementName = (cell) => getLabel(cell).split(',')[0];

/** Returns the cell of the element with the English `name` in a PeriodicGrid. */
export function getCell(name) {
  return screen.getByRole('radio', { name: new RegExp(`^${name}, \\d+, `) });
}

/** Returns the names of the elements whose cell's label matches `labelPattern`, in row order. */
export function getCellNames(labelPattern) {
  return screen.queryAllByRole('radio', { name: labelPattern }).map(getElementName);
}

/**
 * Awaits `action` and returns the names of the elements whose cell rendered during it. A render
 * creates new child elements, so the identity of `children` tells it from a memoised cell.
 */
export async function getRenderedCellNames(action) {
  const cells = screen.getAllByRole('radio', { name: CELL_LABEL_PATTERN });
  const previousChildren = cells.map((cell) => cell.props.children);
  await action();
  return cells
    .filter((cell, index) => cell.props.children !== previousChildren[index])
    .map(getElementName);
}
