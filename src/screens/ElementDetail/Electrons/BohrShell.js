import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';

const FULL_TURN_DEG = 360;
const REPEAT_FOREVER = -1;

function createDiscPath({ x, y }, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** One orbit and its electrons. It is drawn once; the UI thread rotates the whole view. */
export function BohrShell({ orbit, electronRadius, color, periodMs, isRotating }) {
  const theme = useTheme();
  const angleDeg = useSharedValue(0);

  useEffect(() => {
    if (!isRotating) return undefined;
    // `isRotating` already follows the app's reduced-motion setting, which overrides the system's.
    const reduceMotion = ReduceMotion.Never;
    const config = { duration: periodMs, easing: Easing.linear, reduceMotion };
    const turn = withTiming(angleDeg.get() + FULL_TURN_DEG, config);
    angleDeg.set(withRepeat(turn, REPEAT_FOREVER, false, undefined, reduceMotion));
    return () => cancelAnimation(angleDeg);
  }, [angleDeg, isRotating, periodMs]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));

  const extent = Math.ceil(orbit.radius + electronRadius);
  const side = 2 * extent;
  return (
    <Animated.View testID="bohr-shell" style={[styles.shell, rotationStyle]}>
      <Svg width={side} height={side} viewBox={`${-extent} ${-extent} ${side} ${side}`}>
        <Circle r={orbit.radius} fill="none" stroke={theme.outline} strokeOpacity={0.55} />
        <Path
          d={orbit.electrons.map((electron) => createDiscPath(electron, electronRadius)).join('')}
          fill={color}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shell: { position: 'absolute' },
});
