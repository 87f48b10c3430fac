import { useCallback, useState } from 'react';

import { getSpectralLines, getVisibleLines } from '../../../utils/dataset/spectralLines';
import { getStrongestLines } from '../../../utils/spectrum/selectLines';

function createDefaultSelection(z) {
  const lines = getVisibleLines(z).length > 0 ? getVisibleLines(z) : getSpectralLines(z);
  const [line = null] = getStrongestLines(lines, 1);
  return { z, line };
}

/**
 * Holds the one or two shown `atomicNumbers`, and the `selection` `{z, line}`: the element whose
 * lines are listed and its selected line, which is null for an element with no data.
 */
export function useSpectraSelection(initialZ) {
  const [atomicNumbers, setAtomicNumbers] = useState([initialZ]);
  const [selection, setSelection] = useState(() => createDefaultSelection(initialZ));
  const selectLine = useCallback((z, line) => setSelection({ z, line }), []);

  function selectElement(z) {
    if (z !== selection.z) setSelection(createDefaultSelection(z));
  }

  function setElementAt(index, z) {
    const nextAtomicNumbers = [...atomicNumbers];
    nextAtomicNumbers[index] = z;
    setAtomicNumbers(nextAtomicNumbers);
    selectElement(z);
  }

  function removeSecondElement() {
    setAtomicNumbers([atomicNumbers[0]]);
    selectElement(atomicNumbers[0]);
  }

  return { atomicNumbers, selection, selectLine, selectElement, setElementAt, removeSecondElement };
}
