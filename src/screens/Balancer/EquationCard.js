import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { FONT_WEIGHTS } from '../../../constants/typography';
import { typesetEquation, typesetTerms } from '../../../utils/equation/typesetEquation';
import { Card } from '../../components/Card';
import { Suggestions } from '../../components/FormulaForm/Suggestions';
import { CopyButton } from '../../components/FormulaResult/CopyButton';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { AtomCounts } from './AtomCounts';

/** Shows a result of `balanceEquation`: the equation, its coefficients and the atoms of each side. */
export function EquationCard({ result, onSelectSuggestion }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const equation = typesetEquation(result);
  const summary = t('balancer.summary', { equation });
  useAnnouncement(summary);

  return (
    <Card>
      <View accessible role="status" aria-label={summary} style={styles.summary}>
        <View style={styles.status}>
          <Icon name="checkmark-circle" size={20} color={theme.success} />
          <Text preset="label" color="success" style={styles.statusText}>
            {t('balancer.balanced')}
          </Text>
        </View>
        <Text preset="title" style={styles.equation}>
          {typesetTerms(result).map(({ operator, coefficient, species }, index) => (
            <Fragment key={index}>
              {operator}
              <Text preset="title" color="accent">
                {coefficient}
              </Text>
              {species}
            </Fragment>
          ))}
        </Text>
      </View>
      <CopyButton label={t('balancer.copy')} text={equation} />
      <Text preset="caption" color="textSecondary">
        {t('balancer.coefficients', { coefficients: result.coefficients.join(', ') })}
      </Text>
      {result.alternativeEquation !== null && (
        <Suggestions texts={[result.alternativeEquation]} onSelect={onSelectSuggestion} />
      )}
      <AtomCounts result={result} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: SPACING.xxl },
  statusText: { flexShrink: 1 },
  equation: { fontWeight: FONT_WEIGHTS.regular },
});
