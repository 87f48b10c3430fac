import { renderHook } from '@testing-library/react-native';

import { getNuclide } from '../../../utils/dataset/nuclides';
import { useNuclideSelection } from './useNuclideSelection';

const renderSelection = (params) => renderHook(useNuclideSelection, { initialProps: params });

test.each([
  ['no params select U-238 and leave the chart fitted', undefined, [92, 238], 'default'],
  ['z and massNumber go to that nuclide', { z: 6, massNumber: 14 }, [6, 14], 'goTo'],
  ["z alone goes to the element's principal isotope", { z: 26 }, [26, 56], 'goTo'],
])('%s', async (_, params, expectedNuclide, cause) => {
  const { result } = await renderSelection(params);
  expect(result.current.lastChange).toEqual({ nuclide: getNuclide(...expectedNuclide), cause });
});

test('new params replace the selection', async () => {
  const { result, rerender } = await renderSelection({ z: 6, massNumber: 14 });
  await rerender({ z: 8, massNumber: 18 });
  expect(result.current.lastChange).toEqual({ nuclide: getNuclide(8, 18), cause: 'goTo' });
});
