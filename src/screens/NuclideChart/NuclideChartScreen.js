import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeNuclide } from '../../../utils/nuclide/describeDecay';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ChartPane } from './ChartPane';
import { DetailPane } from './DetailPane';
import { GoToDialog } from './GoToDialog';
import { useNuclideSelection } from './useNuclideSelection';

const MIN_SIDE_PANE_WIDTH = 312;
// The chart's share of the window's height when it is above the details.
const PHONE_CHART_FRACTION = 0.45;
const TABLET_CHART_FRACTION = 0.58;
const MIN_CHART_HEIGHT = 272;

export function NuclideChartScreen({ route }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { height } = useWindowDimensions();
  const { isLandscape, isWide } = useWindowClass();
  const selection = useNuclideSelection(route.params);
  const [isGoToOpen, setIsGoToOpen] = useState(false);
  useAnnouncement(describeNuclide(selection.nuclide, t, language));

  function handleGoTo(nuclide) {
    setIsGoToOpen(false);
    selection.goTo(nuclide);
  }

  const headerProps = {
    title: t('tools.nuclideChart.title'),
    actions: (
      <IconButton
        icon="search-outline"
        color={theme.accent}
        label={t('chart.goTo.title')}
        onPress={() => setIsGoToOpen(true)}
      />
    ),
  };
  const chartFraction = isWide ? TABLET_CHART_FRACTION : PHONE_CHART_FRACTION;
  const chartHeight = Math.max(MIN_CHART_HEIGHT, height * chartFraction);

  // In landscape the header moves above the details, which gives the chart the whole height.
  return (
    <Screen isScrolling={false} {...(!isLandscape && headerProps)}>
      <View style={[styles.fill, isLandscape && styles.row]}>
        {isLandscape && (
          <View style={styles.sidePane}>
            <StackHeader {...headerProps} />
            <DetailPane selection={selection} />
          </View>
        )}
        <ChartPane
          selection={selection}
          style={isLandscape ? styles.fill : { height: chartHeight }}
        />
        {!isLandscape && <DetailPane selection={selection} />}
      </View>
      {isGoToOpen && <GoToDialog onSelect={handleGoTo} onDismiss={() => setIsGoToOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePane: { width: '33%', minWidth: MIN_SIDE_PANE_WIDTH },
});
