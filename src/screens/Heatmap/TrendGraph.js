import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ELEMENT_COUNT } from '../../../constants/periodicTable';
import { SPACING } from '../../../constants/spacing';
import { getElements } from '../../../utils/dataset/elements';
import { createTrendPath } from '../../../utils/heatmap/createTrendPath';
import { formatCellValue } from '../../../utils/heatmap/formatCellValue';
import { GraphicText } from '../../components/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const PLOT_HEIGHT = 88;
const POINT_RADIUS = 5;
const PLOT_INSET = POINT_RADIUS + 2;
const AXIS_HEIGHT = 28;
const AXIS_FONT_SIZE = 10;
const TICK_WIDTH = 24;
const Z_TICKS = [1, 20, 40, 60, 80, 100];

function Plot({ width, property, scale, selectedElement }) {
  const theme = useTheme();
  const selectedValue = selectedElement[property];
  const getX = (z) => PLOT_INSET + ((z - 1) / (ELEMENT_COUNT - 1)) * (width - 2 * PLOT_INSET);
  const getY = (value) =>
    PLOT_INSET + ((scale.max - value) / (scale.max - scale.min)) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const createVerticalLine = (z) => `M${getX(z)} 0V${PLOT_HEIGHT}`;

  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Path d={Z_TICKS.map(createVerticalLine).join('')} stroke={theme.separator} />
        <Path d={createVerticalLine(selectedElement.z)} stroke={theme.text} strokeDasharray="2 3" />
        <Path
          d={createTrendPath(property, getX, getY)}
          fill="none"
          stroke={theme.accent}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {selectedValue !== null && (
          <Circle
            testID="selected-point"
            cx={getX(selectedElement.z)}
            cy={getY(selectedValue)}
            r={POINT_RADIUS}
            fill={scale.getColor(selectedValue)}
            stroke={theme.text}
            strokeWidth={2}
          />
        )}
      </Svg>
      {Z_TICKS.map((z) => (
        <GraphicText
          key={z}
          size={AXIS_FONT_SIZE}
          color={theme.textSecondary}
          style={[styles.tick, { left: getX(z) }]}
        >
          {z}
        </GraphicText>
      ))}
    </>
  );
}

/** The element field `property` against atomic number, with the selected element's point. */
export function TrendGraph({ property, scale, selectedElement }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const getNameWithValue = (value) =>
    getElements().find((element) => element[property] === value).names[language];
  const label = t('heatmap.graphLabel', {
    property: t(`property.${property}`),
    lowest: getNameWithValue(scale.min),
    highest: getNameWithValue(scale.max),
  });
  const formatLimit = (value) => formatCellValue(property, value, language);
  const renderAxisText = (text, style) => (
    <GraphicText size={AXIS_FONT_SIZE} color={theme.textSecondary} style={style}>
      {text}
    </GraphicText>
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.graph} onLayout={handleLayout}>
      {size && (
        <Plot
          width={size.width}
          property={property}
          scale={scale}
          selectedElement={selectedElement}
        />
      )}
      {renderAxisText(formatLimit(scale.max), styles.maxLabel)}
      {renderAxisText(formatLimit(scale.min), styles.minLabel)}
      {renderAxisText(t('property.atomicNumber'), styles.axisTitle)}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { height: PLOT_HEIGHT + AXIS_HEIGHT, marginBottom: -SPACING.sm },
  tick: {
    position: 'absolute',
    top: PLOT_HEIGHT + 2,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
  // The heaviest elements have no values, which leaves the right edge free for these labels.
  maxLabel: { position: 'absolute', right: 0, top: 0 },
  minLabel: { position: 'absolute', right: 0, bottom: AXIS_HEIGHT },
  axisTitle: { position: 'absolute', left: 0, right: 0, bottom: 0, textAlign: 'center' },
});
