import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../constants/spacing';
import { ListCardRow } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useDetailLayout } from './useDetailLayout';

// The rows follow a tall summary, so few of them are in view when a tab opens.
const INITIAL_ITEM_COUNT = 8;

function useContentPadding() {
  const insets = useSafeAreaInsets();
  const { hasSideHeader } = useDetailLayout();
  // Elsewhere the footer covers the bottom inset.
  const bottomInset = hasSideHeader ? insets.bottom : 0;
  return { paddingTop: SPACING.lg, paddingBottom: SPACING.lg + bottomInset };
}

/** A scrolling tab, with `start` and `end` side by side on a tablet. */
export function ColumnsTabLayout({ start, end }) {
  const { hasTwoColumns } = useDetailLayout();
  return (
    <ScreenScrollView contentContainerStyle={useContentPadding()}>
      {hasTwoColumns ? (
        <Columns start={start} end={end} />
      ) : (
        <>
          {start}
          {end}
        </>
      )}
    </ScreenScrollView>
  );
}

/**
 * A tab with a `summary` and a virtualised list of `sections`, each `{key, title, data}`, between
 * `header` and `footer`. On a tablet the summary scrolls on its own, beside the list.
 */
export function ListTabLayout({ summary, header, footer, sections, getRowKey, renderRow }) {
  const { hasTwoColumns } = useDetailLayout();
  const padding = useContentPadding();
  const hasListHeader = !hasTwoColumns || Boolean(header);

  const renderItem = ({ item, index, section }) => (
    <ListCardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
      {renderRow(item)}
    </ListCardRow>
  );
  const renderSectionHeader = ({ section }) => (
    <Section
      title={section.title}
      style={[styles.sectionHeader, !hasListHeader && styles.topSectionHeader]}
    />
  );

  return (
    <View style={styles.panes}>
      {hasTwoColumns && (
        <ScreenScrollView style={styles.pane} contentContainerStyle={[padding, styles.startPane]}>
          {summary}
        </ScreenScrollView>
      )}
      <SectionList
        tabIndex={0}
        sections={sections}
        keyExtractor={getRowKey}
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={5}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {!hasTwoColumns && summary}
            {header}
          </View>
        }
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.listFooter}
        style={styles.pane}
        contentContainerStyle={[styles.list, padding, hasTwoColumns && styles.endPane]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  startPane: { paddingRight: SPACING.sm },
  endPane: { paddingLeft: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg },
  listHeader: { gap: SPACING.lg },
  listFooter: { paddingTop: SPACING.sm },
  sectionHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  topSectionHeader: { paddingTop: 0 },
});
