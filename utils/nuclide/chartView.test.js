import { FITTED_CAMERA } from '../zoom/camera';
import { createChartLayout } from './chartLayout';
import { getCameraView, getFramingView } from './chartView';

const PHONE_LAYOUT = createChartLayout(350, 300);
const URANIUM_238 = { z: 92, n: 146 };

test('the fitted camera looks at the middle of the chart', () => {
  expect(getCameraView(FITTED_CAMERA, PHONE_LAYOUT)).toEqual({
    center: { z: expect.closeTo(59.5), n: expect.closeTo(88.5) },
    cellWidth: PHONE_LAYOUT.cellWidth,
  });
});

describe('getFramingView', () => {
  test('centres one cell at a size that a thumb can tap', () => {
    expect(getFramingView([URANIUM_238], PHONE_LAYOUT)).toEqual({
      center: URANIUM_238,
      cellWidth: 48,
    });
  });

  test('enlarges the cell on a tablet', () => {
    expect(getFramingView([URANIUM_238], createChartLayout(700, 600)).cellWidth).toBe(70);
  });

  test('fits a wide chain and a margin of one cell into the width', () => {
    expect(getFramingView([URANIUM_238, { z: 82, n: 124 }], PHONE_LAYOUT)).toEqual({
      center: { z: 87, n: 135 },
      cellWidth: 350 / 25,
    });
  });

  test('fits a tall chain into the height', () => {
    const { cellWidth } = getFramingView([URANIUM_238, { z: 75, n: 146 }], PHONE_LAYOUT);
    const cellHeight = (cellWidth * PHONE_LAYOUT.cellHeight) / PHONE_LAYOUT.cellWidth;
    expect(cellHeight).toBeCloseTo(300 / 20);
  });
});
