import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { PALETTES } from '../../../constants/palette';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { getVisibleLines } from '../../../utils/dataset/spectralLines';
import { getBandFraction, getWavelengthAtFraction } from '../../../utils/spectrum/getBandFraction';
import { findNearestLine } from '../../../utils/spectrum/selectLines';
import { Icon } from '../../components/Icon';
import { Spectrum } from '../../components/Spectrum';
import { GraphicText } from '../../components/Text';
import { WavelengthAxis } from '../../components/WavelengthAxis';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowClass } from '../../hooks/useWindowClass';
import { LineLabels } from './LineLabels';

const MARKER_SIZE = 18;
const PHONE_METRICS = { fontSize: 12, lineWidth: 3 };
const WIDE_METRICS = { fontSize: 14, lineWidth: 4 };
const TABLET_METRICS = { fontSize: 18, lineWidth: 4 };

function usePlotMetrics() {
  const { isWide, isShort } = useWindowClass();
  if (!isWide) return PHONE_METRICS;
  return isShort ? WIDE_METRICS : TABLET_METRICS;
}

function SelectionMarker({ line }) {
  const color = PALETTES.dark.text;
  return (
    <View style={[styles.marker, { left: `${getBandFraction(line.wavelengthNm) * 100}%` }]}>
      <Icon name="caret-down" size={MARKER_SIZE} color={color} style={styles.caret} />
      <Icon name="caret-up" size={MARKER_SIZE} color={color} style={styles.caret} />
    </View>
  );
}

/** One element's band with its labels and axis. A tap calls `onSelectLine(z, nearestLine)`. */
export function SpectrumPlot({
  z,
  isAbsorption,
  hasSymbol,
  bandHeight,
  selectedLine,
  onSelectLine,
}) {
  const [size, handleLayout] = useLayoutSize();
  const { fontSize, lineWidth } = usePlotMetrics();
  const tapGesture = useTapGesture({
    testID: `spectrum-tap-${z}`,
    runOnJS: true,
    onActivate({ x }) {
      const line = findNearestLine(getVisibleLines(z), getWavelengthAtFraction(x / size.width));
      if (line) onSelectLine(z, line);
    },
  });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View onLayout={handleLayout}>
        <LineLabels z={z} width={size?.width} fontSize={fontSize} selectedLine={selectedLine} />
        <View>
          <Spectrum
            hasGlow
            z={z}
            isAbsorption={isAbsorption}
            lineWidth={lineWidth}
            style={{ minHeight: bandHeight, borderRadius: RADIUS.sm }}
          />
          {hasSymbol && (
            <GraphicText
              aria-hidden
              size={fontSize + 2}
              weight="bold"
              color={PALETTES.dark.text}
              style={styles.symbol}
            >
              {getElement(z).symbol}
            </GraphicText>
          )}
          {selectedLine?.band === 'visible' && <SelectionMarker line={selectedLine} />}
        </View>
        <WavelengthAxis z={z} fontSize={fontSize} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  symbol: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    marginLeft: -MARKER_SIZE / 2,
    justifyContent: 'space-between',
  },
  // The glyph has empty space above and below its triangle.
  caret: { marginVertical: -MARKER_SIZE / 3 },
});
