import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 4;
const SCROLL_DISTANCE = 12;

/**
 * Returns the drag and tap `gesture` of a slider whose track starts at `trackStart` and is
 * `trackWidth` long (points). `dragFraction` is the pointer's position on the track (0 to 1)
 * during a drag, and otherwise null.
 */
export function useSliderGestures({ values, trackStart, trackWidth, onChange, testID }) {
  const dragFraction = useSharedValue(null);

  function getFraction(x) {
    'worklet';
    return Math.min(1, Math.max(0, (x - trackStart) / trackWidth));
  }

  function selectValueAt({ x }) {
    'worklet';
    scheduleOnRN(onChange, values[Math.round(getFraction(x) * (values.length - 1))]);
  }

  function followPointer(event) {
    'worklet';
    dragFraction.set(getFraction(event.x));
    selectValueAt(event);
  }

  const pan = usePanGesture({
    testID: `${testID}-pan`,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onActivate: followPointer,
    onUpdate: followPointer,
    onDeactivate: () => {
      'worklet';
      dragFraction.set(null);
    },
  });
  const tap = useTapGesture({
    testID: `${testID}-tap`,
    maxDistance: SCROLL_DISTANCE,
    onActivate: selectValueAt,
  });

  return { gesture: useCompetingGestures(pan, tap), dragFraction };
}
