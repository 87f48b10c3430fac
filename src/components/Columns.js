import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useWindowClass } from '../hooks/useWindowClass';

/** Shows `start` and `end` side by side in a wide window, and one above the other elsewhere. */
export function Columns({ start, end }) {
  const { isWide } = useWindowClass();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
