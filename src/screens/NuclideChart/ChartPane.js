import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { GraphicText } from '../../components/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ChartPlot } from './ChartPlot';
import { LabeledSwitch } from './LabeledSwitch';

const AXIS_TITLE_SIZE = 12;

/** The chart with its axis titles and the magic-number switch. It fills the size of `style`. */
export function ChartPane({ selection, style }) {
  const { textSecondary } = useTheme();
  const { t } = useTranslation();
  const [size, handleLayout, layoutRef] = useLayoutSize();
  const [hasMagicNumbers, setHasMagicNumbers] = useState(true);
  const titleProps = { size: AXIS_TITLE_SIZE, color: textSecondary, 'aria-hidden': true };

  return (
    <View style={[styles.pane, style]}>
      <View style={styles.header}>
        <GraphicText {...titleProps} style={styles.protonTitle}>
          {t('chart.protonAxis')}
        </GraphicText>
        <LabeledSwitch
          label={t('chart.magicNumbers')}
          isOn={hasMagicNumbers}
          onChange={setHasMagicNumbers}
        />
      </View>
      <View style={styles.plot} ref={layoutRef} onLayout={handleLayout}>
        {size && <ChartPlot size={size} selection={selection} hasMagicNumbers={hasMagicNumbers} />}
      </View>
      <GraphicText {...titleProps} style={styles.neutronTitle}>
        {t('chart.neutronAxis')}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { paddingLeft: SPACING.xs, paddingRight: SPACING.lg, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  protonTitle: { alignSelf: 'flex-end', flexShrink: 0, padding: SPACING.xs },
  plot: { flex: 1, overflow: 'hidden' },
  neutronTitle: { textAlign: 'right' },
});
