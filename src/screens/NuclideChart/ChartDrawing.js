import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { DECAY_COLORS } from '../../../constants/decayColors';
import { MIN_CELL_SIZES } from '../../../constants/nuclideChart';
import { DECAY_MODES } from '../../../constants/nuclides';
import { applyCamera, getCellCenter, getCellSize } from '../../../utils/nuclide/chartLayout';
import { createChartPaths } from '../../../utils/nuclide/createChartPaths';
import { getChainCells } from '../../../utils/nuclide/getDecayChain';
import {
  createChainPath,
  createGridPath,
  createMagicNumberPath,
} from '../../../utils/nuclide/overlayPaths';
import { SharpLayer } from '../../components/ZoomableView/ZoomableView';
import { useTheme, useThemeVariant } from '../../hooks/useTheme';

const DIMMED_OPACITY = 0.2;
const MIN_MARKER_SIZE = 14;
const MARKER_CORNER_RADIUS = 3;
const HALO_WIDTH = 1.25;

function Cells({ paths, layout, opacity = 1 }) {
  const colors = useThemeVariant(DECAY_COLORS);
  const { left, top, cellWidth, cellHeight } = layout;
  return (
    <G transform={`translate(${left} ${top}) scale(${cellWidth} ${cellHeight})`}>
      {DECAY_MODES.filter((mode) => paths[mode] !== '').map((mode) => (
        <Path key={mode} d={paths[mode]} fill={colors[mode].fill} fillOpacity={opacity} />
      ))}
    </G>
  );
}

/** Draws `shape` as an outline with a halo, so that it shows on every cell colour. */
function HaloOutline({ shape: Shape, color, strokeWidth, testID, ...geometry }) {
  const theme = useTheme();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Shape {...geometry} stroke={theme.background} strokeWidth={strokeWidth + 2 * HALO_WIDTH} />
      <Shape {...geometry} stroke={color ?? theme.text} strokeWidth={strokeWidth} testID={testID} />
    </G>
  );
}

function MagicNumberLines({ layout }) {
  const { accent } = useTheme();
  const lineProps = { testID: 'magic-number-lines', d: createMagicNumberPath(layout) };
  // Between small cells a line as wide as the halo would hide them.
  if (getCellSize(layout) < MIN_CELL_SIZES.labels) {
    return <Path {...lineProps} stroke={accent} strokeOpacity={0.7} strokeWidth={0.75} />;
  }
  return <HaloOutline shape={Path} {...lineProps} color={accent} strokeWidth={2.5} />;
}

function getChainStrokeWidth(layout) {
  return Math.min(2.5, 1 + getCellSize(layout) / 30);
}

/** Returns the cell's outline, or a ring around a cell that is too small for one. */
function getMarkerGeometry(nuclide, layout) {
  const { x, y } = getCellCenter(nuclide, layout);
  const isRing = getCellSize(layout) < MIN_CELL_SIZES.chainSymbols;
  const ringSize = Math.max(MIN_MARKER_SIZE, Math.hypot(layout.cellWidth, layout.cellHeight));
  const width = isRing ? ringSize : layout.cellWidth + 2 * HALO_WIDTH;
  const height = isRing ? ringSize : layout.cellHeight + 2 * HALO_WIDTH;
  const rx = isRing ? ringSize / 2 : MARKER_CORNER_RADIUS;
  return { x: x - width / 2, y: y - height / 2, width, height, rx };
}

/**
 * The cells and the lines over them, in two viewport-sized drawings. The upper one is sharp and
 * covers what `camera` shows; the fitted one beneath fills what a pan or pinch uncovers.
 */
export function ChartDrawing({ layout, camera, selectedNuclide, chain, hasMagicNumbers }) {
  const theme = useTheme();
  const paths = useMemo(() => createChartPaths(), []);
  const { width, height } = layout;
  const screenLayout = applyCamera(layout, camera);
  const opacity = chain ? DIMMED_OPACITY : 1;
  const gridPath = createGridPath(screenLayout);
  const hasLabels = getCellSize(screenLayout) >= MIN_CELL_SIZES.labels;
  const chainCells = chain ? getChainCells(chain) : [];
  const chainRuns = chain?.steps.map(({ nuclide }) => ({ ...nuclide, length: 1 }));

  return (
    <>
      <Svg width={width} height={height} style={styles.layer}>
        <Cells paths={paths} layout={layout} opacity={opacity} />
      </Svg>
      <SharpLayer camera={camera} width={width} height={height}>
        <Svg width={width} height={height}>
          <Rect width={width} height={height} fill={theme.background} />
          <Cells paths={paths} layout={screenLayout} opacity={opacity} />
          {chain && <Cells paths={createChartPaths(chainRuns)} layout={screenLayout} />}
          {gridPath !== '' && (
            <Path d={gridPath} stroke={theme.background} strokeWidth={hasLabels ? 2 : 0.75} />
          )}
          {hasMagicNumbers && <MagicNumberLines layout={screenLayout} />}
          <HaloOutline
            shape={Rect}
            strokeWidth={hasLabels ? 4 : 2}
            {...getMarkerGeometry(selectedNuclide, screenLayout)}
          />
          {chainCells.length > 1 && (
            <HaloOutline
              shape={Path}
              testID="decay-chain-path"
              d={createChainPath(chainCells, screenLayout)}
              strokeWidth={getChainStrokeWidth(screenLayout)}
            />
          )}
        </Svg>
      </SharpLayer>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
