import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useWindowClass } from '../../hooks/useWindowClass';
import { PeriodicGrid } from '../PeriodicGrid/PeriodicGrid';
import { usePeriodicGrid } from '../PeriodicGrid/usePeriodicGrid';
import { PanelHeading, PanelNote, PanelScrollView } from './PanelParts';

// The table's share of the height. Cells of a narrow table gain no text size past the aspect limit.
const NARROW_HEIGHT_FRACTION = 0.55;
const WIDE_HEIGHT_FRACTION = 0.675;
const MAX_TABLE_ASPECT = 0.88;

/** The table above its panel, which has two columns in a wide window. */
export function StackedLayout({ size, gridProps, toolbar, heading, controls, details, note }) {
  const { isLandscape, isWide } = useWindowClass();
  const heightFraction = isWide ? WIDE_HEIGHT_FRACTION : NARROW_HEIGHT_FRACTION;
  const grid = usePeriodicGrid({
    width: size.width,
    maxHeight: Math.min(size.height * heightFraction, size.width * MAX_TABLE_ASPECT),
  });
  const isNoteInFirstColumn = isWide && !controls;

  return (
    <>
      {toolbar && !isLandscape && <View style={styles.toolbar}>{toolbar}</View>}
      <PeriodicGrid grid={grid} {...gridProps} />
      <PanelScrollView>
        <View style={[styles.stack, isWide && styles.row]}>
          <View style={[styles.stack, isWide && styles.column]}>
            {isLandscape && toolbar}
            <PanelHeading heading={heading} zoom={grid.zoom} />
            {controls}
            {isNoteInFirstColumn && <PanelNote note={note} />}
          </View>
          <View style={[styles.stack, isWide && styles.column]}>
            {details}
            {!isNoteInFirstColumn && <PanelNote note={note} />}
          </View>
        </View>
      </PanelScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg },
  stack: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
});
