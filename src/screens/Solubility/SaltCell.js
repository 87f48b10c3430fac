import { memo, useCallback } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../../constants/spacing';
import { getSaltLabel } from '../../../utils/solubility/describeSalt';
import { Touchable } from '../../components/Touchable';
import { useArrowKeyFocus } from '../../hooks/useArrowKeyFocus';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ClassGlyph, useClassColors } from './ClassGlyph';

const CELL_INSET = 1.5;
const OFFSETS_BY_DIRECTION = { left: [0, -1], right: [0, 1], up: [-1, 0], down: [1, 0] };

const getPositionKey = (rowIndex, columnIndex) => `${rowIndex},${columnIndex}`;

/** One salt of the grid. The cells share `nodesByPosition`, a Map, to pass on the keyboard focus. */
export const SaltCell = memo(function SaltCell({
  cell,
  rowIndex,
  columnIndex,
  columnWeight,
  glyphSize,
  isSelected,
  nodesByPosition,
  onSelect,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fill } = useClassColors(cell.class);
  const { linkNeighbors, focusProps } = useArrowKeyFocus((direction) => {
    const [rowOffset, columnOffset] = OFFSETS_BY_DIRECTION[direction];
    return nodesByPosition.get(getPositionKey(rowIndex + rowOffset, columnIndex + columnOffset));
  });
  const registerNode = useCallback(
    (node) => {
      nodesByPosition.set(getPositionKey(rowIndex, columnIndex), node);
    },
    [nodesByPosition, rowIndex, columnIndex],
  );

  return (
    <Touchable
      ref={registerNode}
      label={getSaltLabel(cell, t)}
      role="radio"
      aria-checked={isSelected}
      hitSlop={CELL_INSET}
      onPress={() => onSelect(cell)}
      onKeyboardFocus={linkNeighbors}
      style={[styles.cell, { flex: columnWeight, backgroundColor: fill }]}
      {...focusProps}
    >
      <ClassGlyph solubilityClass={cell.class} size={glyphSize} />
      {isSelected && <View style={styles.selectionRing} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: CELL_INSET,
    borderRadius: RADIUS.sm,
  },
  selectionRing: {
    position: 'absolute',
    inset: -2,
    borderRadius: RADIUS.sm + 2,
    borderWidth: 3,
    borderColor: theme.text,
  },
}));
