import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { describeBranches } from '../../../utils/nuclide/describeDecay';
import {
  formatAbundance,
  formatHalfLife,
  formatNuclideName,
} from '../../../utils/nuclide/formatNuclide';
import { ListCard } from '../../components/Card';
import { ElementTile } from '../../components/ElementTile';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { NucleonSteppers } from './NucleonSteppers';

function Quantity({ label, value, note = null }) {
  return (
    <View accessible style={styles.quantity}>
      <Text preset="caption" color="textSecondary">
        {label}
      </Text>
      <Text preset="bodyStrong">{value}</Text>
      {note !== null && (
        <Text preset="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

/** The selected nuclide, with the buttons that move the selection and a link to its element. */
export function NuclideCard({ nuclide, onStep }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const openElement = useOpenElement();
  const element = getElement(nuclide.z);
  const name = formatNuclideName(nuclide, t, language);
  const branches = describeBranches(nuclide, t, language);

  return (
    <ListCard testID="nuclide-card">
      <View style={styles.header}>
        <ElementTile element={element} />
        <Touchable
          label={t('chart.openElement', { nuclide: name, name: element.names[language] })}
          onPress={() => openElement(nuclide.z)}
          style={styles.link}
        >
          <Text preset="headline" style={styles.name}>
            {name}
          </Text>
          <Icon name="chevron-forward" size={20} color={theme.textSecondary} />
        </Touchable>
      </View>
      <NucleonSteppers nuclide={nuclide} onStep={onStep} />
      <View style={styles.quantities}>
        <Quantity
          label={t('nuclide.halfLife')}
          value={formatHalfLife(nuclide, t, language) ?? t('common.notDetermined')}
        />
        <Quantity
          label={t('nuclide.abundance')}
          value={formatAbundance(nuclide, t, language) ?? t('chart.noAbundance')}
        />
      </View>
      <View style={styles.quantities}>
        <Quantity label={t('nuclide.decay')} value={branches.dominant} note={branches.others} />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  link: { flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  quantities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  quantity: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
