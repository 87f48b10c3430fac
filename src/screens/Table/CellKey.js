import { StyleSheet, View } from 'react-native';

import { getElementBySymbol } from '../../../utils/dataset/elements';
import { formatAtomicMass } from '../../../utils/format/formatAtomicMass';
import { GraphicText } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** Explains the three lines of a cell, with iron as the example. Sized to the table's gap. */
export function CellKey({ width, height }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const iron = getElementBySymbol('Fe');
  const fontSize = Math.min(width / 20, height / 9);
  const columnStyle = [styles.column, { height: fontSize * 6, paddingHorizontal: fontSize * 0.4 }];
  const cellStyle = { borderColor: theme.outline, borderRadius: fontSize * 0.6 };

  return (
    <View aria-hidden style={[styles.key, { gap: fontSize * 0.4 }]}>
      <View style={[columnStyle, styles.cell, cellStyle]}>
        <GraphicText size={fontSize} color={theme.text}>
          {iron.z}
        </GraphicText>
        <GraphicText size={fontSize * 1.8} weight="bold" color={theme.text}>
          {iron.symbol}
        </GraphicText>
        <GraphicText size={fontSize} color={theme.text}>
          {formatAtomicMass(iron, language)}
        </GraphicText>
      </View>
      <View style={[columnStyle, { gap: fontSize * 0.5 }]}>
        {['atomicNumber', 'symbol', 'atomicMass'].map((property) => (
          <GraphicText key={property} size={fontSize} color={theme.textSecondary}>
            {t(`property.${property}`)}
          </GraphicText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row' },
  column: { justifyContent: 'space-evenly' },
  cell: { alignItems: 'center', borderWidth: 1 },
});
