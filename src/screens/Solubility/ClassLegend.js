import { StyleSheet, View } from 'react-native';

import { SOLUBILITY_CLASSES } from '../../../constants/solubility';
import { SPACING } from '../../../constants/spacing';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ClassGlyph, useClassColors } from './ClassGlyph';

function LegendEntry({ solubilityClass, isLarge }) {
  const { t } = useTranslation();
  const { fill } = useClassColors(solubilityClass);
  return (
    <View style={styles.entry}>
      <View style={[styles.key, { backgroundColor: fill }]}>
        <ClassGlyph solubilityClass={solubilityClass} size={isLarge ? 20 : 12} />
      </View>
      <Text preset={isLarge ? 'headline' : 'caption'} style={styles.name}>
        {t(`solubility.class.${solubilityClass}`)}
      </Text>
    </View>
  );
}

export function ClassLegend() {
  const { isWide, isShort } = useWindowClass();
  return (
    <View testID="solubility-legend" style={styles.legend}>
      {SOLUBILITY_CLASSES.map((solubilityClass) => (
        <LegendEntry
          key={solubilityClass}
          solubilityClass={solubilityClass}
          isLarge={isWide && !isShort}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    rowGap: SPACING.xs,
  },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  key: { padding: 3, borderRadius: 5 },
  name: { flexShrink: 1 },
});
