import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { PeriodicGrid } from '../PeriodicGrid/PeriodicGrid';
import { usePeriodicGrid } from '../PeriodicGrid/usePeriodicGrid';
import { BackButton } from '../ScreenHeader';
import { Text } from '../Text';
import { ZoomButtons } from '../ZoomableView/ZoomButtons';
import { PanelNote, PanelScrollView } from './PanelParts';

const PANEL_WIDTH = 268;
// The panel widens with large text, up to this factor.
const MAX_PANEL_SCALE = 1.4;

/**
 * For a phone on its side. There the height limits the size of a cell's text, so the table takes
 * the whole height and the header moves into the panel, where the zoom buttons stay in view.
 */
export function SideLayout({ size, title, gridProps, toolbar, controls, details, note }) {
  const { fontScale } = useWindowDimensions();
  const panelWidth = PANEL_WIDTH * Math.min(MAX_PANEL_SCALE, Math.max(1, fontScale));
  const height = size.height - 2 * SPACING.xs;
  const grid = usePeriodicGrid({
    width: size.width - panelWidth,
    maxHeight: height,
    zoomedHeight: height,
  });
  return (
    <View style={styles.row}>
      <View style={{ width: panelWidth }}>
        <View style={styles.header}>
          <BackButton />
          <ZoomButtons zoom={grid.zoom} />
        </View>
        <PanelScrollView>
          <Text
            role="heading"
            aria-level={1}
            preset="bodyStrong"
            maxFontSizeMultiplier={MAX_PANEL_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {toolbar}
          {controls}
          {details}
          <PanelNote note={note} />
        </PanelScrollView>
      </View>
      <PeriodicGrid grid={grid} {...gridProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', paddingTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: { paddingHorizontal: SPACING.xs },
});
