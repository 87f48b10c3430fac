import { getNuclide, getNuclides } from '../dataset/nuclides';
import { getDaughter } from './getDaughter';
import { getChainCells, getDecayChain } from './getDecayChain';

const MAX_STEP_COUNT = 30;

// Bounded, unlike getDecayChain, so that a cycle in the data fails the test instead of hanging it.
function hasFiniteChain(nuclide, remainingStepCount = MAX_STEP_COUNT) {
  const daughter = getDaughter(nuclide);
  const nextNuclide = daughter && getNuclide(daughter.z, daughter.massNumber);
  if (!nextNuclide) return true;
  return remainingStepCount > 0 && hasFiniteChain(nextNuclide, remainingStepCount - 1);
}

describe('getDecayChain', () => {
  test.each([
    ['U-238 ends at Pb-206', 92, 238, 206, 14],
    ['U-235 ends at Pb-207', 92, 235, 207, 11],
    ['Th-232 ends at Pb-208', 90, 232, 208, 10],
  ])('%s', (_, z, massNumber, finalMassNumber, decayCount) => {
    const { steps, ending } = getDecayChain(getNuclide(z, massNumber));
    expect(ending).toBe('stable');
    expect(steps.slice(decayCount)).toEqual([
      { nuclide: getNuclide(82, finalMassNumber), branch: null },
    ]);
  });

  test('gives each step of the thorium series its own decay', () => {
    const { steps } = getDecayChain(getNuclide(90, 232));
    const modes = steps.slice(0, -1).map(({ branch }) => branch.mode);
    expect(modes.join(' ')).toBe('A B- B- A A A A B- B- A');
  });

  test('continues through Bi-209: Np-237 ends at Tl-205', () => {
    const { steps } = getDecayChain(getNuclide(93, 237));
    expect(steps.at(-1).nuclide).toBe(getNuclide(81, 205));
  });

  test('a stable nuclide is a chain of one step', () => {
    const nuclide = getNuclide(26, 56);
    expect(getDecayChain(nuclide)).toEqual({
      steps: [{ nuclide, branch: null }],
      ending: 'stable',
      unknownDaughter: null,
    });
  });

  test('Og-294 ends in fission', () => {
    const { steps, ending } = getDecayChain(getNuclide(118, 294));
    expect([ending, steps.at(-1).branch.mode]).toEqual(['fission', 'SF']);
  });

  test('Na-39 ends at the undiscovered Mg-39', () => {
    expect(getDecayChain(getNuclide(11, 39))).toMatchObject({
      ending: 'unknown',
      unknownDaughter: { z: 12, massNumber: 39 },
    });
  });

  test('the chain of every nuclide terminates', () => {
    expect(getNuclides().filter((nuclide) => !hasFiniteChain(nuclide))).toEqual([]);
  });
});

test('getChainCells ends at the cell of an undiscovered daughter', () => {
  expect(getChainCells(getDecayChain(getNuclide(99, 241)))).toEqual([
    { z: 99, n: 142 },
    { z: 97, n: 140 },
  ]);
});
