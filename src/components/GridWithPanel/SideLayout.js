import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { PeriodicGrid } from '../PeriodicGrid/PeriodicGrid';
import { usePeriodicGrid } from '../PeriodicGrid/usePeriodicGrid';
import { StackHeader } from '../ScreenHeader';
import { PanelHeading, PanelNote, PanelScrollView } from './PanelParts';

const PANEL_WIDTH = 256;

/**
 * For a phone on its side. There the height limits the size of a cell's text, so the table takes
 * the whole height and the header moves into the panel.
 */
export function SideLayout({ size, title, gridProps, toolbar, heading, controls, details, note }) {
  const height = size.height - 2 * SPACING.xs;
  const grid = usePeriodicGrid({
    width: size.width - PANEL_WIDTH,
    maxHeight: height,
    zoomedHeight: height,
  });
  return (
    <View style={styles.row}>
      <View style={styles.panel}>
        <StackHeader title={title} />
        <PanelScrollView>
          {toolbar}
          {controls}
          {details}
          <PanelHeading heading={heading} zoom={grid.zoom} />
          <PanelNote note={note} />
        </PanelScrollView>
      </View>
      <PeriodicGrid grid={grid} {...gridProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', paddingTop: SPACING.xs },
  panel: { width: PANEL_WIDTH },
});
