import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SPACING } from '../../../constants/spacing';
import { Tab } from '../../components/Tab';
import { Text } from '../../components/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTextScale } from '../../hooks/useTextScale';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useDetailLayout } from './useDetailLayout';

// The widest padding at which the English titles fit a 390-point screen.
const TAB_PADDING = 7;

/** The row of tabs. Where it is too wide it scrolls, and keeps the selected tab in the centre. */
export function DetailTabs({ tabIds, selectedId, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const textScale = useTextScale();
  const { t } = useTranslation();
  const { hasSideHeader } = useDetailLayout();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [centersById, setCentersById] = useState({});

  const selectedCenter = centersById[selectedId];
  useEffect(() => {
    if (!viewportSize || selectedCenter === undefined) return;
    const x = Math.max(0, selectedCenter - viewportSize.width / 2);
    scrollRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, viewportSize, isMotionReduced]);

  function recordCenter(tabId, { x, width }) {
    setCentersById((centers) => ({ ...centers, [tabId]: x + width / 2 }));
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: hasSideHeader ? insets.top : 0, paddingRight: insets.right },
      ]}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        onLayout={handleViewportLayout}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" style={styles.tabList}>
          {tabIds.map((tabId) => {
            const title = t(`detail.tab.${tabId}`);
            const isSelected = tabId === selectedId;
            return (
              <Tab
                key={tabId}
                label={title}
                isSelected={isSelected}
                onPress={() => onSelect(tabId)}
                onLayout={({ nativeEvent }) => recordCenter(tabId, nativeEvent.layout)}
                style={[styles.tab, { paddingHorizontal: TAB_PADDING * textScale }]}
              >
                <Text preset="label" color={isSelected ? 'text' : 'textSecondary'}>
                  {title}
                </Text>
                {isSelected && <View style={styles.indicator} />}
              </Tab>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.separator,
    backgroundColor: theme.surface,
  },
  scrollContent: { flexGrow: 1 },
  tabList: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  indicator: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: theme.accent,
  },
}));
