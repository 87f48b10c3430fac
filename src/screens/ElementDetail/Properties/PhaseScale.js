import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/spacing';
import { ROOM_TEMPERATURE_K } from '../../../../constants/units';
import { formatProperty } from '../../../../utils/format/formatProperty';
import { GraphicText, Text } from '../../../components/Text';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';

const STATE_OPACITIES = { solid: 1, liquid: 0.6, gas: 0.3, unknown: 0.25 };
const AXIS_FONT_SIZE = 11;
const MARKER_WIDTH = 40;

/** A temperature axis from 0 K, divided into the `ranges` of getPhaseRanges, with 25 °C marked. */
export function PhaseScale({ ranges, color }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t, language } = useTranslation();
  const maxK = ranges[ranges.length - 1].toK;

  const formatKelvin = (temperatureK) => formatProperty('meltK', temperatureK, language);
  const getStateName = (state) => t(`property.state.${state}`);
  const getFillStyle = (state) => ({
    backgroundColor: state === 'unknown' ? theme.outline : color,
    opacity: STATE_OPACITIES[state],
  });
  const describeRange = ({ state, fromK }) =>
    t('detail.properties.stateFrom', {
      state: getStateName(state),
      temperature: formatKelvin(fromK),
    });

  return (
    <View
      accessible
      role="img"
      aria-label={ranges.map(describeRange).join('; ')}
      style={styles.scale}
    >
      <View>
        <View style={[styles.marker, { left: `${(ROOM_TEMPERATURE_K / maxK) * 100}%` }]}>
          <GraphicText size={AXIS_FONT_SIZE} weight="semiBold" color={theme.text}>
            25 °C
          </GraphicText>
          <View style={styles.markerLine} />
        </View>
        <View style={styles.track}>
          {ranges.map(({ state, fromK, toK }) => (
            <View key={state} style={[styles.range, { flex: toK - fromK }, getFillStyle(state)]} />
          ))}
        </View>
        <View style={styles.axis}>
          {[0, maxK].map((temperatureK) => (
            <GraphicText key={temperatureK} size={AXIS_FONT_SIZE} color={theme.textSecondary}>
              {formatKelvin(temperatureK)}
            </GraphicText>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        {ranges.map(({ state }) => (
          <View key={state} style={styles.legendEntry}>
            <View style={[styles.legendKey, getFillStyle(state)]} />
            <Text preset="caption" color="textSecondary">
              {getStateName(state)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scale: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  marker: { width: MARKER_WIDTH, marginLeft: -MARKER_WIDTH / 2, alignItems: 'center' },
  markerLine: { width: 2, height: 7, marginBottom: 1, backgroundColor: theme.text },
  track: { height: 14, flexDirection: 'row', gap: 2 },
  range: { minWidth: 3, borderRadius: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: SPACING.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendKey: { width: 10, height: 10, borderRadius: RADIUS.pill },
}));
