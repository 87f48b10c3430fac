import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getVisibleLines } from '../../../utils/dataset/spectralLines';
import { formatFixed } from '../../../utils/format/formatNumber';
import { getBandFraction } from '../../../utils/spectrum/getBandFraction';
import { getStrongestLines } from '../../../utils/spectrum/selectLines';
import { spreadLabels } from '../../../utils/layout/spreadLabels';
import { GraphicText } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const LABELED_LINE_COUNT = 4;
const MIN_LABELED_INTENSITY = 0.05;
const LABEL_WIDTH_EM = 3.4;
const LABEL_HEIGHT_EM = 1.3;
const LEADER_HEIGHT = 10;

function layOutLabels(z, labelWidth, totalWidth) {
  const lines = getStrongestLines(getVisibleLines(z), LABELED_LINE_COUNT)
    .filter((line) => line.relIntensity >= MIN_LABELED_INTENSITY)
    .sort((first, second) => first.wavelengthNm - second.wavelengthNm);
  const anchors = lines.map((line) => getBandFraction(line.wavelengthNm) * totalWidth);
  const centers = spreadLabels(anchors, labelWidth, totalWidth);
  return lines.map((line, index) => ({ line, anchor: anchors[index], center: centers[index] }));
}

function getLeaderPath({ center, anchor }) {
  return `M${center} 0L${anchor} ${LEADER_HEIGHT}`;
}

/**
 * Goes over a Spectrum of `width` points: the wavelengths of the strongest lines, each with a
 * leader to its line. The Spectrum's text alternative has the same values.
 */
export function LineLabels({ z, width, fontSize, selectedLine }) {
  const theme = useTheme();
  const { language } = useTranslation();
  if (getVisibleLines(z).length === 0) return null;
  const labelWidth = fontSize * LABEL_WIDTH_EM;
  const labels = width ? layOutLabels(z, labelWidth, width) : [];
  return (
    <View aria-hidden style={{ paddingTop: fontSize * LABEL_HEIGHT_EM }}>
      {labels.map(({ line, center }) => (
        <GraphicText
          key={line.wavelengthNm}
          size={fontSize}
          weight="semiBold"
          color={line === selectedLine ? theme.accent : theme.text}
          style={[styles.label, { left: center - labelWidth / 2, width: labelWidth }]}
        >
          {formatFixed(line.wavelengthNm, 1, language)}
        </GraphicText>
      ))}
      <Svg width="100%" height={LEADER_HEIGHT}>
        <Path d={labels.map(getLeaderPath).join('')} fill="none" stroke={theme.outline} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, textAlign: 'center' },
});
