import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../constants/spacing';
import { convertWavelengthToColor } from '../../utils/spectrum/convertWavelengthToColor';
import { formatIntensity, formatWavelength } from '../../utils/spectrum/formatLine';
import { useTextScale } from '../hooks/useTextScale';
import { useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { Bar } from './Bar';
import { Icon } from './Icon';
import { Text } from './Text';

// Minimum widths align the bars of all rows. At large text, every row wraps its intensity alike.
const MIN_WAVELENGTH_WIDTH = 112;
const MIN_PERCENTAGE_WIDTH = 56;

/** The content of a spectral line's row: its colour (grey if invisible), wavelength and intensity. */
export function SpectralLineValues({ line, isSelected = false }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const textScale = useTextScale();
  const color =
    line.band === 'visible' ? convertWavelengthToColor(line.wavelengthNm) : theme.outline;
  return (
    <View style={[styles.row, isSelected && { backgroundColor: theme.accentMuted }]}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse'}
        size={16}
        color={isSelected ? theme.accent : color}
      />
      <View style={{ minWidth: MIN_WAVELENGTH_WIDTH * textScale }}>
        <Text isTabular preset={isSelected ? 'bodyStrong' : 'body'}>
          {formatWavelength(line, language)}
        </Text>
        {line.isIonized && (
          <Text preset="caption" color="textSecondary">
            {t('spectrum.ionized')}
          </Text>
        )}
      </View>
      <View style={styles.intensity}>
        <Bar fraction={line.relIntensity} color={color} height={6} style={styles.bar} />
        <Text
          isTabular
          preset="label"
          style={[styles.percentage, { minWidth: MIN_PERCENTAGE_WIDTH * textScale }]}
        >
          {formatIntensity(line, t, language)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  intensity: { flexGrow: 1, flexBasis: 104, flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
  percentage: { paddingLeft: SPACING.xs, textAlign: 'right' },
});
