import { formatDecayMode } from './formatDecayMode';

describe('formatDecayMode', () => {
  test.each([
    ['B-', 'β⁻'],
    ['B+', 'β⁺'],
    ['EC', 'EC'],
    ['A', 'α'],
    ['SF', 'SF'],
    ['B-n', 'β⁻n'],
    ['B+pA', 'β⁺pα'],
    ['2B-', '2β⁻'],
    ['2p', '2p'],
    ['14C', '¹⁴C'],
    ['24Ne+26Ne', '²⁴Ne+²⁶Ne'],
  ])('typesets %s as %s', (mode, expectedText) => {
    expect(formatDecayMode(mode)).toBe(expectedText);
  });
});
