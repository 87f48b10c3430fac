import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { fitFontSize } from '../../../utils/format/fitFontSize';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { getSolubilityGrid } from '../../../utils/solubility/getSolubilityGrid';
import { GraphicText } from '../../components/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { SaltCell } from './SaltCell';

// Sizes as multiples of a cell's width, or of its shorter side.
const ANION_HEADER_WIDTH_RATIO = 1.7;
const CATION_HEADER_WIDTH_RATIO = 1.1;
const FONT_SIZE_RATIO = 0.34;
const GLYPH_SIZE_RATIO = 0.45;
// fitFontSize overestimates sub- and superscripts, so a label's box may exceed its column.
const COLUMN_LABEL_WIDTH_RATIO = 1.08;
const WIDE_COLUMN_WEIGHTS = { 'CH3COO^-': 1.7 };

const getColumnWeight = (ion) => WIDE_COLUMN_WEIGHTS[ion] ?? 1;

function getMetrics({ width, height }, { rowIons, columnIons }, isTransposed) {
  const headerWidthRatio = isTransposed ? CATION_HEADER_WIDTH_RATIO : ANION_HEADER_WIDTH_RATIO;
  const totalWeight = columnIons.reduce((sum, ion) => sum + getColumnWeight(ion), headerWidthRatio);
  const cellWidth = width / totalWeight;
  const cellSize = Math.min(cellWidth, height / rowIons.length);
  return {
    rowHeaderWidth: cellWidth * headerWidthRatio,
    columnLabelWidth: cellWidth * COLUMN_LABEL_WIDTH_RATIO,
    fontSize: cellSize * FONT_SIZE_RATIO,
    glyphSize: Math.round(cellSize * GLYPH_SIZE_RATIO),
  };
}

function IonLabel({ ion, selectedCell, width, fontSize, style }) {
  const theme = useTheme();
  const text = typesetFormula(ion);
  const isSelected = ion === selectedCell.cation || ion === selectedCell.anion;
  return (
    <GraphicText
      aria-hidden
      size={fitFontSize(text, width, fontSize)}
      weight={isSelected ? 'bold' : 'semiBold'}
      color={isSelected ? theme.accent : theme.textSecondary}
      style={[{ width }, style]}
    >
      {text}
    </GraphicText>
  );
}

/** The 88 salts under their ions, filling the size that `style` gives. Calls `onSelect(cell)`. */
export function SolubilityGrid({ selectedCell, isTransposed = false, onSelect, style }) {
  const [size, handleLayout, layoutRef] = useLayoutSize();
  const [nodesByPosition] = useState(() => new Map());
  const grid = useMemo(() => getSolubilityGrid(isTransposed), [isTransposed]);
  if (!size) return <View ref={layoutRef} onLayout={handleLayout} style={style} />;

  const { rowHeaderWidth, columnLabelWidth, fontSize, glyphSize } = getMetrics(
    size,
    grid,
    isTransposed,
  );
  const labelProps = { selectedCell, fontSize };
  return (
    <View ref={layoutRef} onLayout={handleLayout} style={style}>
      <View style={[styles.columnHeaders, { paddingLeft: rowHeaderWidth }]}>
        {grid.columnIons.map((ion) => (
          <View key={ion} style={[styles.columnHeader, { flex: getColumnWeight(ion) }]}>
            <IonLabel
              ion={ion}
              width={columnLabelWidth * getColumnWeight(ion)}
              style={styles.columnLabel}
              {...labelProps}
            />
          </View>
        ))}
      </View>
      {grid.rowIons.map((ion, rowIndex) => (
        <View key={ion} style={styles.row}>
          <IonLabel
            ion={ion}
            width={rowHeaderWidth - SPACING.xs}
            style={styles.rowLabel}
            {...labelProps}
          />
          {grid.rows[rowIndex].map((cell, columnIndex) => (
            <SaltCell
              key={cell.formula}
              cell={cell}
              rowIndex={rowIndex}
              columnIndex={columnIndex}
              columnWeight={getColumnWeight(grid.columnIons[columnIndex])}
              glyphSize={glyphSize}
              isSelected={cell === selectedCell}
              nodesByPosition={nodesByPosition}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columnHeaders: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.xs },
  columnHeader: { minWidth: 0, flexDirection: 'row', justifyContent: 'center' },
  columnLabel: { flexShrink: 0, textAlign: 'center' },
  row: { flex: 1, flexDirection: 'row' },
  rowLabel: { alignSelf: 'center', marginRight: SPACING.xs, textAlign: 'right' },
});
