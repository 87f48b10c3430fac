import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/spacing';
import { ElementList } from '../../components/ElementList';
import { NoMatchesState } from '../../components/NoMatchesState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useElementSearch } from '../../hooks/useElementSearch';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ResultSummary } from './ResultSummary';
import { SearchFilters } from './SearchFilters';
import { useKeyboardVisibility } from './useKeyboardVisibility';

const NO_FILTERS = { blocks: [], categories: [] };

function useResultAnnouncement(count) {
  const { t } = useTranslation();
  const message = count === 0 ? t('common.noMatches') : t('common.elementCount', { count });
  // The tab stays mounted behind others, where a language change would announce it again.
  useAnnouncement(useIsFocused() ? message : null);
}

export function SearchScreen() {
  const { t } = useTranslation();
  const { isLandscape, isShort } = useWindowClass();
  const isKeyboardVisible = useKeyboardVisibility();
  const openElement = useOpenElement();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const elements = useElementSearch({ query, ...filters });
  useResultAnnouncement(elements.length);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [elements]);

  const selectElement = useCallback(
    (z) => {
      Keyboard.dismiss();
      openElement(z);
    },
    [openElement],
  );

  function clearQueryAndFilters() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  // Where height is scarce, the title and the second line of chips give way to the results.
  const isCompact = isShort || isKeyboardVisible;
  const isSingleLine = isShort && isLandscape;

  return (
    <Screen hasTextField isTab isScrolling={false} title={isCompact ? null : t('tabs.search')}>
      <View style={[styles.form, isCompact && styles.compactForm, isSingleLine && styles.line]}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          style={isSingleLine ? styles.lineField : styles.field}
        />
        <SearchFilters
          filters={filters}
          onChange={setFilters}
          isCompact={isCompact}
          style={isSingleLine && styles.lineFilters}
        />
      </View>
      <ElementList
        ref={listRef}
        elements={elements}
        onSelect={selectElement}
        ListHeaderComponent={
          elements.length > 0 ? (
            <ResultSummary
              count={elements.length}
              hasFilters={filters.blocks.length + filters.categories.length > 0}
              isCompact={isCompact}
              onClearFilters={() => setFilters(NO_FILTERS)}
            />
          ) : null
        }
        ListEmptyComponent={
          <NoMatchesState actionTitle={t('search.clearFilters')} onAction={clearQueryAndFilters} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingBottom: SPACING.xs,
  },
  compactForm: { paddingTop: SPACING.sm },
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  lineField: { flex: 2, marginLeft: SPACING.lg, marginRight: SPACING.xs },
  lineFilters: { flex: 3 },
});
