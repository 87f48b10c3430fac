import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getVisibleLines } from '../../utils/dataset/spectralLines';
import { getBandFraction } from '../../utils/spectrum/getBandFraction';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useTheme } from '../hooks/useTheme';
import { GraphicText } from './Text';

const LABELED_WAVELENGTHS_NM = [400, 450, 500, 550, 600, 650, 700];
const TICK_HEIGHT = 7;
const LABEL_WIDTH = 48;

/**
 * Goes under a Spectrum: a tick for each line of element `z`, however faint, and the scale in nm.
 * Without `z` it is the scale alone, for several spectra.
 */
export const WavelengthAxis = memo(function WavelengthAxis({ z, fontSize = 11 }) {
  const { textSecondary } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const lines = z === undefined ? [] : getVisibleLines(z);
  const getTickPath = ({ wavelengthNm }) =>
    `M${getBandFraction(wavelengthNm) * size.width} 0v${TICK_HEIGHT}`;

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.axis}>
      <Svg width="100%" height={TICK_HEIGHT}>
        {size && <Path d={lines.map(getTickPath).join('')} stroke={textSecondary} />}
      </Svg>
      <View>
        {LABELED_WAVELENGTHS_NM.map((wavelengthNm) => (
          <GraphicText
            key={wavelengthNm}
            size={fontSize}
            color={textSecondary}
            style={[styles.label, { left: `${getBandFraction(wavelengthNm) * 100}%` }]}
          >
            {wavelengthNm}
          </GraphicText>
        ))}
        <GraphicText size={fontSize} color={textSecondary} style={styles.unit}>
          nm
        </GraphicText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { gap: 3, paddingTop: 3 },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  unit: { alignSelf: 'flex-end' },
});
