import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/spacing';
import { getOuterSubshells } from '../../../../utils/element/getOuterSubshells';
import { ListCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { ElectronConfigRow } from '../ElectronConfigRow';
import { SubshellBoxes } from './SubshellBoxes';

/** The orbital box diagram of the subshells after the noble-gas core. */
export function OrbitalsSection({ element }) {
  const { t } = useTranslation();
  const colors = useTheme().category[element.category];
  return (
    <Section title={t('detail.electrons.orbitals')}>
      <ListCard>
        <View style={styles.subshells}>
          {getOuterSubshells(element).map((subshell) => (
            <SubshellBoxes
              key={`${subshell.n}${subshell.letter}`}
              subshell={subshell}
              colors={colors}
            />
          ))}
        </View>
        <ElectronConfigRow element={element} />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  subshells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
