import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import {
  centerOnPoint,
  clampCamera,
  FITTED_CAMERA,
  revealRect,
  zoomCamera,
} from '../../../utils/zoom/camera';
import { useMotionConfig } from '../../hooks/useMotionConfig';

function useLiveCamera(initialCamera) {
  const scale = useSharedValue(initialCamera.scale);
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  return useMemo(
    () => ({
      scale,
      x,
      y,
      read() {
        'worklet';
        return { scale: scale.get(), x: x.get(), y: y.get() };
      },
      write(camera) {
        'worklet';
        scale.set(camera.scale);
        x.set(camera.x);
        y.set(camera.y);
      },
    }),
    [scale, x, y],
  );
}

/**
 * Holds the camera of a ZoomableView (see utils/zoom/camera.js for the parameters).
 * `liveCamera` changes on the UI thread at every frame. `camera` is React state that changes only
 * when a movement ends: draw the content for it, so that the content is sharp at rest.
 */
export function useZoom({
  viewportWidth,
  viewportHeight,
  contentWidth,
  contentHeight,
  maxScale,
  bottomClearance = 0,
  initialCamera = FITTED_CAMERA,
}) {
  const bounds = useMemo(
    () => ({
      viewportWidth,
      viewportHeight,
      contentWidth,
      contentHeight,
      maxScale,
      bottomClearance,
    }),
    [viewportWidth, viewportHeight, contentWidth, contentHeight, maxScale, bottomClearance],
  );
  const motionConfig = useMotionConfig();
  const liveCamera = useLiveCamera(initialCamera);
  const [settledCamera, settleCamera] = useState(initialCamera);
  const camera = useMemo(() => clampCamera(settledCamera, bounds), [settledCamera, bounds]);

  useEffect(() => {
    liveCamera.write(clampCamera(liveCamera.read(), bounds));
  }, [liveCamera, bounds]);

  const moveTo = useCallback(
    (target) => {
      liveCamera.scale.set(withTiming(target.scale, motionConfig));
      liveCamera.x.set(withTiming(target.x, motionConfig));
      liveCamera.y.set(withTiming(target.y, motionConfig));
      settleCamera(target);
    },
    [liveCamera, motionConfig],
  );

  const reveal = useCallback(
    (rect) => moveTo(revealRect(liveCamera.read(), rect, bounds)),
    [moveTo, liveCamera, bounds],
  );

  function zoomBy(factor) {
    // While a button's zoom is still animating, the next press continues from its target.
    const current = liveCamera.read();
    const start = current.scale === camera.scale ? current : camera;
    const center = { x: viewportWidth / 2, y: viewportHeight / 2 };
    moveTo(zoomCamera(start, factor, center, bounds));
  }

  return {
    bounds,
    camera,
    liveCamera,
    settleCamera,
    reveal,
    zoomBy,
    fit: () => moveTo(FITTED_CAMERA),
    centerOn: (point, scale) => moveTo(centerOnPoint(point, scale, bounds)),
  };
}
