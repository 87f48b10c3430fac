import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Bar } from '../../components/Bar';
import { Text } from '../../components/Text';
import { useTextScale } from '../../hooks/useTextScale';

// In points at the default text size. Rows share them, so that their bars start and end in line.
const NAME_WIDTH = 60;
const MIN_BAR_WIDTH = 48;

/** One line of a bar chart: `name`, a bar and `value`, which is given `valueWidth` points. */
export function BarRow({ label, name, value, valueWidth, fraction, color }) {
  const textScale = useTextScale();
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Text style={{ minWidth: NAME_WIDTH * textScale }}>{name}</Text>
      <Bar fraction={fraction} color={color} style={styles.bar} />
      <Text
        preset="bodyStrong"
        isTabular
        style={[styles.value, { minWidth: valueWidth * textScale }]}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  bar: { flexGrow: 1, flexBasis: MIN_BAR_WIDTH },
  value: { marginLeft: 'auto', textAlign: 'right' },
});
