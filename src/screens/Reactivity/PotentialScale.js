import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getReductionPotentials } from '../../../utils/dataset/reductionPotentials';
import { addPlusSign, formatNumber } from '../../../utils/format/formatNumber';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { spreadLabels } from '../../../utils/layout/spreadLabels';
import { GraphicText } from '../../components/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const MAX_POTENTIAL_V = 3.4;
const LABELED_POTENTIALS_V = [-3, -2, -1, 0, 1, 2, 3];
const LABEL_WIDTH = 32;
const AXIS_TOP = 20;
const AXIS_HEIGHT = 18;
const AXIS_Y = AXIS_HEIGHT / 2;

function ScaleContent({ width, selectedEntries }) {
  const theme = useTheme();
  const { language } = useTranslation();
  const getX = (potentialV) => (width / 2) * (1 + potentialV / MAX_POTENTIAL_V);
  const tickPath = getReductionPotentials(selectedEntries[0]?.series ?? 'metal')
    .map(({ e0V }) => `M${getX(e0V)} ${AXIS_Y - 5}v10`)
    .join('');
  const markedEntries = [...selectedEntries].sort((first, second) => first.e0V - second.e0V);
  const markerXs = markedEntries.map(({ e0V }) => getX(e0V));
  const labelXs = spreadLabels(markerXs, LABEL_WIDTH, width);

  return (
    <>
      {markedEntries.map(({ z, species }, index) => (
        <GraphicText
          key={z}
          size={15}
          weight="bold"
          color={theme.accent}
          style={[styles.label, { top: 0, left: labelXs[index] }]}
        >
          {typesetFormula(species)}
        </GraphicText>
      ))}
      <Svg width={width} height={AXIS_HEIGHT}>
        <Path d={`M0 ${AXIS_Y}H${width}${tickPath}`} stroke={theme.outline} />
        {markerXs.length === 2 && (
          <Path
            d={`M${markerXs[0]} ${AXIS_Y}H${markerXs[1]}`}
            stroke={theme.accent}
            strokeWidth={5}
          />
        )}
        {markerXs.map((x) => (
          <Circle key={x} cx={x} cy={AXIS_Y} r={6} fill={theme.accent} />
        ))}
      </Svg>
      {LABELED_POTENTIALS_V.map((potentialV) => (
        <GraphicText
          key={potentialV}
          size={12}
          color={theme.textSecondary}
          style={[styles.label, { bottom: 0, left: getX(potentialV) }]}
        >
          {`${addPlusSign(potentialV, formatNumber(potentialV, language))}\u00A0V`}
        </GraphicText>
      ))}
    </>
  );
}

/** An E° axis with a tick for each entry of the series. The span of a selected pair is E°cell. */
export function PotentialScale({ selectedEntries }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reactivity.scaleLabel')}
      onLayout={handleLayout}
      style={styles.scale}
    >
      {size && <ScaleContent width={size.width} selectedEntries={selectedEntries} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: 56, paddingTop: AXIS_TOP },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
