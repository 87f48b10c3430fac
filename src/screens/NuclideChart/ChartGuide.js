import { StyleSheet, View } from 'react-native';

import { DECAY_COLORS } from '../../../constants/decayColors';
import { DECAY_MODES } from '../../../constants/nuclides';
import { SPACING } from '../../../constants/spacing';
import { Card, Separator } from '../../components/Card';
import { Section } from '../../components/Section';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** Explains each colour of the chart, and the magic numbers. */
export function ChartGuide() {
  const { t } = useTranslation();
  const colors = useThemeVariant(DECAY_COLORS);
  return (
    <Section title={t('chart.legend')} style={styles.section}>
      <Card style={styles.card}>
        {DECAY_MODES.map((decayMode) => (
          <View key={decayMode} style={styles.entry}>
            <Swatch fill={colors[decayMode].fill} size={16} />
            <Text preset="chip" style={styles.explanation}>
              {t(`chart.guide.${decayMode}`)}
            </Text>
          </View>
        ))}
        <Separator style={styles.separator} />
        <Text preset="caption" color="textSecondary">
          {t('chart.guide.magicNumbers')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  card: { gap: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  explanation: { flex: 1 },
  separator: { marginHorizontal: 0 },
});
