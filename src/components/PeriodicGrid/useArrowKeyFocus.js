import { useState } from 'react';
import { findNodeHandle, Platform } from 'react-native';

import { getGridNeighbors } from '../../../utils/grid/gridOrder';

const DIRECTIONS_BY_KEY = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};

/**
 * Makes the arrow keys move from a cell to its neighbours. Phones deliver no key events: iOS moves
 * the focus by position, and Android by the `nextFocus*` props, which `linkNeighbors` sets when the
 * cell takes the focus. `cellNodesByZ` maps each atomic number to its cell's host node.
 */
export function useArrowKeyFocus(element, cellNodesByZ) {
  const [nextFocusProps, setNextFocusProps] = useState(null);

  function getNeighborNode(direction) {
    return cellNodesByZ.get(getGridNeighbors(element)[direction]?.z);
  }

  function linkNeighbors() {
    if (Platform.OS !== 'android') return;
    const getHandle = (direction) => findNodeHandle(getNeighborNode(direction)) ?? undefined;
    setNextFocusProps({
      nextFocusLeft: getHandle('left'),
      nextFocusRight: getHandle('right'),
      nextFocusUp: getHandle('up'),
      nextFocusDown: getHandle('down'),
    });
  }

  function handleKeyDown(event) {
    const neighborNode = getNeighborNode(DIRECTIONS_BY_KEY[event.nativeEvent.key]);
    if (!neighborNode) return;
    event.preventDefault();
    neighborNode.focus();
  }

  return { linkNeighbors, focusProps: { onKeyDown: handleKeyDown, ...nextFocusProps } };
}
