import { DECAY_MODES } from '../../constants/nuclides';
import { getNuclides } from '../dataset/nuclides';
import { createChartPaths } from './createChartPaths';

function readCells(path) {
  return [...path.matchAll(/M(\d+) (\d+)h(\d+)/g)].flatMap(([, x, y, length]) =>
    Array.from({ length: Number(length) }, (_, index) => ({
      z: 118 - Number(y),
      n: Number(x) + index,
    })),
  );
}

describe('createChartPaths', () => {
  test.each(DECAY_MODES)('the %s path covers exactly the nuclides of that mode', (decayMode) => {
    const expectedCells = getNuclides()
      .filter((nuclide) => nuclide.decayMode === decayMode)
      .map(({ z, n }) => ({ z, n }));
    expect(readCells(createChartPaths()[decayMode])).toEqual(expectedCells);
  });

  test('draws 3,339 cells', () => {
    expect(Object.values(createChartPaths()).flatMap(readCells)).toHaveLength(3339);
  });

  test('merges O-16, O-17 and O-18 into one rectangle', () => {
    expect(createChartPaths().stable).toContain('M8 110h3v1h-3z');
  });
});
