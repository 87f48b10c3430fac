import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DECAY_COLORS } from '../../../constants/decayColors';
import { MIN_CELL_SIZES } from '../../../constants/nuclideChart';
import { getElement } from '../../../utils/dataset/elements';
import {
  applyCamera,
  getCellCenter,
  getCellRange,
  getCellSize,
} from '../../../utils/nuclide/chartLayout';
import { formatDominantMode } from '../../../utils/nuclide/describeDecay';
import { findNuclidesInRange } from '../../../utils/nuclide/findNuclides';
import { formatHalfLife, formatNuclideSymbol } from '../../../utils/nuclide/formatNuclide';
import { MISSING_VALUE } from '../../components/PropertyRow';
import { GraphicText } from '../../components/Text';
import { SharpLayer } from '../../components/ZoomableView/ZoomableView';
import { useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns the texts that fit a cell of `cellSize`, with font sizes as fractions of that size. */
function describeCell(nuclide, cellSize, t, language) {
  const { symbol } = getElement(nuclide.z);
  if (cellSize < MIN_CELL_SIZES.labels) return { title: symbol, titleRatio: 0.56, detail: null };

  const mode = formatDominantMode(nuclide, t);
  if (cellSize < MIN_CELL_SIZES.halfLives) {
    const detail = `${nuclide.massNumber}\n${mode}`;
    return { title: symbol, titleRatio: 0.3, detail, detailRatio: 0.24 };
  }
  const halfLife = formatHalfLife(nuclide, t, language) ?? MISSING_VALUE;
  const detail = nuclide.decayMode === 'stable' ? mode : `${halfLife}\n${mode}`;
  return { title: formatNuclideSymbol(nuclide), titleRatio: 0.25, detail, detailRatio: 0.125 };
}

const CellLabel = memo(function CellLabel({ nuclide, layout }) {
  const { t, language } = useTranslation();
  const color = useThemeVariant(DECAY_COLORS)[nuclide.decayMode].text;
  const { cellWidth: width, cellHeight: height } = layout;
  const { x, y } = getCellCenter(nuclide, layout);
  const cellSize = getCellSize(layout);
  const { title, titleRatio, detail, detailRatio } = describeCell(nuclide, cellSize, t, language);
  return (
    <View style={[styles.cell, { left: x - width / 2, top: y - height / 2, width, height }]}>
      <GraphicText size={cellSize * titleRatio} weight="bold" color={color}>
        {title}
      </GraphicText>
      {detail !== null && (
        <GraphicText size={cellSize * detailRatio} color={color} style={styles.detail}>
          {detail}
        </GraphicText>
      )}
    </View>
  );
});

function getLabeledNuclides(screenLayout, chain) {
  const cellSize = getCellSize(screenLayout);
  if (chain) {
    return cellSize < MIN_CELL_SIZES.chainSymbols ? [] : chain.steps.map((step) => step.nuclide);
  }
  return cellSize < MIN_CELL_SIZES.labels ? [] : findNuclidesInRange(getCellRange(screenLayout));
}

/** The labels of the cells in view once they fit or, with a `chain`, of its nuclides alone. */
export function CellLabels({ layout, camera, chain }) {
  const { scale } = camera;
  // Positions leave out the camera's offset, so a pan renders only the labels that it uncovers.
  const unpannedCamera = useMemo(() => ({ scale, x: 0, y: 0 }), [scale]);
  const scaledLayout = useMemo(() => applyCamera(layout, unpannedCamera), [layout, unpannedCamera]);
  return (
    <SharpLayer camera={unpannedCamera} width={layout.width * scale} height={layout.height * scale}>
      {getLabeledNuclides(applyCamera(layout, camera), chain).map((nuclide) => (
        <CellLabel key={`${nuclide.z}-${nuclide.n}`} nuclide={nuclide} layout={scaledLayout} />
      ))}
    </SharpLayer>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  detail: { paddingHorizontal: 2, textAlign: 'center' },
});
