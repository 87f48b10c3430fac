import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/spacing';
import { getElementBySymbol } from '../../../../utils/dataset/elements';
import { formatFixed } from '../../../../utils/format/formatNumber';
import { calculateMolarMass } from '../../../../utils/formula/calculateMolarMass';
import { typesetFormula } from '../../../../utils/formula/typesetFormula';
import { ElementTile } from '../../../components/ElementTile';
import { GraphicText } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';

const EXAMPLE_FORMULA = 'Ca(OH)2';

export function QuizPreview() {
  return (
    <View style={styles.tiles}>
      {['Au', 'K', 'Ne'].map(getElementBySymbol).map((element) => (
        <ElementTile key={element.z} element={element} size={39} />
      ))}
    </View>
  );
}

export function MolarMassPreview() {
  const theme = useTheme();
  const { language } = useTranslation();
  const { total } = calculateMolarMass(EXAMPLE_FORMULA);
  return (
    <>
      <GraphicText size={22} weight="bold" color={theme.text}>
        {typesetFormula(EXAMPLE_FORMULA)}
      </GraphicText>
      <GraphicText size={13} weight="semiBold" color={theme.accent} style={styles.result}>
        {`${formatFixed(total, 3, language)} g/mol`}
      </GraphicText>
    </>
  );
}

export function BalancerPreview() {
  const theme = useTheme();
  const coefficient = (
    <GraphicText size={20} weight="bold" color={theme.accent}>
      {'2\u2009'}
    </GraphicText>
  );
  return ['H₂ + O₂', 'H₂O'].map((species, index) => (
    <GraphicText key={species} size={20} weight="bold" color={theme.text}>
      {index > 0 && '→ '}
      {coefficient}
      {species}
    </GraphicText>
  ));
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  result: { marginTop: SPACING.xs },
});
