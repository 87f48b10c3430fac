import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { ScreenScrollView } from '../Screen';
import { Text } from '../Text';
import { ZoomButtons } from '../ZoomableView/ZoomButtons';

const MIN_HEADING_WIDTH = 140;

export function PanelScrollView({ children }) {
  return <ScreenScrollView contentContainerStyle={styles.panel}>{children}</ScreenScrollView>;
}

/** The panel's heading, with the table's zoom buttons at the end of its line. */
export function PanelHeading({ heading, zoom }) {
  // Large text gets a line of its own: a heading that wrapped at some values would move the slider.
  const flexBasis = MIN_HEADING_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.headingRow}>
      <Text
        role="heading"
        aria-level={2}
        preset="bodyStrong"
        style={[styles.heading, { flexBasis }]}
      >
        {heading}
      </Text>
      <ZoomButtons zoom={zoom} />
    </View>
  );
}

export function PanelNote({ note }) {
  return (
    <Text preset="caption" color="textSecondary" style={styles.note}>
      {note}
    </Text>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  heading: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.xs },
  note: { paddingHorizontal: SPACING.xs },
});
