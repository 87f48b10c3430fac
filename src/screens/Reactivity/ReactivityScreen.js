import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { toggleEntry } from '../../../utils/reactivity/toggleEntry';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { DisplacementCard } from './DisplacementCard';
import { SeriesList } from './SeriesList';

export function ReactivityScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isLandscape, isShort } = useWindowClass();
  const [selectedEntries, setSelectedEntries] = useState([]);
  const handleToggle = useCallback(
    (entry) => setSelectedEntries((entries) => toggleEntry(entries, entry)),
    [],
  );

  const listProps = { selectedEntries, onToggle: handleToggle };
  const halogenList = <SeriesList series="halogen" {...listProps} />;
  const hasHalogensInPanel = isLandscape && !isShort;
  const rankNote = (
    <Text preset="caption" color="textSecondary" style={styles.note}>
      {t('reactivity.rankNote')}
    </Text>
  );

  // The result has a panel of its own, so that it stays in view while the lists scroll.
  return (
    <Screen title={t('tools.reactivity.title')} isScrolling={false}>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={isLandscape ? styles.listColumn : styles.fill}>
          <ScreenScrollView>
            {!isLandscape && rankNote}
            <SeriesList series="metal" {...listProps} />
            {!hasHalogensInPanel && halogenList}
          </ScreenScrollView>
        </View>
        <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={isLandscape && styles.sidePanelContent}
          >
            <DisplacementCard
              selectedEntries={selectedEntries}
              onClear={() => setSelectedEntries([])}
            />
            {hasHalogensInPanel && halogenList}
            {isLandscape && rankNote}
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  listColumn: { flex: 6 },
  sidePanel: { flex: 5 },
  sidePanelContent: { gap: SPACING.lg, paddingVertical: SPACING.sm, paddingRight: SPACING.lg },
  bottomPanel: {
    maxHeight: '50%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: theme.separator,
  },
  note: { paddingHorizontal: SPACING.xs },
}));
