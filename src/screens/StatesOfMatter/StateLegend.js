import { StyleSheet, View } from 'react-native';

import { STATE_COLORS } from '../../../constants/stateColors';
import { STATES } from '../../../constants/statesOfMatter';
import { fitFontSize } from '../../../utils/format/fitFontSize';
import { GraphicText } from '../../components/Text';
import { useTheme, useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

/** The temperature and the element count of each state, sized to the table's gap. */
export function StateLegend({ width, height, kelvin, celsius, countsByState, label }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const stateColors = useThemeVariant(STATE_COLORS);
  const fontSize = Math.min(width / 18, height / 8.5);
  const entryWidth = width * 0.45;
  const entryStyle = {
    width: entryWidth,
    height: fontSize * 1.9,
    paddingHorizontal: fontSize * 0.5,
    borderRadius: fontSize * 0.5,
  };
  const getEntryText = (state) => `${t(`property.state.${state}`)} ${t(`states.symbol.${state}`)}`;
  const entryFontSize = Math.min(
    ...STATES.map((state) =>
      fitFontSize(getEntryText(state), entryWidth - fontSize * 2.6, fontSize),
    ),
  );

  return (
    <View accessible role="img" aria-label={label} style={{ gap: fontSize * 0.5 }}>
      <View style={[styles.readout, { gap: fontSize * 0.7 }]}>
        <GraphicText size={fontSize * 2.2} weight="bold" color={theme.text}>
          {kelvin}
        </GraphicText>
        <GraphicText size={fontSize * 1.3} weight="semiBold" color={theme.textSecondary}>
          {celsius}
        </GraphicText>
      </View>
      <View style={[styles.entries, { width, gap: fontSize * 0.3 }]}>
        {STATES.map((state) => {
          const { fill, text } = stateColors[state];
          return (
            <View key={state} style={[styles.entry, entryStyle, { backgroundColor: fill }]}>
              <GraphicText size={entryFontSize} color={text}>
                {getEntryText(state)}
              </GraphicText>
              <GraphicText size={fontSize * 1.1} weight="bold" color={text}>
                {countsByState[state]}
              </GraphicText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
  entries: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  entry: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
