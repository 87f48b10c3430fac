import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../../constants/spacing';
import { SHELL_LETTERS } from '../../../../constants/subshells';
import { getBohrLayout } from '../../../../utils/element/getBohrLayout';
import { GraphicText } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { BohrShell } from './BohrShell';

const INNER_SHELL_PERIOD_MS = 9000;
const PERIOD_STEP_MS = 8000;
const SYMBOL_FONT_SIZE = 17;

/** The nucleus and its shells, with the outermost shell's electrons in the text colour. */
export function BohrDiagram({ element, size, isRotating }) {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const { fill, text, strong } = theme.category[element.category];
  const { nucleusRadius, electronRadius, orbits } = getBohrLayout(element.shells, size);
  const label = t('detail.electrons.bohrLabel', {
    name: element.names[language],
    shells: element.shells.map((count, index) => `${SHELL_LETTERS[index]} ${count}`).join(', '),
  });
  const nucleusStyle = {
    width: 2 * nucleusRadius,
    height: 2 * nucleusRadius,
    backgroundColor: fill,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.centered, styles.diagram, { width: size, height: size }]}
    >
      {orbits.map((orbit, index) => (
        <BohrShell
          key={SHELL_LETTERS[index]}
          orbit={orbit}
          electronRadius={electronRadius}
          color={index === orbits.length - 1 ? theme.text : strong}
          periodMs={INNER_SHELL_PERIOD_MS + index * PERIOD_STEP_MS}
          isRotating={isRotating}
        />
      ))}
      <View style={[styles.centered, styles.nucleus, nucleusStyle]}>
        <GraphicText size={SYMBOL_FONT_SIZE} weight="bold" color={text}>
          {element.symbol}
        </GraphicText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  // The corners of a rotated shell view would otherwise extend the scrollable area.
  diagram: { overflow: 'hidden' },
  nucleus: { borderRadius: RADIUS.pill },
});
