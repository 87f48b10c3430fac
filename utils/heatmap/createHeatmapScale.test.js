import { HEATMAP_COLOR_STOPS } from '../../constants/heatmap';
import { getContrastRatio } from '../color/contrast';
import { getReadableTextColor } from '../color/getReadableTextColor';
import { getElementBySymbol } from '../dataset/elements';
import { createHeatmapScale } from './createHeatmapScale';

function sampleScale(sampleCount) {
  const { min, max, getColor } = createHeatmapScale('atomicRadius');
  return Array.from({ length: sampleCount }, (_, index) =>
    getColor(min + ((max - min) * index) / (sampleCount - 1)),
  );
}

test.each([
  ['electronegativity', 'Fr', 'F'],
  ['ionizationEnergy', 'Cs', 'He'],
  ['atomicRadius', 'He', 'Cs'],
  ['density', 'H', 'Os'],
])('the %s scale runs from %s to %s', (property, minSymbol, maxSymbol) => {
  expect(createHeatmapScale(property)).toMatchObject({
    min: getElementBySymbol(minSymbol)[property],
    max: getElementBySymbol(maxSymbol)[property],
  });
});

test('equally spaced values get the colour stops', () => {
  expect(sampleScale(HEATMAP_COLOR_STOPS.length)).toEqual(HEATMAP_COLOR_STOPS);
});

test('a null value has no colour', () => {
  expect(createHeatmapScale('density').getColor(null)).toBeNull();
});

test('a higher value is darker, so the order survives without hue', () => {
  const contrasts = sampleScale(50).map((color) => getContrastRatio(color, '#FFFFFF'));
  expect(contrasts).toEqual([...contrasts].sort((first, second) => first - second));
});

test('text reaches 4.5:1 on every colour of the scale', () => {
  const contrasts = sampleScale(2000).map((fill) =>
    getContrastRatio(fill, getReadableTextColor(fill)),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
