import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { HEATMAP_COLOR_STOPS } from '../../../constants/heatmap';
import { PROPERTY_UNITS } from '../../../constants/units';
import { fitFontSize } from '../../../utils/format/fitFontSize';
import { formatProperty } from '../../../utils/format/formatProperty';
import { formatCellValue } from '../../../utils/heatmap/formatCellValue';
import { GraphicText } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

function GradientBar({ width, barHeight, markedFraction }) {
  const theme = useTheme();
  const markerSize = barHeight * 0.5;
  const markerX = markerSize + markedFraction * (width - 2 * markerSize);
  return (
    <Svg width={width} height={barHeight * 1.6}>
      <Defs>
        <LinearGradient id="heatmap-scale">
          {HEATMAP_COLOR_STOPS.map((color, index) => (
            <Stop key={color} offset={index / (HEATMAP_COLOR_STOPS.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect
        x={markerSize}
        y={barHeight * 0.6}
        width={width - 2 * markerSize}
        height={barHeight}
        rx={barHeight / 2}
        fill="url(#heatmap-scale)"
      />
      {markedFraction !== null && (
        <Path
          d={`M${markerX} ${markerSize}l${markerSize} -${markerSize}h-${2 * markerSize}z`}
          fill={theme.text}
        />
      )}
    </Svg>
  );
}

/** The colour scale with its limits and unit, sized to the table's gap. It points at `markedValue`. */
export function ScaleLegend({ width, height, property, scale, markedValue }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { min, max } = scale;
  const barWidth = width * 0.94;
  const fontSize = Math.min(width / 17, height / 8.5);
  const title = t(`heatmap.name.${property}`);
  const label = t('heatmap.legendLabel', {
    min: formatProperty(property, min, language),
    max: formatProperty(property, max, language),
  });
  const renderLimit = (value) => (
    <GraphicText size={fontSize} weight="semiBold" color={theme.text}>
      {formatCellValue(property, value, language)}
    </GraphicText>
  );

  return (
    <View accessible role="img" aria-label={label} style={[styles.legend, { gap: fontSize * 0.3 }]}>
      <GraphicText
        size={fitFontSize(title, barWidth, fontSize * 1.3)}
        weight="bold"
        color={theme.text}
      >
        {title}
      </GraphicText>
      <GradientBar
        width={barWidth}
        barHeight={fontSize}
        markedFraction={markedValue === null ? null : (markedValue - min) / (max - min)}
      />
      <View style={[styles.row, { width: barWidth - fontSize }]}>
        {renderLimit(min)}
        <GraphicText size={fontSize * 0.9} color={theme.textSecondary}>
          {PROPERTY_UNITS[property] ?? t('property.paulingScale')}
        </GraphicText>
        {renderLimit(max)}
      </View>
      <View style={[styles.row, { gap: fontSize * 0.4 }]}>
        <GraphicText
          size={fontSize * 0.85}
          color={theme.textSecondary}
          style={{
            paddingHorizontal: fontSize * 0.2,
            borderRadius: fontSize * 0.25,
            backgroundColor: theme.surfaceMuted,
          }}
        >
          —
        </GraphicText>
        <GraphicText size={fontSize * 0.85} color={theme.textSecondary}>
          {t('common.notDetermined')}
        </GraphicText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
