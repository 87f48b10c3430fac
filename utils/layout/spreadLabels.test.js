import * as fc from 'fast-check';

import { spreadLabels } from './spreadLabels';

const TOLERANCE = 1e-9;
const anchorsArbitrary = fc
  .array(fc.integer({ min: 0, max: 300 }), { maxLength: 7 })
  .map((anchors) => anchors.sort((first, second) => first - second));

test('leaves labels that have room on their anchors', () => {
  expect(spreadLabels([50, 200], 40, 300)).toEqual([50, 200]);
});

test('centres a cluster of labels on its anchors', () => {
  expect(spreadLabels([150, 150], 40, 300)).toEqual([130, 170]);
});

test('keeps labels within totalWidth', () => {
  expect(spreadLabels([0, 5, 300], 40, 300)).toEqual([20, 60, 280]);
});

test('never overlaps two labels', () => {
  const property = fc.property(anchorsArbitrary, (anchors) => {
    const centers = spreadLabels(anchors, 40, 300);
    centers.slice(1).forEach((center, index) => {
      expect(center - centers[index]).toBeGreaterThan(40 - TOLERANCE);
    });
  });
  fc.assert(property, { seed: 1 });
});
