import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import { GraphicText } from '../Text';

const LABEL_LENGTH = 40;

/**
 * A pinned scale beside a ZoomableView that follows its camera. `axis` is 'x' or 'y', and each of
 * `ticks` is `{label, position, isEmphasized?}` with the position in content coordinates.
 */
export function Ruler({ zoom, axis, ticks, thickness, fontSize }) {
  const { accent, textSecondary } = useTheme();
  const { bounds } = zoom;
  const isHorizontal = axis === 'x';
  const contentLength = isHorizontal ? bounds.contentWidth : bounds.contentHeight;
  const { scale, [axis]: offset } = zoom.liveCamera;

  // The track is resized, not scaled, so that the labels spread out without stretching.
  const trackStyle = useAnimatedStyle(() => {
    const length = contentLength * scale.get();
    return isHorizontal
      ? { width: length, transform: [{ translateX: offset.get() }] }
      : { height: length, transform: [{ translateY: offset.get() }] };
  });

  const frameStyle = isHorizontal
    ? { width: bounds.viewportWidth, height: thickness }
    : { width: thickness, height: bounds.viewportHeight };
  const lineHeight = isHorizontal ? thickness : LABEL_LENGTH;

  function getLabelStyle(position) {
    const percentage = `${(position / contentLength) * 100}%`;
    return isHorizontal
      ? [styles.horizontalLabel, { left: percentage, lineHeight }]
      : [styles.verticalLabel, { top: percentage, width: thickness, lineHeight }];
  }

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <Animated.View style={[styles.track, trackStyle]}>
        {ticks.map(({ label, position, isEmphasized }) => (
          <GraphicText
            key={label}
            size={fontSize}
            weight={isEmphasized ? 'bold' : 'regular'}
            color={isEmphasized ? accent : textSecondary}
            style={getLabelStyle(position)}
          >
            {label}
          </GraphicText>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  track: { position: 'absolute', left: 0, top: 0 },
  horizontalLabel: {
    position: 'absolute',
    width: LABEL_LENGTH,
    marginLeft: -LABEL_LENGTH / 2,
    textAlign: 'center',
  },
  verticalLabel: { position: 'absolute', marginTop: -LABEL_LENGTH / 2, textAlign: 'center' },
});
