import { memo } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../constants/spacing';
import { convertWavelengthToColor } from '../../../utils/spectrum/convertWavelengthToColor';
import {
  describeLine,
  formatIntensity,
  formatWavelength,
} from '../../../utils/spectrum/formatLine';
import { Bar } from '../../components/Bar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTextScale } from '../../hooks/useTextScale';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

// Minimum widths align the bars of all rows. At large text, every row wraps its intensity alike.
const MIN_WAVELENGTH_WIDTH = 112;
const MIN_PERCENTAGE_WIDTH = 56;

/** A line's wavelength and intensity. A press calls `onSelect(z, line)`. */
export const LineRow = memo(function LineRow({ z, line, isSelected, onSelect }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t, language } = useTranslation();
  const textScale = useTextScale();
  const color =
    line.band === 'visible' ? convertWavelengthToColor(line.wavelengthNm) : theme.outline;
  return (
    <Touchable
      role="radio"
      label={describeLine(line, t, language)}
      aria-checked={isSelected}
      onPress={() => onSelect(z, line)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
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
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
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
  selectedRow: { backgroundColor: theme.accentMuted },
  intensity: { flexGrow: 1, flexBasis: 104, flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
  percentage: { paddingLeft: SPACING.xs, textAlign: 'right' },
}));
