import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { SPACING } from '../../../constants/spacing';
import { applyCamera, createChartLayout } from '../../../utils/nuclide/chartLayout';
import { findNuclideNearPoint } from '../../../utils/nuclide/findNuclides';
import { ZoomableView } from '../../components/ZoomableView/ZoomableView';
import { ZoomButtons } from '../../components/ZoomableView/ZoomButtons';
import { useTranslation } from '../../hooks/useTranslation';
import { CellLabels } from './CellLabels';
import { ChartAxis, getAxisMetrics } from './ChartAxis';
import { ChartDrawing } from './ChartDrawing';
import { useChartZoom } from './useChartZoom';

// A touch that moves further is a pan, even if it returns to where it started.
const MAX_TAP_DISTANCE = 8;

/** The zoomable chart with its pinned axes and zoom buttons, drawn to fill `size`. */
export function ChartPlot({ size, selection, hasMagicNumbers }) {
  const { t } = useTranslation();
  const axisMetrics = getAxisMetrics(size.width);
  const width = Math.max(1, size.width - axisMetrics.protonAxisWidth);
  const height = Math.max(1, size.height - axisMetrics.neutronAxisHeight);
  const layout = useMemo(() => createChartLayout(width, height), [width, height]);
  const zoom = useChartZoom(layout, selection);
  const chain = selection.isChainShown ? selection.chain : null;

  const tap = useTapGesture({
    testID: 'nuclide-chart-tap',
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: (point) => {
      const nuclide = findNuclideNearPoint(point, applyCamera(layout, zoom.liveCamera.read()));
      if (nuclide) selection.selectByTap(nuclide);
    },
  });

  const axisProps = { zoom, layout, metrics: axisMetrics, hasMagicNumbers };
  return (
    <View style={styles.row}>
      <ChartAxis axis="y" {...axisProps} />
      <View>
        <GestureDetector gesture={tap}>
          <View accessible collapsable={false} role="img" aria-label={t('chart.description')}>
            <ZoomableView zoom={zoom} testID="nuclide-chart">
              <ChartDrawing
                layout={layout}
                camera={zoom.camera}
                selectedNuclide={selection.nuclide}
                chain={chain}
                hasMagicNumbers={hasMagicNumbers}
              />
              <CellLabels layout={layout} camera={zoom.camera} chain={chain} />
            </ZoomableView>
          </View>
        </GestureDetector>
        <ChartAxis axis="x" {...axisProps} />
        <ZoomButtons
          zoom={zoom}
          style={[styles.zoomButtons, { bottom: axisMetrics.neutronAxisHeight + SPACING.sm }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row' },
  zoomButtons: { position: 'absolute', right: SPACING.xs },
});
