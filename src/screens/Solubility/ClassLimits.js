import { StyleSheet, View } from 'react-native';

import {
  SLIGHT_MIN_MOL_PER_L,
  SOLUBILITY_CLASSES,
  SOLUBLE_MIN_MOL_PER_L,
} from '../../../constants/solubility';
import { SPACING } from '../../../constants/spacing';
import { formatNumber } from '../../../utils/format/formatNumber';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { ClassKey } from './ClassKey';

/** The full legend: each class with its range of molar solubility. */
export function ClassLimits() {
  const { t, language } = useTranslation();
  const solubleMin = formatNumber(SOLUBLE_MIN_MOL_PER_L, language);
  const slightMin = formatNumber(SLIGHT_MIN_MOL_PER_L, language);
  const rangesByClass = {
    soluble: `≥ ${solubleMin} mol/L`,
    slight: `${slightMin}–${solubleMin} mol/L`,
    insoluble: `< ${slightMin} mol/L`,
    reacts: t('solubility.unstable'),
  };
  return (
    <Section title={t('solubility.conditions')}>
      <ListCard>
        {SOLUBILITY_CLASSES.map((solubilityClass) => (
          <View key={solubilityClass} accessible style={styles.row}>
            <ClassKey solubilityClass={solubilityClass} glyphSize={20} preset="bodyStrong" />
            <Text color="textSecondary" style={styles.range}>
              {rangesByClass[solubilityClass]}
            </Text>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  range: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
