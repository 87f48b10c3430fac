import Svg, { Path } from 'react-native-svg';

// Each cell is a small square whose round-joined stroke gives it rounded corners.
const STROKE_WIDTH = 0.36;
const SIDE = 0.48;
const INSET = (1 - SIDE) / 2;

function createPathsByFill(cells) {
  const pathsByFill = {};
  for (const { x, y, fill } of cells) {
    const square = `M${x + INSET} ${y + INSET}h${SIDE}v${SIDE}h-${SIDE}z`;
    pathsByFill[fill] = (pathsByFill[fill] ?? '') + square;
  }
  return pathsByFill;
}

/** Draws `cells`, each `{x, y, fill}` in cell units, as rounded squares with one path a colour. */
export function CellMosaic({ cells, columnCount, rowCount, cellSize }) {
  return (
    <Svg
      width={columnCount * cellSize}
      height={rowCount * cellSize}
      viewBox={`0 0 ${columnCount} ${rowCount}`}
    >
      {Object.entries(createPathsByFill(cells)).map(([fill, path]) => (
        <Path
          key={fill}
          d={path}
          fill={fill}
          stroke={fill}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
