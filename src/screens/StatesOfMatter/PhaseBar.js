import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../constants/spacing';
import { STATE_COLORS } from '../../../constants/stateColors';
import { STATES } from '../../../constants/statesOfMatter';
import { getStateAtTemperature } from '../../../utils/element/getStateAtTemperature';
import { getTemperatureSteps } from '../../../utils/states/getTemperatureSteps';
import { useTheme, useThemeVariant } from '../../hooks/useTheme';

const BAR_HEIGHT = 10;
const MARKER_WIDTH = 3;
const MARKER_OVERHANG = 4;

/**
 * The element's states along the slider's scale, with a marker at `temperatureK`. It is decorative:
 * the card gives the same transitions as text.
 */
export function PhaseBar({ element, temperatureK }) {
  const theme = useTheme();
  const stateColors = useThemeVariant(STATE_COLORS);
  const stepsK = getTemperatureSteps();
  const stepStates = stepsK.map((stepK) => getStateAtTemperature(element, stepK));
  const markerFraction = (stepsK.indexOf(temperatureK) + 0.5) / stepsK.length;

  return (
    <View aria-hidden>
      <View style={styles.bar}>
        {STATES.map((state) => (
          <View
            key={state}
            style={{
              flexGrow: stepStates.filter((stepState) => stepState === state).length,
              backgroundColor: stateColors[state].fill,
            }}
          />
        ))}
      </View>
      <View
        style={[styles.marker, { left: `${markerFraction * 100}%`, backgroundColor: theme.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADIUS.pill,
  },
});
