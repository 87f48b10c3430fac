import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Screen } from '../Screen';
import { SideLayout } from './SideLayout';
import { StackedLayout } from './StackedLayout';
import { useHasSidePanel } from './useHasSidePanel';

/**
 * A whole screen made of a recoloured table and a scrolling panel. The table does not scroll with
 * the panel, because its pan gesture takes every drag.
 *
 * `gridProps` go to PeriodicGrid. The panel holds the zoom buttons, the nodes `controls` and
 * `details`, and the text `note`. A panel under the table starts with the text `heading`, and a side
 * panel with `title`. In portrait, `toolbar` is above the table.
 */
export function GridWithPanel({ title, ...layoutProps }) {
  const [size, handleLayout, layoutRef] = useLayoutSize();
  const hasSidePanel = useHasSidePanel();
  const Layout = hasSidePanel ? SideLayout : StackedLayout;

  return (
    <Screen isScrolling={false} title={hasSidePanel ? null : title}>
      <View style={styles.content} ref={layoutRef} onLayout={handleLayout}>
        {size && <Layout size={size} title={title} {...layoutProps} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs },
});
