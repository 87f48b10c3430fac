import { applyCamera, createChartLayout, getCellAtPoint } from './chartLayout';
import { createChainPath, createGridPath, createMagicNumberPath } from './overlayPaths';

const FITTED_LAYOUT = createChartLayout(350, 300);
const ZOOMED_LAYOUT = applyCamera(FITTED_LAYOUT, { scale: 20, x: -4000, y: -1500 });

/** Returns the N of each vertical line and the Z of each horizontal line. */
function readLines(path, layout) {
  const readCounts = (pattern, axis) =>
    [...path.matchAll(pattern)].map(([, position]) => {
      const point = { x: Number(position), y: Number(position) };
      return Number(getCellAtPoint(point, layout)[axis].toFixed(1));
    });
  return { n: readCounts(/M([^ ]+) 0V/g, 'n'), z: readCounts(/M0 ([^H]+)H/g, 'z') };
}

describe('createMagicNumberPath', () => {
  test('draws 126 on the neutron axis only', () => {
    expect(readLines(createMagicNumberPath(FITTED_LAYOUT), FITTED_LAYOUT)).toEqual({
      n: [2, 8, 20, 28, 50, 82, 126],
      z: [2, 8, 20, 28, 50, 82],
    });
  });

  test('draws both edges of a magic column when zoomed in', () => {
    const { n } = readLines(createMagicNumberPath(ZOOMED_LAYOUT), ZOOMED_LAYOUT);
    expect(n.slice(-2)).toEqual([125.5, 126.5]);
  });
});

describe('createGridPath', () => {
  test('is empty while the cells are small', () => {
    expect(createGridPath(FITTED_LAYOUT)).toBe('');
  });

  test('separates only the cells in view', () => {
    const layout = { width: 30, height: 20, left: -105, top: -205, cellWidth: 10, cellHeight: 10 };
    expect(readLines(createGridPath(layout), layout)).toEqual({
      n: [10.5, 11.5, 12.5],
      z: [96.5, 97.5],
    });
  });
});

describe('createChainPath', () => {
  const CELLS = [
    { z: 118, n: 2 },
    { z: 116, n: 0 },
  ];
  const createLayout = (size) => ({ left: 0, top: 0, cellWidth: size, cellHeight: size });

  test('joins the middles of small cells with one line', () => {
    expect(createChainPath(CELLS, createLayout(2))).toBe('M5 1L1 5');
  });

  test('runs an arrow from the corner of a large cell to the corner of its daughter', () => {
    const [shaft] = createChainPath(CELLS, createLayout(100)).split('M').filter(Boolean);
    expect(shaft.split(/[ L]/).map((text) => Math.round(text))).toEqual([214, 86, 86, 214]);
  });
});
