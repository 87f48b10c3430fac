import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/spacing';
import { convertWavelengthToColor } from '../../../../utils/spectrum/convertWavelengthToColor';
import {
  describeLine,
  formatIntensity,
  formatWavelength,
} from '../../../../utils/spectrum/formatLine';
import { Bar } from '../../../components/Bar';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';

/** A line's colour, wavelength and relative intensity. A line that cannot be seen is grey. */
export const SpectralLineRow = memo(function SpectralLineRow({ line }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { wavelengthNm, relIntensity, band, isIonized } = line;
  const color = band === 'visible' ? convertWavelengthToColor(wavelengthNm) : theme.outline;

  return (
    <View accessible role="img" aria-label={describeLine(line, t, language)} style={styles.row}>
      <Swatch fill={color} />
      <View style={styles.wavelength}>
        <Text isTabular>{formatWavelength(line, language)}</Text>
        {isIonized && (
          <Text preset="caption" color="textSecondary">
            {t('spectrum.ionized')}
          </Text>
        )}
      </View>
      <Bar fraction={relIntensity} color={color} height={6} style={styles.bar} />
      <Text preset="bodyStrong" isTabular style={styles.intensity}>
        {formatIntensity(line, t, language)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wavelength: { minWidth: 104 },
  bar: { flex: 1 },
  intensity: { minWidth: 52, textAlign: 'right' },
});
