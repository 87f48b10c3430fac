import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { GraphicText } from '../Text';
import { getCellFrame } from './GridCell';

/** The outlined cell in group 3 that stands for a detached row. */
export function SeriesMarker({ marker, geometry }) {
  const theme = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.marker, getCellFrame(marker, geometry), { borderColor: theme.outline }]}
    >
      <GraphicText
        size={geometry.metrics.detailSize}
        color={theme.textSecondary}
        style={styles.range}
      >
        {`${marker.firstZ}\n–\n${marker.lastZ}`}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  range: { textAlign: 'center' },
});
