import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { findAdjacentNuclide } from '../../../utils/nuclide/findNuclides';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

// Each arrow points the way that the selection moves on the chart.
const STEPPERS = [
  { axis: 'z', key: 'protons', decrementIcon: 'arrow-down', incrementIcon: 'arrow-up' },
  { axis: 'n', key: 'neutrons', decrementIcon: 'arrow-back', incrementIcon: 'arrow-forward' },
];

function StepButton({ target, onStep, ...props }) {
  const theme = useTheme();
  return (
    <IconButton
      size={20}
      color={theme.accent}
      isDisabled={target === null}
      onPress={() => onStep(target)}
      {...props}
    />
  );
}

/** The proton and neutron counts of `nuclide`, each between the buttons that change it. */
export function NucleonSteppers({ nuclide, onStep }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {STEPPERS.map(({ axis, key, decrementIcon, incrementIcon }) => (
        <View key={axis} style={styles.stepper}>
          <StepButton
            icon={decrementIcon}
            label={t(`chart.${key}.decrement`)}
            target={findAdjacentNuclide(nuclide, axis, -1)}
            onStep={onStep}
          />
          <View accessible style={styles.count}>
            <Text isTabular preset="bodyStrong">
              {nuclide[axis]}
            </Text>
            <Text preset="micro" color="textSecondary">
              {t(`chart.${key}.unit`, { count: nuclide[axis] })}
            </Text>
          </View>
          <StepButton
            icon={incrementIcon}
            label={t(`chart.${key}.increment`)}
            target={findAdjacentNuclide(nuclide, axis, 1)}
            onStep={onStep}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.xs },
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  count: { minWidth: 48, alignItems: 'center' },
});
