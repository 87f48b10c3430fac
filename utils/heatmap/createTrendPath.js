import { getElements } from '../dataset/elements';

/**
 * Returns the SVG path of the element field `property` against atomic number, with a break at each
 * null value. `getX(z)` and `getY(value)` give the coordinates.
 */
export function createTrendPath(property, getX, getY) {
  return getElements()
    .map((element, index, elements) => {
      if (element[property] === null) return '';
      const point = `${getX(element.z).toFixed(1)} ${getY(element[property]).toFixed(1)}`;
      const isConnected = index > 0 && elements[index - 1][property] !== null;
      // The zero-length line draws a value that has no neighbour as a dot, given round caps.
      return isConnected ? `L${point}` : `M${point}h0`;
    })
    .join('');
}
