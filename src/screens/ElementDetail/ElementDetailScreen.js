import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getElement } from '../../../utils/dataset/elements';
import { getElementLabel } from '../../../utils/i18n/elementLabels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PressGuardContext } from '../../hooks/usePressGuard';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { DetailHeader } from './DetailHeader';
import { DetailTabs } from './DetailTabs';
import { ElectronsTab } from './Electrons/ElectronsTab';
import { ElementPager } from './ElementPager';
import { HistoryTab } from './History/HistoryTab';
import { IsotopesTab } from './Isotopes/IsotopesTab';
import { OverviewTab } from './Overview/OverviewTab';
import { PropertiesTab } from './Properties/PropertiesTab';
import { useDetailLayout } from './useDetailLayout';
import { useElementSwipe } from './useElementSwipe';

// With Metro's inline requires, a tab's code first runs when the tab is first shown.
const TAB_RENDERERS = {
  overview: (element) => <OverviewTab element={element} />,
  properties: (element) => <PropertiesTab element={element} />,
  electrons: (element) => <ElectronsTab element={element} />,
  isotopes: (element) => <IsotopesTab element={element} />,
  history: (element) => <HistoryTab element={element} />,
};
const TAB_IDS = Object.keys(TAB_RENDERERS);

export function ElementDetailScreen({ navigation, route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t, language } = useTranslation();
  const { hasSideHeader } = useDetailLayout();
  const [tabId, setTabId] = useState('overview');

  const element = getElement(route.params.z);
  const showElement = (z) => navigation.setParams({ z });
  const { gesture, pressGuard, contentStyle } = useElementSwipe(element.z, showElement);
  useAnnouncement(getElementLabel(element, t, language));

  const pager = <ElementPager element={element} onSelect={showElement} />;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View role="main" collapsable={false} style={[styles.screen, hasSideHeader && styles.row]}>
        <PressGuardContext value={pressGuard}>
          <DetailHeader element={element}>{hasSideHeader && pager}</DetailHeader>
          <View style={styles.body}>
            <DetailTabs tabIds={TAB_IDS} selectedId={tabId} onSelect={setTabId} />
            <Animated.View style={[styles.fill, { paddingRight: insets.right }, contentStyle]}>
              {TAB_RENDERERS[tabId](element)}
            </Animated.View>
            {!hasSideHeader && pager}
          </View>
        </PressGuardContext>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  row: { flexDirection: 'row' },
  body: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
}));
