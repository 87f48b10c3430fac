import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PALETTES } from '../../constants/palette';
import { RADIUS, SPACING } from '../../constants/spacing';
import { VISIBLE_MAX_NM, VISIBLE_MIN_NM } from '../../constants/spectrum';
import { getElement } from '../../utils/dataset/elements';
import { getVisibleLines } from '../../utils/dataset/spectralLines';
import { convertWavelengthToColor } from '../../utils/spectrum/convertWavelengthToColor';
import { describeSpectrum, getEmptySpectrumMessage } from '../../utils/spectrum/describeSpectrum';
import { getBandFraction } from '../../utils/spectrum/getBandFraction';
import { getStrongestLines } from '../../utils/spectrum/selectLines';
import { useTranslation } from '../hooks/useTranslation';
import { Text } from './Text';

const BLACK = '#000000';
const RAINBOW_STEP_NM = 10;
const GLOWING_LINE_COUNT = 8;
const GLOW_RADIUS_NM = 14;
const GLOW_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.25, opacity: 0.1 },
  { offset: 0.42, opacity: 0.32 },
  { offset: 0.5, opacity: 0.7 },
  { offset: 0.58, opacity: 0.32 },
  { offset: 0.75, opacity: 0.1 },
  { offset: 1, opacity: 0 },
];

function Rainbow() {
  const gradientId = useId();
  const stopCount = (VISIBLE_MAX_NM - VISIBLE_MIN_NM) / RAINBOW_STEP_NM + 1;
  const wavelengths = Array.from(
    { length: stopCount },
    (_, index) => VISIBLE_MIN_NM + index * RAINBOW_STEP_NM,
  );
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {wavelengths.map((wavelengthNm) => (
            <Stop
              key={wavelengthNm}
              offset={getBandFraction(wavelengthNm)}
              stopColor={convertWavelengthToColor(wavelengthNm)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </>
  );
}

function Glow({ line: { wavelengthNm, relIntensity } }) {
  const gradientId = useId();
  const color = convertWavelengthToColor(wavelengthNm);
  const startPercent = getBandFraction(wavelengthNm - GLOW_RADIUS_NM) * 100;
  const endPercent = getBandFraction(wavelengthNm + GLOW_RADIUS_NM) * 100;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {GLOW_STOPS.map(({ offset, opacity }) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={color}
              stopOpacity={opacity * relIntensity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect
        x={`${startPercent}%`}
        width={`${endPercent - startPercent}%`}
        height="100%"
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

/**
 * The visible band of element `z`: coloured lines on black, or with `isAbsorption` dark lines on a
 * rainbow. A line's opacity is its relative intensity. `hasGlow` adds a halo to the strongest
 * emission lines. An empty band says why it is empty.
 */
export const Spectrum = memo(function Spectrum({
  z,
  isAbsorption = false,
  hasGlow = false,
  lineWidth = 2,
  style,
}) {
  const { t, language } = useTranslation();
  const label = describeSpectrum(getElement(z), t, language, isAbsorption);
  const emptyMessage = getEmptySpectrumMessage(z, t);
  const lines = getVisibleLines(z);
  const glowingLines = hasGlow && !isAbsorption ? getStrongestLines(lines, GLOWING_LINE_COUNT) : [];
  return (
    <View accessible role="img" aria-label={label} style={[styles.band, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {isAbsorption && <Rainbow />}
          {glowingLines.map((line) => (
            <Glow key={line.wavelengthNm} line={line} />
          ))}
          {lines.map(({ wavelengthNm, relIntensity }) => {
            const x = `${getBandFraction(wavelengthNm) * 100}%`;
            return (
              <Line
                key={wavelengthNm}
                x1={x}
                x2={x}
                y2="100%"
                stroke={isAbsorption ? BLACK : convertWavelengthToColor(wavelengthNm)}
                strokeOpacity={relIntensity}
                strokeWidth={lineWidth}
              />
            );
          })}
        </Svg>
      </View>
      {emptyMessage && (
        <Text preset="caption" style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: BLACK,
  },
  emptyMessage: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: BLACK,
    color: PALETTES.dark.textSecondary,
    textAlign: 'center',
  },
});
