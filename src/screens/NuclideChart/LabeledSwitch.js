import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../constants/spacing';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMotionConfig } from '../../hooks/useMotionConfig';
import { createThemedStyles } from '../../hooks/useTheme';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** A switch whose label is a part of its target. */
export function LabeledSwitch({ label, isOn, onChange }) {
  const styles = useStyles();
  const motionConfig = useMotionConfig();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, motionConfig) }],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Text preset="chip" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'right' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.outline,
  },
  activeTrack: { backgroundColor: theme.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.onAccent,
  },
}));
