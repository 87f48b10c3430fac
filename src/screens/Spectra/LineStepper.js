import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { getSpectralLines } from '../../../utils/dataset/spectralLines';
import {
  describeLine,
  formatIntensity,
  formatWavelength,
} from '../../../utils/spectrum/formatLine';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';

// The wavelength is large already, and must fit between the buttons unbroken.
const MAX_READOUT_SCALE = 1.3;

/** The selected line, between buttons that select its neighbours, however close they are. */
export function LineStepper({ selection: { z, line }, onSelectLine }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { isTablet } = useWindowClass();
  const lines = getSpectralLines(z);
  const index = lines.indexOf(line);
  useAnnouncement(describeLine(line, t, language));

  const origin = [
    getElement(z).names[language],
    line.isIonized && t('spectrum.ionized'),
    line.band !== 'visible' && t(`spectra.band.${line.band}`),
  ].filter(Boolean);

  function renderStepButton(icon, label, targetLine) {
    return (
      <IconButton
        icon={icon}
        label={label}
        color={theme.accent}
        isDisabled={!targetLine}
        onPress={() => onSelectLine(z, targetLine)}
        style={{ backgroundColor: theme.accentMuted }}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton('chevron-back', t('spectra.previousLine'), lines[index - 1])}
      <View accessible testID="selected-line" style={styles.readout}>
        <Text
          isTabular
          maxFontSizeMultiplier={MAX_READOUT_SCALE}
          preset={isTablet ? 'display' : 'title'}
          style={styles.text}
        >
          {formatWavelength(line, language)}
        </Text>
        <View style={styles.details}>
          <Text preset={isTablet ? 'bodyStrong' : 'captionStrong'} style={styles.text}>
            {origin.join(' · ')}
          </Text>
          <Text preset={isTablet ? 'body' : 'caption'} color="textSecondary" style={styles.text}>
            {t('spectra.intensity', { intensity: formatIntensity(line, t, language) })}
          </Text>
        </View>
      </View>
      {renderStepButton('chevron-forward', t('spectra.nextLine'), lines[index + 1])}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  readout: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});
