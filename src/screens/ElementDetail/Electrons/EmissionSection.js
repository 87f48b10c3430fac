import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../../../constants/routes';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Spectrum } from '../../../components/Spectrum';
import { WavelengthAxis } from '../../../components/WavelengthAxis';
import { useTranslation } from '../../../hooks/useTranslation';

/** The visible band with its axis and, if element `z` has any lines, a link to the simulator. */
export function EmissionSection({ z, hasLines }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Section title={t('detail.electrons.emissionLines')}>
      <Card>
        <View>
          <Spectrum z={z} hasGlow style={styles.spectrum} />
          <WavelengthAxis z={z} />
        </View>
        {hasLines && (
          <Button
            variant="secondary"
            title={t('detail.electrons.openSimulator')}
            onPress={() => navigation.navigate(ROUTES.spectra, { z })}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  spectrum: { minHeight: 64 },
});
