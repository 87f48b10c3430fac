import { StyleSheet, View } from 'react-native';

import { SERIES_COLORS } from '../../../constants/compare';
import { SPACING } from '../../../constants/spacing';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Spectrum } from '../../components/Spectrum';
import { Text } from '../../components/Text';
import { WavelengthAxis } from '../../components/WavelengthAxis';
import { useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** The emission spectra of `elements`, one above the other on a shared wavelength scale. */
export function StackedSpectra({ elements }) {
  const { t, language } = useTranslation();
  const seriesColors = useThemeVariant(SERIES_COLORS);
  return (
    <Section title={t('compare.section.spectra')}>
      <Card style={styles.card}>
        <View style={styles.spectra}>
          {elements.map(({ z, names }, index) => (
            <View key={z} style={styles.spectrum}>
              <Text preset="label" style={{ color: seriesColors[index] }}>
                {names[language]}
              </Text>
              <Spectrum z={z} />
            </View>
          ))}
        </View>
        <WavelengthAxis />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  spectra: { gap: SPACING.sm },
  spectrum: { gap: SPACING.xs },
});
