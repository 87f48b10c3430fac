import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampCamera, getMinOffsets, zoomCamera } from '../../../utils/zoom/camera';
import { useMotionConfig } from '../../hooks/useMotionConfig';

const MIN_PAN_DISTANCE = 8;
const DECELERATION = 0.995;

/** Returns the pinch and pan of a ZoomableView. They reach React only when a movement ends. */
export function useZoomGestures({ bounds, liveCamera, settleCamera }, pressGuard, testID) {
  const { reduceMotion } = useMotionConfig();
  const { startDrag, endDrag } = pressGuard;
  const decayingAxisCount = useSharedValue(0);

  function startDecay(offset, velocity, minOffset) {
    'worklet';
    const config = { velocity, clamp: [minOffset, 0], deceleration: DECELERATION, reduceMotion };
    offset.set(
      withDecay(config, (isFinished) => {
        'worklet';
        if (!isFinished) return;
        decayingAxisCount.set(decayingAxisCount.get() - 1);
        if (decayingAxisCount.get() === 0) scheduleOnRN(settleCamera, liveCamera.read());
      }),
    );
  }

  const pan = usePanGesture({
    testID: `${testID}-pan`,
    minDistance: MIN_PAN_DISTANCE,
    averageTouches: true,
    onActivate: startDrag,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = liveCamera.read();
      liveCamera.write(clampCamera({ scale, x: x + changeX, y: y + changeY }, bounds));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      endDrag();
      const minOffsets = getMinOffsets(liveCamera.scale.get(), bounds);
      decayingAxisCount.set(2);
      startDecay(liveCamera.x, velocityX, minOffsets.x);
      startDecay(liveCamera.y, velocityY, minOffsets.y);
    },
  });

  const pinch = usePinchGesture({
    testID: `${testID}-pinch`,
    onActivate: startDrag,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      liveCamera.write(
        zoomCamera(liveCamera.read(), scaleChange, { x: focalX, y: focalY }, bounds),
      );
    },
    onDeactivate: () => {
      'worklet';
      endDrag();
      scheduleOnRN(settleCamera, liveCamera.read());
    },
  });

  return useSimultaneousGestures(pan, pinch);
}
