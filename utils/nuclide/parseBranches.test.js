import * as fc from 'fast-check';

import { BRANCH_MODES } from '../../constants/decayBranches';
import { parseBranches } from './parseBranches';

describe('parseBranches', () => {
  test.each([
    ['A=1.80', 'equal', 1.8, '1.80'],
    ['A~100', 'approximate', 100, '100'],
    ['A#8.3', 'estimated', 8.3, '8.3'],
    ['A<4e-12', 'lessThan', 4e-12, '4e-12'],
    ['A>50', 'greaterThan', 50, '50'],
    ['A=?', 'unquantified', null, null],
    ['A?', 'unobserved', null, null],
  ])('reads %s as %s', (text, relation, ratioPct, ratioText) => {
    expect(parseBranches(text)).toEqual([{ mode: 'A', relation, ratioPct, ratioText }]);
  });

  test('reads empty text as no branches', () => {
    expect(parseBranches('')).toEqual([]);
  });

  test.each(['A', 'A=', 'A=-1', 'A?5', 'X=100', 'toString=100'])('refuses %s', (text) => {
    expect(() => parseBranches(text)).toThrow(`"${text}" is not a decay branch`);
  });

  test('keeps the modes and ratios of any list, in order', () => {
    const branchArbitrary = fc.record({
      mode: fc.constantFrom(...Object.keys(BRANCH_MODES)),
      ratioPct: fc.double({ min: 1e-15, max: 100, noNaN: true }),
    });
    const property = fc.property(fc.array(branchArbitrary), (branches) => {
      const text = branches.map(({ mode, ratioPct }) => `${mode}=${ratioPct}`).join(';');
      expect(parseBranches(text)).toMatchObject(branches);
    });
    fc.assert(property, { seed: 1 });
  });
});
