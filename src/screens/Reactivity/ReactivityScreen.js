import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { toggleEntry } from '../../../utils/reactivity/toggleEntry';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { DisplacementCard } from './DisplacementCard';
import { ReactivityLayout } from './ReactivityLayout';
import { SeriesList } from './SeriesList';

export function ReactivityScreen() {
  const { t } = useTranslation();
  const [selectedEntries, setSelectedEntries] = useState([]);
  const pressedRowRef = useRef(null);
  const handleToggle = useCallback((entry, rowNode) => {
    pressedRowRef.current = rowNode;
    setSelectedEntries((entries) => toggleEntry(entries, entry));
  }, []);
  const listProps = { selectedEntries, onToggle: handleToggle };

  return (
    <Screen title={t('tools.reactivity.title')} isScrolling={false}>
      <ReactivityLayout
        pressedRowRef={pressedRowRef}
        metalList={<SeriesList series="metal" {...listProps} />}
        halogenList={<SeriesList series="halogen" {...listProps} />}
        rankNote={
          <Text preset="caption" color="textSecondary" style={styles.note}>
            {t('reactivity.rankNote')}
          </Text>
        }
        result={
          <DisplacementCard
            selectedEntries={selectedEntries}
            onClear={() => setSelectedEntries([])}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
