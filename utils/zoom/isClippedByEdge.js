/**
 * Returns whether a span of `length` around `center` is partly inside and partly outside a viewport
 * that reaches from 0 to `viewportLength`. All values are points.
 */
export function isClippedByEdge(center, length, viewportLength) {
  return [0, viewportLength].some((edge) => Math.abs(center - edge) < length / 2);
}
