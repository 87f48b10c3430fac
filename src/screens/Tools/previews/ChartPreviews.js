import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DECAY_COLORS } from '../../../../constants/decayColors';
import { CHART_COLUMN_COUNT, CHART_ROW_COUNT } from '../../../../constants/nuclideChart';
import { SOLUBILITY_ANIONS, SOLUBILITY_CATIONS } from '../../../../constants/solubility';
import { SOLUBILITY_COLORS } from '../../../../constants/solubilityColors';
import { getElementBySymbol } from '../../../../utils/dataset/elements';
import { getSolubilityCells } from '../../../../utils/dataset/solubility';
import { createChartPaths } from '../../../../utils/nuclide/createChartPaths';
import { CellMosaic } from '../../../components/CellMosaic';
import { Spectrum } from '../../../components/Spectrum';
import { useThemeVariant } from '../../../hooks/useTheme';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH } from './previewSize';

const findIonIndex = (ions, ionFormula) => ions.findIndex(({ formula }) => formula === ionFormula);

export function NuclidePreview() {
  const colors = useThemeVariant(DECAY_COLORS);
  return (
    <Svg
      width={PREVIEW_WIDTH}
      height={PREVIEW_HEIGHT}
      viewBox={`0 0 ${CHART_COLUMN_COUNT} ${CHART_ROW_COUNT}`}
      preserveAspectRatio="none"
    >
      {Object.entries(createChartPaths()).map(([decayMode, path]) => (
        <Path key={decayMode} d={path} fill={colors[decayMode].fill} />
      ))}
    </Svg>
  );
}

export function SpectraPreview() {
  return <Spectrum z={getElementBySymbol('Ca').z} lineWidth={1.5} style={styles.spectrum} />;
}

export function SolubilityPreview() {
  const colors = useThemeVariant(SOLUBILITY_COLORS);
  const cells = getSolubilityCells().map((cell) => ({
    x: findIonIndex(SOLUBILITY_ANIONS, cell.anion),
    y: findIonIndex(SOLUBILITY_CATIONS, cell.cation),
    fill: colors[cell.class].fill,
  }));
  return (
    <CellMosaic
      cells={cells}
      columnCount={SOLUBILITY_ANIONS.length}
      rowCount={SOLUBILITY_CATIONS.length}
      cellSize={PREVIEW_HEIGHT / SOLUBILITY_CATIONS.length}
    />
  );
}

const styles = StyleSheet.create({
  spectrum: { alignSelf: 'stretch', height: 50 },
});
