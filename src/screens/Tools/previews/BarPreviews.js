import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/spacing';
import { getElementBySymbol } from '../../../../utils/dataset/elements';
import { getReductionPotentials } from '../../../../utils/dataset/reductionPotentials';
import { getBarFraction } from '../../../../utils/reactivity/getBarFraction';
import { Bar } from '../../../components/Bar';
import { GraphicText } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';

const REACTIVITY_SYMBOLS = ['K', 'Mg', 'Zn', 'Cu'];
const COMPARED_SYMBOLS = ['Al', 'Fe', 'U'];

function ElementBars({ symbols, barHeight, getFraction }) {
  const theme = useTheme();
  return (
    <View style={styles.bars}>
      {symbols.map(getElementBySymbol).map((element) => (
        <View key={element.z} style={styles.row}>
          <GraphicText size={11} weight="bold" color={theme.text} style={styles.symbol}>
            {element.symbol}
          </GraphicText>
          <Bar
            fraction={getFraction(element)}
            color={theme.category[element.category].strong}
            height={barHeight}
            style={styles.bar}
          />
        </View>
      ))}
    </View>
  );
}

export function ReactivityPreview() {
  const getFraction = ({ z }) =>
    getBarFraction(getReductionPotentials('metal').find((entry) => entry.z === z));
  return <ElementBars symbols={REACTIVITY_SYMBOLS} barHeight={9} getFraction={getFraction} />;
}

export function ComparePreview() {
  const maxDensity = getElementBySymbol('Os').density;
  const getFraction = ({ density }) => density / maxDensity;
  return <ElementBars symbols={COMPARED_SYMBOLS} barHeight={13} getFraction={getFraction} />;
}

const styles = StyleSheet.create({
  bars: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  symbol: { width: 20 },
  bar: { flex: 1 },
});
