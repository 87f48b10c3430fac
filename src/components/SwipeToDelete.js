import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '../../constants/spacing';
import { useMotionConfig } from '../hooks/useMotionConfig';
import { PressGuardContext, usePressGuard } from '../hooks/usePressGuard';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;

/** Calls `onDelete` when its row is swiped to the left. Give the row a delete button as well. */
export function SwipeToDelete({ onDelete, testID, style, children }) {
  const styles = useStyles();
  const theme = useTheme();
  const motionConfig = useMotionConfig();
  const pressGuard = usePressGuard();
  const { startDrag, endDrag } = pressGuard;
  const offset = useSharedValue(0);

  const swipe = usePanGesture({
    testID,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: startDrag,
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      endDrag();
      if (!canceled && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      else offset.set(withTiming(0, motionConfig));
    },
  });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const underlayStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.underlay, underlayStyle]}>
          <Icon name="trash-outline" color={theme.surface} />
        </Animated.View>
        <Animated.View style={[styles.row, style, rowStyle]}>
          <PressGuardContext value={pressGuard}>{children}</PressGuardContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((theme) => ({
  underlay: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: theme.danger,
  },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: theme.surface },
}));
