import { useState } from 'react';
import { findNodeHandle, Platform } from 'react-native';

const DIRECTIONS_BY_KEY = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};

/**
 * Makes the arrow keys move from a cell to its neighbours. Phones deliver no key events: iOS moves
 * the focus by position, and Android by the `nextFocus*` props, which `linkNeighbors` sets when the
 * cell takes the focus. `getNeighborNode(direction)` returns the host node of the cell to the
 * 'left', 'right', 'up' or 'down', or undefined at an edge.
 */
export function useArrowKeyFocus(getNeighborNode) {
  const [nextFocusProps, setNextFocusProps] = useState(null);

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
    const direction = DIRECTIONS_BY_KEY[event.nativeEvent.key];
    const neighborNode = direction && getNeighborNode(direction);
    if (!neighborNode) return;
    event.preventDefault();
    neighborNode.focus();
  }

  return { linkNeighbors, focusProps: { onKeyDown: handleKeyDown, ...nextFocusProps } };
}
