// A camera is {scale, x, y}: a point of the content appears at point × scale + (x, y) in the
// viewport. Bounds are {viewportWidth, viewportHeight, contentWidth, contentHeight, maxScale,
// bottomClearance}, where bottomClearance is the height at the bottom that controls float over.
// All lengths are points. The 'worklet' directive lets a gesture call a function on the UI thread.

export const FITTED_CAMERA = { scale: 1, x: 0, y: 0 };

function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the smallest `x` and `y` at `scale`. The largest are always 0. */
export function getMinOffsets(scale, bounds) {
  'worklet';
  return {
    x: Math.min(0, bounds.viewportWidth - bounds.contentWidth * scale),
    y: Math.min(0, bounds.viewportHeight - bounds.bottomClearance - bounds.contentHeight * scale),
  };
}

/** Returns the nearest camera that is within `bounds`. */
export function clampCamera(camera, bounds) {
  'worklet';
  const scale = clamp(camera.scale, 1, bounds.maxScale);
  const minOffsets = getMinOffsets(scale, bounds);
  return { scale, x: clamp(camera.x, minOffsets.x, 0), y: clamp(camera.y, minOffsets.y, 0) };
}

/** Multiplies the scale by `factor`, keeping the content under the viewport's `focalPoint` still. */
export function zoomCamera(camera, factor, focalPoint, bounds) {
  'worklet';
  const scale = clamp(camera.scale * factor, 1, bounds.maxScale);
  const appliedFactor = scale / camera.scale;
  const x = focalPoint.x - (focalPoint.x - camera.x) * appliedFactor;
  const y = focalPoint.y - (focalPoint.y - camera.y) * appliedFactor;
  return clampCamera({ scale, x, y }, bounds);
}

/** Pans as little as possible to show `rect`, `{x, y, width, height}` in content coordinates. */
export function revealRect(camera, rect, bounds) {
  const { scale } = camera;
  const x = clamp(camera.x, -rect.x * scale, bounds.viewportWidth - (rect.x + rect.width) * scale);
  const clearHeight = bounds.viewportHeight - bounds.bottomClearance;
  const y = clamp(camera.y, -rect.y * scale, clearHeight - (rect.y + rect.height) * scale);
  return clampCamera({ scale, x, y }, bounds);
}

/** Returns the camera at `scale` that has the content's `point` in the middle of the viewport. */
export function centerOnPoint(point, scale, bounds) {
  const x = bounds.viewportWidth / 2 - point.x * scale;
  const y = bounds.viewportHeight / 2 - point.y * scale;
  return clampCamera({ scale, x, y }, bounds);
}
