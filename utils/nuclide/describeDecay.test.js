import { getNuclide, getNuclides } from '../dataset/nuclides';
import { getTranslator } from '../dataset/translations';
import {
  describeBranches,
  describeChain,
  describeNuclide,
  formatDominantMode,
} from './describeDecay';
import { getDecayChain } from './getDecayChain';

const t = getTranslator('en');
const normalizeSpaces = (text) => text.replace(/\u00A0/g, ' ');

test('only the stable nuclides have "stable" as their mode', () => {
  const nuclides = getNuclides();
  expect(nuclides.filter((nuclide) => formatDominantMode(nuclide, t) === 'stable')).toEqual(
    nuclides.filter((nuclide) => nuclide.halfLifeKind === 'stable'),
  );
});

describe('describeBranches', () => {
  test.each([
    ['names the product of the dominant branch', 19, 40, 'β⁻ 89.28% → ⁴⁰Ca', 'β⁺ 10.72%'],
    ['has no other branch for a single decay', 6, 14, 'β⁻ 100% → ¹⁴N', null],
    [
      'keeps the unobserved branch of a stable nuclide',
      82,
      208,
      'none observed',
      'α (not observed)',
    ],
  ])('%s', (_, z, massNumber, expectedDominant, expectedOthers) => {
    const { dominant, others } = describeBranches(getNuclide(z, massNumber), t, 'en');
    expect([normalizeSpaces(dominant), others && normalizeSpaces(others)]).toEqual([
      expectedDominant,
      expectedOthers,
    ]);
  });

  test('names no product for fission', () => {
    expect(describeBranches(getNuclide(112, 282), t, 'en').dominant).toMatch(/^SF[^→]*$/);
  });
});

test.each([
  [26, 56, 'Iron-56, stable'],
  [6, 14, 'Carbon-14, half-life 5700 years, β⁻ decay'],
  [3, 12, 'Lithium-12, half-life not determined, n decay'],
])('describeNuclide(%i, %i) is "%s"', (z, massNumber, expected) => {
  expect(describeNuclide(getNuclide(z, massNumber), t, 'en')).toBe(expected);
});

test.each([
  [92, 238, 'Ends at stable ²⁰⁶Pb after 14 decays.'],
  [6, 14, 'Ends at stable ¹⁴N after 1 decay.'],
  [118, 294, 'Ends in the fission of ²⁸²Cn, which has no single product.'],
  [101, 245, 'Leads to ²³⁷Bk, which NUBASE2020 does not list as discovered.'],
])('the chain of (%i, %i) is summarised as "%s"', (z, massNumber, expected) => {
  expect(describeChain(getDecayChain(getNuclide(z, massNumber)), t).summary).toBe(expected);
});
