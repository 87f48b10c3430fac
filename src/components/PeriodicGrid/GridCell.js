import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitFontSize } from '../../../utils/format/fitFontSize';
import { getGridRect } from '../../../utils/grid/gridLayout';
import { getGridNeighbors } from '../../../utils/grid/gridOrder';
import { useArrowKeyFocus } from '../../hooks/useArrowKeyFocus';
import { useTheme } from '../../hooks/useTheme';
import { GraphicText } from '../Text';
import { Touchable } from '../Touchable';

/** Returns the style that places a cell at a grid position. */
export function getCellFrame(gridPosition, { layout, scale, metrics }) {
  const { x, y } = getGridRect(gridPosition, layout, scale);
  return {
    left: x + metrics.inset,
    top: y + metrics.inset,
    width: metrics.width,
    height: metrics.height,
    borderRadius: metrics.radius,
  };
}

function SelectionRing({ radius }) {
  const theme = useTheme();
  return (
    <View style={[styles.selectionRing, { borderColor: theme.text, borderRadius: radius + 2 }]} />
  );
}

/** One element of the PeriodicGrid. Its props are primitives or stable, so that `memo` holds. */
export const GridCell = memo(function GridCell({
  element,
  name,
  label,
  value,
  fill,
  textColor,
  isSelected,
  geometry,
  cellNodesByZ,
  onSelect,
  onReveal,
}) {
  const { layout, metrics } = geometry;
  const { detailSize, maxTextWidth } = metrics;
  const { linkNeighbors, focusProps } = useArrowKeyFocus((direction) =>
    cellNodesByZ.get(getGridNeighbors(element)[direction]?.z),
  );
  const registerNode = useCallback(
    (node) => {
      cellNodesByZ.set(element.z, node);
    },
    [cellNodesByZ, element],
  );

  function handleKeyboardFocus() {
    linkNeighbors();
    onReveal(getGridRect(element, layout));
  }

  return (
    <Touchable
      ref={registerNode}
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onSelect(element.z)}
      onKeyboardFocus={handleKeyboardFocus}
      style={[
        styles.cell,
        getCellFrame(element, geometry),
        { backgroundColor: fill },
        isSelected && styles.selectedCell,
      ]}
      {...focusProps}
    >
      <GraphicText size={detailSize} color={textColor}>
        {element.z}
      </GraphicText>
      <GraphicText
        size={fitFontSize(element.symbol, maxTextWidth, metrics.symbolSize)}
        weight="bold"
        color={textColor}
      >
        {element.symbol}
      </GraphicText>
      {metrics.shouldShowName && (
        <GraphicText
          size={fitFontSize(name, maxTextWidth, detailSize)}
          weight="semiBold"
          color={textColor}
        >
          {name}
        </GraphicText>
      )}
      <GraphicText size={fitFontSize(value, maxTextWidth, detailSize)} color={textColor}>
        {value}
      </GraphicText>
      {isSelected && <SelectionRing radius={metrics.radius} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'space-evenly' },
  selectedCell: { zIndex: 1 },
  selectionRing: { position: 'absolute', inset: -2, borderWidth: 2 },
});
