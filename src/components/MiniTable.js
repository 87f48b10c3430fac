import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GROUP_COUNT } from '../../constants/periodicTable';
import { getElements } from '../../utils/dataset/elements';
import { getRowOffset, TOTAL_ROW_SPAN } from '../../utils/grid/gridLayout';

// Each cell is a small square whose round-joined stroke gives it rounded corners.
const CELL_STROKE_WIDTH = 0.36;
const CELL_SIDE = 0.48;
const CELL_INSET = (1 - CELL_SIDE) / 2;

function createPathsByColor(getFill) {
  const pathsByColor = {};
  for (const element of getElements()) {
    const fill = getFill(element);
    const x = element.gridCol - 1 + CELL_INSET;
    const y = getRowOffset(element.gridRow) + CELL_INSET;
    const square = `M${x} ${y}h${CELL_SIDE}v${CELL_SIDE}h-${CELL_SIDE}z`;
    pathsByColor[fill] = (pathsByColor[fill] ?? '') + square;
  }
  return pathsByColor;
}

/** A thumbnail of the table, coloured by `getFill(element)`. Without `label` it is decorative. */
export function MiniTable({ width, getFill, label }) {
  const accessibilityProps = label ? { accessible: true, role: 'img', 'aria-label': label } : null;
  return (
    <View {...accessibilityProps}>
      <Svg
        width={width}
        height={(width * TOTAL_ROW_SPAN) / GROUP_COUNT}
        viewBox={`0 0 ${GROUP_COUNT} ${TOTAL_ROW_SPAN}`}
      >
        {Object.entries(createPathsByColor(getFill)).map(([color, path]) => (
          <Path
            key={color}
            d={path}
            fill={color}
            stroke={color}
            strokeWidth={CELL_STROKE_WIDTH}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
