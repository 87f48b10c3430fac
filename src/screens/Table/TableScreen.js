import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getElements } from '../../../utils/dataset/elements';
import { ElementList } from '../../components/ElementList';
import { Screen } from '../../components/Screen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { useAppStore } from '../../store/useAppStore';
import { NarrowTable } from './NarrowTable';
import { ViewToggle } from './ViewToggle';
import { WideTable } from './WideTable';

/** Returns the view in use: the default one, until the toggle or that setting changes. */
function useTableView() {
  const defaultView = useAppStore((state) => state.settings.defaultView);
  const [choice, setChoice] = useState({ view: defaultView, defaultView });
  if (choice.defaultView !== defaultView) setChoice({ view: defaultView, defaultView });
  return [choice.view, (view) => setChoice({ view, defaultView })];
}

export function TableScreen() {
  const { t } = useTranslation();
  const { isLandscape, isShort, isWide } = useWindowClass();
  const openElement = useOpenElement();
  const [size, handleLayout, layoutRef] = useLayoutSize();
  const [view, setView] = useTableView();
  const [highlightedCategory, setHighlightedCategory] = useState(null);

  // A phone on its side gives its whole height to the table, with the toggle beside it.
  const hasHeader = !(isShort && isLandscape && view === 'grid');
  const toggle = <ViewToggle view={view} onChange={setView} isVertical={!hasHeader} />;
  const tableProps = {
    size,
    highlightedCategory,
    onToggleCategory: (category) =>
      setHighlightedCategory(category === highlightedCategory ? null : category),
  };

  function renderGrid() {
    if (!isLandscape && !isWide) return <NarrowTable {...tableProps} />;
    return <WideTable {...tableProps} viewToggle={hasHeader ? null : toggle} />;
  }

  return (
    <Screen isTab isScrolling={false} title={hasHeader ? t('table.title') : null} actions={toggle}>
      <View style={styles.content} ref={layoutRef} onLayout={handleLayout}>
        {view === 'list' && <ElementList elements={getElements()} onSelect={openElement} />}
        {view === 'grid' && size && renderGrid()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
