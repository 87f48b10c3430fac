import { StyleSheet, View } from 'react-native';

import { DECAY_COLORS } from '../../../constants/decayColors';
import { DECAY_MODES } from '../../../constants/nuclides';
import { SPACING } from '../../../constants/spacing';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

export function DecayLegend() {
  const { t } = useTranslation();
  const colors = useThemeVariant(DECAY_COLORS);
  return (
    <View role="group" aria-label={t('chart.legend')} style={styles.legend}>
      {DECAY_MODES.map((decayMode) => (
        <View key={decayMode} style={styles.entry}>
          <Swatch fill={colors[decayMode].fill} />
          <Text preset="caption">{t(`chart.decayMode.${decayMode}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    padding: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
