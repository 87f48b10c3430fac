import { NEUTRON_MAGIC_NUMBERS, PROTON_MAGIC_NUMBERS } from '../../../constants/nuclides';
import { estimateTextWidth } from '../../../utils/format/fitFontSize';
import { applyCamera, getCellCenter, getCellRange } from '../../../utils/nuclide/chartLayout';
import { createAxisTicks } from '../../../utils/nuclide/createAxisTicks';
import { isClippedByEdge } from '../../../utils/zoom/isClippedByEdge';
import { Ruler } from '../../components/ZoomableView/Ruler';

const MIN_FONT_SIZE = 8;
const MAX_FONT_SIZE = 15;
// At this ratio the labels 20 and 28 of the fitted chart stay apart.
const CHART_WIDTH_PER_FONT_POINT = 38;

/** Returns the sizes, in points, of the axes of a chart that is `chartWidth` wide with them. */
export function getAxisMetrics(chartWidth) {
  const fittingSize = chartWidth / CHART_WIDTH_PER_FONT_POINT;
  const fontSize = Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, fittingSize));
  return {
    fontSize,
    protonAxisWidth: Math.round(fontSize * 2.6),
    neutronAxisHeight: Math.round(fontSize * 1.8),
  };
}

/** The pinned scale of neutrons (`axis` 'x') or protons ('y'). Magic numbers are emphasised. */
export function ChartAxis({ axis, zoom, layout, metrics, hasMagicNumbers }) {
  const { fontSize } = metrics;
  const { width, height } = layout;
  const screenLayout = applyCamera(layout, zoom.camera);
  // Ticks reach one viewport past each edge, because a pan renders nothing until it ends.
  const range = getCellRange(screenLayout, {
    x: -width,
    y: -height,
    width: 3 * width,
    height: 3 * height,
  });
  const { thickness, magicNumbers, ...tickRange } =
    axis === 'x'
      ? {
          thickness: metrics.neutronAxisHeight,
          magicNumbers: NEUTRON_MAGIC_NUMBERS,
          min: range.minN,
          max: range.maxN,
          minSpacing: (fontSize * 2.6) / screenLayout.cellWidth,
        }
      : {
          thickness: metrics.protonAxisWidth,
          magicNumbers: PROTON_MAGIC_NUMBERS,
          min: range.minZ,
          max: range.maxZ,
          minSpacing: (fontSize * 1.8) / screenLayout.cellHeight,
        };

  // A clipped "126" would read as "12" or "26".
  function isLabelClipped(value) {
    const center = getCellCenter({ z: value, n: value }, screenLayout)[axis];
    return axis === 'x'
      ? isClippedByEdge(center, estimateTextWidth(String(value), fontSize), width)
      : isClippedByEdge(center, fontSize, height);
  }

  const ticks = createAxisTicks({
    ...tickRange,
    magicNumbers: hasMagicNumbers ? magicNumbers : [],
  })
    .filter(({ value }) => !isLabelClipped(value))
    .map(({ value, isMagic }) => ({
      label: value,
      position: getCellCenter({ z: value, n: value }, layout)[axis],
      isEmphasized: isMagic,
    }));
  return <Ruler zoom={zoom} axis={axis} ticks={ticks} thickness={thickness} fontSize={fontSize} />;
}
