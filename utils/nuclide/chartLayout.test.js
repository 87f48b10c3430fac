import {
  applyCamera,
  createChartLayout,
  getCellAtPoint,
  getCellCenter,
  getCellRange,
} from './chartLayout';

const PHONE_LAYOUT = createChartLayout(350, 300);

describe('createChartLayout', () => {
  test.each([
    [350, 300],
    [900, 200],
    [300, 900],
  ])('shows every row and column in %i × %i points', (width, height) => {
    expect(getCellRange(createChartLayout(width, height))).toEqual({
      minZ: 1,
      maxZ: 118,
      minN: 0,
      maxN: 177,
    });
  });

  test('limits the stretch of a cell in a very wide viewport', () => {
    const { cellWidth, cellHeight } = createChartLayout(900, 200);
    expect(cellWidth / cellHeight).toBeCloseTo(1.4);
  });
});

describe('getCellCenter', () => {
  test('puts more neutrons to the right and more protons higher', () => {
    const hydrogen = getCellCenter({ z: 1, n: 0 }, PHONE_LAYOUT);
    const uranium = getCellCenter({ z: 92, n: 146 }, PHONE_LAYOUT);
    expect([uranium.x > hydrogen.x, uranium.y < hydrogen.y]).toEqual([true, true]);
  });

  test('is inverted by getCellAtPoint', () => {
    const layout = applyCamera(PHONE_LAYOUT, { scale: 7, x: -900, y: -400 });
    const cell = getCellAtPoint(getCellCenter({ z: 82, n: 126 }, layout), layout);
    expect(cell).toEqual({ z: expect.closeTo(82), n: expect.closeTo(126) });
  });
});

test('applyCamera scales a point and then offsets it', () => {
  const cell = { z: 26, n: 30 };
  const { x, y } = getCellCenter(cell, PHONE_LAYOUT);
  expect(getCellCenter(cell, applyCamera(PHONE_LAYOUT, { scale: 2, x: -10, y: -20 }))).toEqual({
    x: expect.closeTo(2 * x - 10),
    y: expect.closeTo(2 * y - 20),
  });
});

test('getCellRange includes partly visible cells', () => {
  const layout = { width: 30, height: 20, left: -105, top: -205, cellWidth: 10, cellHeight: 10 };
  expect(getCellRange(layout)).toEqual({ minZ: 96, maxZ: 98, minN: 10, maxN: 13 });
});
