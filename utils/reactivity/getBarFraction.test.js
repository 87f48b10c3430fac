import { MIN_BAR_FRACTION, REACTIVITY_SERIES } from '../../constants/reactivity';
import { getReductionPotentials } from '../dataset/reductionPotentials';
import { getBarFraction } from './getBarFraction';

describe.each(REACTIVITY_SERIES)('%s series', (series) => {
  const fractions = getReductionPotentials(series).map(getBarFraction);

  test('spans from the full bar to the visible minimum', () => {
    expect([fractions[0], fractions.at(-1)]).toEqual([1, MIN_BAR_FRACTION]);
  });

  test('decreases with every rank', () => {
    fractions
      .slice(1)
      .forEach((fraction, index) => expect(fraction).toBeLessThan(fractions[index]));
  });
});

test('is linear in the potential', () => {
  // Midway between F2 (2.866 V) and I2 (0.5355 V).
  const fraction = getBarFraction({ series: 'halogen', e0V: 1.70075 });
  expect(fraction).toBeCloseTo((1 + MIN_BAR_FRACTION) / 2, 6);
});
