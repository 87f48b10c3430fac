import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { IconButton } from './IconButton';
import { SliderTrack } from './SliderTrack';
import { Text } from './Text';

const STEP_COUNTS_BY_KEY = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};
const STEP_COUNTS_BY_ACTION = { decrement: -1, increment: 1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_COUNTS_BY_ACTION).map((name) => ({ name }));

/**
 * Chooses one of the ascending `values`, which are equally spaced on the track whatever their
 * differences. `valueText` is what a screen reader says for `value`. `ticks`, each
 * `{value, label}`, are shown below the track, and `chart` is a node drawn above it. `isStacked`
 * puts the buttons on a line of their own, which gives the track the whole of a narrow panel.
 *
 * Phones deliver no key events, so the − and + buttons are the keyboard's way to step there.
 */
export function Slider({
  label,
  decrementLabel,
  incrementLabel,
  values,
  value,
  valueText,
  ticks,
  chart,
  isStacked = false,
  onChange,
  testID,
}) {
  const styles = useStyles();
  const theme = useTheme();
  const { language } = useTranslation();
  const index = values.indexOf(value);
  const lastIndex = values.length - 1;

  function stepBy(stepCount) {
    onChange(values[Math.min(lastIndex, Math.max(0, index + stepCount))]);
  }

  function handleKeyDown(event) {
    const stepCount = STEP_COUNTS_BY_KEY[event.nativeEvent.key];
    if (stepCount === undefined) return;
    event.preventDefault();
    stepBy(stepCount);
  }

  const decrementButton = (
    <IconButton
      icon="remove-circle-outline"
      size={26}
      color={theme.accent}
      label={decrementLabel}
      isDisabled={index === 0}
      onPress={() => stepBy(-1)}
    />
  );
  const incrementButton = (
    <IconButton
      icon="add-circle-outline"
      size={26}
      color={theme.accent}
      label={incrementLabel}
      isDisabled={index === lastIndex}
      onPress={() => stepBy(1)}
    />
  );
  const track = (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={values[0]}
      aria-valuemax={values[lastIndex]}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityLanguage={language}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        stepBy(STEP_COUNTS_BY_ACTION[nativeEvent.actionName])
      }
      onKeyDown={handleKeyDown}
      style={[styles.slider, isStacked ? styles.stackedSlider : styles.inlineSlider]}
    >
      <SliderTrack
        values={values}
        value={value}
        ticks={ticks}
        chart={chart}
        onChange={onChange}
        testID={testID}
      />
    </View>
  );

  if (isStacked) {
    return (
      <View style={styles.card}>
        {track}
        <View style={styles.buttonRow}>
          {decrementButton}
          <Text aria-hidden preset="captionStrong" style={styles.valueText}>
            {valueText}
          </Text>
          {incrementButton}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.card, styles.inlineCard]}>
      {decrementButton}
      {track}
      {incrementButton}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: theme.surface,
  },
  inlineCard: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  slider: { borderRadius: RADIUS.sm },
  // The tick labels hang below the line that the track shares with the buttons.
  inlineSlider: { flex: 1, marginBottom: -SPACING.sm },
  stackedSlider: { marginHorizontal: SPACING.sm },
  buttonRow: { flexDirection: 'row', alignItems: 'center' },
  valueText: { flex: 1, textAlign: 'center' },
}));
