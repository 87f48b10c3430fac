import { StyleSheet, View } from 'react-native';

import { fitFontSize } from '../../../utils/format/fitFontSize';
import { GraphicText } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';

/** The year and the count of known elements, sized to the table's gap. */
export function YearReadout({ width, height, year, countText, label }) {
  const theme = useTheme();
  const yearSize = Math.min(width / 4.5, height / 2.1);
  return (
    <View accessible role="img" aria-label={label} style={styles.readout}>
      <GraphicText size={yearSize} weight="bold" color={theme.text} style={styles.tabular}>
        {year}
      </GraphicText>
      <GraphicText
        size={fitFontSize(countText, width * 0.95, yearSize * 0.3)}
        weight="semiBold"
        color={theme.textSecondary}
      >
        {countText}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
