import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { GraphicText } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';

const STROKE_RATIO = 0.085;

/** A ring filled to `score` out of `total`, with both numbers inside it. */
export function ScoreRing({ score, total, size, label }) {
  const theme = useTheme();
  const center = size / 2;
  const strokeWidth = size * STROKE_RATIO;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={theme.surfaceMuted} />
        {score > 0 && (
          <Circle
            {...circleProps}
            stroke={score === total ? theme.success : theme.accent}
            strokeDasharray={[(circumference * score) / total, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <GraphicText size={size * 0.33} weight="bold" color={theme.text}>
        {score}
      </GraphicText>
      <GraphicText size={size * 0.11} weight="semiBold" color={theme.textSecondary}>
        {`/ ${total}`}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
