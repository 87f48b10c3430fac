import { useState } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useElementSearch } from '../hooks/useElementSearch';
import { createThemedStyles } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { Dialog } from './Dialog';
import { ElementList } from './ElementList';
import { IconButton } from './IconButton';
import { NoMatchesState } from './NoMatchesState';
import { SearchField } from './SearchField';

/**
 * A dialog that searches the elements and calls `onSelect(z)`. Mount it to show it. Elements in
 * `excludedAtomicNumbers` are not offered.
 */
export function ElementPicker({ excludedAtomicNumbers = [], onSelect, onDismiss }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const elements = useElementSearch({ query }).filter(
    ({ z }) => !excludedAtomicNumbers.includes(z),
  );
  useAnnouncement(t('common.elementCount', { count: elements.length }));

  return (
    <Dialog label={t('common.chooseElement')} onDismiss={onDismiss} style={styles.panel}>
      <View style={styles.header}>
        <SearchField value={query} onChangeText={setQuery} style={styles.field} />
        <IconButton icon="close" size={26} label={t('common.close')} onPress={onDismiss} />
      </View>
      <ElementList
        isSingleColumn
        elements={elements}
        onSelect={onSelect}
        ListEmptyComponent={
          <NoMatchesState actionTitle={t('common.showAllElements')} onAction={() => setQuery('')} />
        }
      />
    </Dialog>
  );
}

const useStyles = createThemedStyles((theme) => ({
  panel: { flex: 1, maxWidth: 520, maxHeight: 720, backgroundColor: theme.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  field: { flex: 1 },
}));
