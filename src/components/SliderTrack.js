import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { GraphicText } from './Text';
import { useSliderGestures } from './useSliderGestures';

const THUMB_SIZE = 26;
const THUMB_RADIUS = THUMB_SIZE / 2;
const RAIL_HEIGHT = 6;
const RAIL_MARGIN = (MIN_TARGET_SIZE - RAIL_HEIGHT) / 2;
const TICK_FONT_SIZE = 10;
const TICK_WIDTH = 44;

/** The part of a Slider that takes drags and taps: its chart, rail, thumb and tick labels. */
export function SliderTrack({ values, value, ticks, chart, onChange, testID }) {
  const styles = useStyles();
  const theme = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const trackWidth = size ? size.width - THUMB_SIZE : 0;
  const { gesture, dragFraction } = useSliderGestures({
    values,
    trackStart: THUMB_RADIUS,
    trackWidth,
    onChange,
    testID,
  });

  const getOffset = (trackValue) => (values.indexOf(trackValue) / (values.length - 1)) * trackWidth;
  const valueOffset = getOffset(value);
  // The thumb follows a drag on the UI thread, however long the new value takes to render.
  const fillStyle = useAnimatedStyle(() => ({
    width: dragFraction.get() === null ? valueOffset : dragFraction.get() * trackWidth,
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.target} onLayout={handleLayout}>
        {chart && <View style={styles.chart}>{chart}</View>}
        <View style={styles.rail}>
          <Animated.View style={[styles.fill, fillStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
        {ticks.map((tick) => (
          <GraphicText
            key={tick.value}
            size={TICK_FONT_SIZE}
            color={theme.textSecondary}
            style={[styles.tick, { left: getOffset(tick.value) }]}
          >
            {tick.label}
          </GraphicText>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: { paddingBottom: SPACING.sm },
  chart: { marginHorizontal: THUMB_RADIUS, marginTop: SPACING.sm, marginBottom: 2 - RAIL_MARGIN },
  rail: {
    height: RAIL_HEIGHT,
    marginHorizontal: THUMB_RADIUS,
    marginVertical: RAIL_MARGIN,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.separator,
  },
  fill: { height: RAIL_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: theme.accent },
  thumb: {
    position: 'absolute',
    top: RAIL_HEIGHT / 2 - THUMB_RADIUS,
    right: -THUMB_RADIUS,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_RADIUS,
    borderWidth: 3,
    borderColor: theme.surface,
    backgroundColor: theme.accent,
  },
  tick: {
    position: 'absolute',
    bottom: SPACING.xs,
    width: TICK_WIDTH,
    marginLeft: THUMB_RADIUS - TICK_WIDTH / 2,
    textAlign: 'center',
  },
}));
