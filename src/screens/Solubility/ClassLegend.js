import { StyleSheet, View } from 'react-native';

import { SOLUBILITY_CLASSES } from '../../../constants/solubility';
import { SPACING } from '../../../constants/spacing';
import { ClassKey } from './ClassKey';

/** The compact legend that goes under the grid. */
export function ClassLegend() {
  return (
    <View testID="solubility-legend" style={styles.legend}>
      {SOLUBILITY_CLASSES.map((solubilityClass) => (
        <ClassKey
          key={solubilityClass}
          solubilityClass={solubilityClass}
          glyphSize={12}
          preset="caption"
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
});
