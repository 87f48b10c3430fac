import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_CELL_WIDTH } from '../../../constants/nuclideChart';
import { getCellCenter } from '../../../utils/nuclide/chartLayout';
import { getCameraView, getFramingView } from '../../../utils/nuclide/chartView';
import { getChainCells } from '../../../utils/nuclide/getDecayChain';
import { centerOnPoint, FITTED_CAMERA } from '../../../utils/zoom/camera';
import { useZoom } from '../../components/ZoomableView/useZoom';

/** Returns the view that the selection's last change asks for, or null to leave the camera. */
function getRequestedView({ nuclide, chain, isChainShown, lastChange }, layout, scale) {
  const { cause } = lastChange;
  if (cause === 'tap') return null;
  if (isChainShown) return getFramingView(getChainCells(chain), layout);
  if (cause === 'goTo') return getFramingView([nuclide], layout);
  if (cause === 'step') return { center: nuclide, cellWidth: layout.cellWidth * scale };
  return null;
}

/** Returns the chart's `zoom`. It follows the selection, and keeps its view through a resize. */
export function useChartZoom(layout, selection) {
  const bounds = {
    viewportWidth: layout.width,
    viewportHeight: layout.height,
    contentWidth: layout.width,
    contentHeight: layout.height,
    maxScale: MAX_CELL_WIDTH / layout.cellWidth,
    bottomClearance: 0,
  };
  const getPoint = (view) => getCellCenter(view.center, layout);
  const getScale = (view) => view.cellWidth / layout.cellWidth;

  const [initialCamera] = useState(() => {
    const view = getRequestedView(selection, layout, FITTED_CAMERA.scale);
    return view ? centerOnPoint(getPoint(view), getScale(view), bounds) : FITTED_CAMERA;
  });
  const zoom = useZoom({ ...bounds, initialCamera });
  const previousRef = useRef({ layout, camera: zoom.camera, lastChange: selection.lastChange });

  function getNextView() {
    const previous = previousRef.current;
    if (previous.lastChange !== selection.lastChange) {
      return getRequestedView(selection, layout, zoom.camera.scale);
    }
    const isResizedWhileZoomed = previous.layout !== layout && previous.camera.scale > 1;
    return isResizedWhileZoomed ? getCameraView(previous.camera, previous.layout) : null;
  }

  const updateCamera = useEffectEvent(() => {
    const view = getNextView();
    previousRef.current = { layout, camera: zoom.camera, lastChange: selection.lastChange };
    if (view) zoom.centerOn(getPoint(view), getScale(view));
  });
  useEffect(() => updateCamera(), [layout, zoom.camera, selection.lastChange]);

  return zoom;
}
