import { StyleSheet, View } from 'react-native';

import { TAB_ROUTES } from '../../constants/routes';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { FONT_WEIGHTS } from '../../constants/typography';
import { Icon } from '../components/Icon';
import { Tab } from '../components/Tab';
import { Text } from '../components/Text';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';

const TAB_ITEMS = {
  [TAB_ROUTES.table]: { icon: 'grid', titleKey: 'tabs.table' },
  [TAB_ROUTES.search]: { icon: 'search', titleKey: 'tabs.search' },
  [TAB_ROUTES.tools]: { icon: 'flask', titleKey: 'tabs.tools' },
  [TAB_ROUTES.favourites]: { icon: 'star', titleKey: 'tabs.favourites' },
  [TAB_ROUTES.settings]: { icon: 'settings', titleKey: 'tabs.settings' },
};

export function TabBar({ state, navigation, insets, isVertical }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const insetStyle = {
    paddingTop: isVertical ? insets.top : 0,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: isVertical ? 0 : insets.right,
  };

  function selectTab(route) {
    // Lists scroll to their top on this event when their tab is already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[isVertical ? styles.sideBar : styles.bottomBar, insetStyle]}>
      {state.routes.map((route, index) => {
        const { icon, titleKey } = TAB_ITEMS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Tab
            key={route.key}
            label={t(titleKey)}
            isSelected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(titleKey)}
            onPress={() => selectTab(route)}
            style={[styles.tab, isVertical && styles.sideTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={theme[color]} />
            <Text
              preset="micro"
              color={color}
              style={[styles.title, isSelected && styles.selectedTitle]}
            >
              {t(titleKey)}
            </Text>
          </Tab>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bottomBar: {
    flexDirection: 'row',
    // At large text sizes the tabs continue on a second line, and no title is cut.
    flexWrap: 'wrap',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.separator,
    backgroundColor: theme.surface,
  },
  sideBar: {
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: theme.separator,
    backgroundColor: theme.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
  },
  sideTab: { paddingHorizontal: SPACING.sm },
  title: { textAlign: 'center' },
  selectedTitle: { fontWeight: FONT_WEIGHTS.semiBold },
}));
