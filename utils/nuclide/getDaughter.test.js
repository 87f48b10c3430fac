import { getNuclide } from '../dataset/nuclides';
import { getDaughter } from './getDaughter';

describe('getDaughter', () => {
  test.each([
    ['alpha decay: U-238 to Th-234', [92, 238], [90, 234]],
    ['beta-minus decay: C-14 to N-14', [6, 14], [7, 14]],
    ['beta-plus decay: F-18 to O-18', [9, 18], [8, 18]],
    ['electron capture: Be-7 to Li-7', [4, 7], [3, 7]],
    ['double beta decay: Te-128 to Xe-128', [52, 128], [54, 128]],
    ['neutron emission: He-5 to He-4', [2, 5], [2, 4]],
    ['two-proton emission: Be-6 to He-4', [4, 6], [2, 4]],
    ['delayed neutron emission: Li-11 to Be-10', [3, 11], [4, 10]],
    ['delayed proton emission: Ne-17 to O-16', [10, 17], [8, 16]],
    ['delayed alpha emission: B-8 to He-4', [5, 8], [2, 4]],
  ])('follows %s', (_, parent, [z, massNumber]) => {
    expect(getDaughter(getNuclide(...parent))).toEqual({ z, massNumber });
  });

  test.each([
    ['the stable Fe-56', 26, 56],
    ['the fission of Cf-254', 98, 254],
  ])('returns null for %s', (_, z, massNumber) => {
    expect(getDaughter(getNuclide(z, massNumber))).toBeNull();
  });
});
