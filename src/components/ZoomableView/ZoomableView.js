import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PressGuardContext, usePressGuard } from '../../hooks/usePressGuard';
import { useZoomGestures } from './useZoomGestures';

/**
 * A viewport with pinch, pan and momentum for the `zoom` of `useZoom`. Its children are laid out in
 * content coordinates, at scale 1; wrap them in a SharpLayer to keep them sharp when zoomed.
 */
export function ZoomableView({ zoom, testID, children, ...props }) {
  const { viewportWidth, viewportHeight, contentWidth, contentHeight } = zoom.bounds;
  const { scale, x, y } = zoom.liveCamera;
  const pressGuard = usePressGuard();
  const gesture = useZoomGestures(zoom, pressGuard, testID);
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID={testID}
        style={[styles.viewport, { width: viewportWidth, height: viewportHeight }]}
        {...props}
      >
        <Animated.View
          style={[styles.layer, { width: contentWidth, height: contentHeight }, cameraStyle]}
        >
          <PressGuardContext value={pressGuard}>{children}</PressGuardContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/**
 * Holds children that are drawn at their on-screen size for `camera`. It undoes that camera, so at
 * rest the two transforms cancel and nothing is resampled. Both the drawing and this transform
 * change in one React commit, so no frame shows one without the other.
 */
export function SharpLayer({ camera, width, height, children }) {
  const transform = [
    { scale: 1 / camera.scale },
    { translateX: -camera.x },
    { translateY: -camera.y },
  ];
  return <View style={[styles.layer, { width, height, transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  // A browser scrolls a box whose overflow is hidden when something inside it takes the focus.
  viewport: { overflow: Platform.select({ web: 'clip', default: 'hidden' }) },
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
