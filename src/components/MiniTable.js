import { View } from 'react-native';

import { GROUP_COUNT } from '../../constants/periodicTable';
import { getElements } from '../../utils/dataset/elements';
import { getRowOffset, TOTAL_ROW_SPAN } from '../../utils/grid/gridLayout';
import { CellMosaic } from './CellMosaic';

/** A thumbnail of the table, coloured by `getFill(element)`. Without `label` it is decorative. */
export function MiniTable({ width, getFill, label }) {
  const accessibilityProps = label ? { accessible: true, role: 'img', 'aria-label': label } : null;
  const cells = getElements().map((element) => ({
    x: element.gridCol - 1,
    y: getRowOffset(element.gridRow),
    fill: getFill(element),
  }));
  return (
    <View {...accessibilityProps}>
      <CellMosaic
        cells={cells}
        columnCount={GROUP_COUNT}
        rowCount={TOTAL_ROW_SPAN}
        cellSize={width / GROUP_COUNT}
      />
    </View>
  );
}
