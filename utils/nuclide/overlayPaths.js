// The lines over the chart's cells, each as the data of one SVG path in the points of `layout`.

import { MIN_CELL_SIZES } from '../../constants/nuclideChart';
import { NEUTRON_MAGIC_NUMBERS, PROTON_MAGIC_NUMBERS } from '../../constants/nuclides';
import { getCellCenter, getCellRange, getCellSize } from './chartLayout';

// In cells, from the middle of a cell: an arrow stays clear of the labels at both of its ends.
const ARROW_INSET = 0.36;
const ARROW_HEAD_ANGLE = Math.PI / 5;
const ARROW_HEAD_CELL_RATIO = 0.26;
const MAX_ARROW_HEAD_LENGTH = 9;

function createLinesPath(neutronCounts, protonCounts, layout) {
  const columnLines = neutronCounts.map(
    (n) => `M${getCellCenter({ z: 0, n }, layout).x} 0V${layout.height}`,
  );
  const rowLines = protonCounts.map(
    (z) => `M0 ${getCellCenter({ z, n: 0 }, layout).y}H${layout.width}`,
  );
  return [...columnLines, ...rowLines].join('');
}

function listInnerEdges(min, max) {
  return Array.from({ length: Math.max(0, max - min) }, (_, index) => min + index + 0.5);
}

/** Returns the lines between the cells in view, or '' while the cells are too small for them. */
export function createGridPath(layout) {
  if (getCellSize(layout) < MIN_CELL_SIZES.gridLines) return '';
  const { minZ, maxZ, minN, maxN } = getCellRange(layout);
  return createLinesPath(listInnerEdges(minN, maxN), listInnerEdges(minZ, maxZ), layout);
}

/** Returns a line through each magic row and column or, once cells are distinct, along both edges. */
export function createMagicNumberPath(layout) {
  const offsets = getCellSize(layout) < MIN_CELL_SIZES.gridLines ? [0] : [-0.5, 0.5];
  const addOffsets = (counts) => counts.flatMap((count) => offsets.map((offset) => count + offset));
  return createLinesPath(
    addOffsets(NEUTRON_MAGIC_NUMBERS),
    addOffsets(PROTON_MAGIC_NUMBERS),
    layout,
  );
}

function createArrowPath(parent, daughter, layout) {
  const zChange = daughter.z - parent.z;
  const nChange = daughter.n - parent.n;
  const insetFraction = ARROW_INSET / Math.max(Math.abs(zChange), Math.abs(nChange));
  const [tail, tip] = [insetFraction, 1 - insetFraction].map((fraction) =>
    getCellCenter({ z: parent.z + zChange * fraction, n: parent.n + nChange * fraction }, layout),
  );
  const headLength = Math.min(MAX_ARROW_HEAD_LENGTH, getCellSize(layout) * ARROW_HEAD_CELL_RATIO);
  const tailAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const [firstBarb, secondBarb] = [tailAngle - ARROW_HEAD_ANGLE, tailAngle + ARROW_HEAD_ANGLE].map(
    (angle) => `${tip.x + headLength * Math.cos(angle)} ${tip.y + headLength * Math.sin(angle)}`,
  );
  return `M${tail.x} ${tail.y}L${tip.x} ${tip.y}M${firstBarb}L${tip.x} ${tip.y}L${secondBarb}`;
}

/** Returns an arrow from each of `cells` to the next, or one line while arrows would be too small. */
export function createChainPath(cells, layout) {
  if (getCellSize(layout) < MIN_CELL_SIZES.gridLines) {
    const centers = cells.map((cell) => getCellCenter(cell, layout));
    return `M${centers.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  }
  return cells
    .slice(1)
    .map((daughter, index) => createArrowPath(cells[index], daughter, layout))
    .join('');
}
