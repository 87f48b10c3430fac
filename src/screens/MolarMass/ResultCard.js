import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { FONT_WEIGHTS } from '../../../constants/typography';
import {
  MOLAR_MASS_UNIT,
  formatMassValue,
  formatMolarMass,
} from '../../../utils/formula/formatMass';
import { suggestLookalike } from '../../../utils/formula/suggestLookalike';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/FormulaResult/CopyButton';
import { EstimateNote } from '../../components/FormulaResult/EstimateNote';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { Breakdown } from './Breakdown';
import { LookalikeNote } from './LookalikeNote';

// Within both limits, the total stays on one line of a 320-point window.
const MAX_DISPLAY_LENGTH = 8;
const MAX_TOTAL_FONT_SCALE = 1.25;

/** Shows a result of `calculateMolarMass`. */
export function ResultCard({ result, onSelectSuggestion }) {
  const { t, language } = useTranslation();
  const formula = typesetFormula(result.canonicalFormula);
  const totalText = formatMassValue(result.total, language);
  const molarMass = formatMolarMass(result.total, language);
  const lookalike = suggestLookalike(result.canonicalFormula);
  const summaryKey = result.estimated ? 'molarMass.estimatedSummary' : 'molarMass.summary';
  const summary = t(summaryKey, { formula, molarMass });
  useAnnouncement(summary);

  return (
    <Card>
      <View accessible role="status" aria-label={summary}>
        <Text preset="title" style={styles.formula}>
          {formula}
        </Text>
        <View style={styles.total}>
          <Text
            preset={totalText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
            maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}
          >
            {totalText}
          </Text>
          <Text color="textSecondary">{MOLAR_MASS_UNIT}</Text>
        </View>
      </View>
      <CopyButton label={t('molarMass.copy')} text={molarMass} />
      {result.estimated && <EstimateNote />}
      {lookalike && <LookalikeNote lookalike={lookalike} onSelect={onSelectSuggestion} />}
      <Breakdown rows={result.rows} />
    </Card>
  );
}

const styles = StyleSheet.create({
  formula: { marginRight: SPACING.xxl, fontWeight: FONT_WEIGHTS.regular },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
