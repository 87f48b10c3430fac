import { classifySolubility } from './classifySolubility';

test.each([
  [0.1, 'soluble'],
  [0.0999, 'slight'],
  [0.001, 'slight'],
  [0.000999, 'insoluble'],
])('%d mol/L is %s', (molarSolubility, expectedClass) => {
  expect(classifySolubility(molarSolubility)).toBe(expectedClass);
});
