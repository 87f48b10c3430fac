import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AMOUNT_UNIT } from '../../../constants/formula';
import { SPACING } from '../../../constants/spacing';
import { calculateStoichiometry } from '../../../utils/equation/calculateStoichiometry';
import { parseTypedNumber } from '../../../utils/format/parseTypedNumber';
import { formatMolarMass } from '../../../utils/formula/formatMass';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { ListCard } from '../../components/Card';
import { AmountFields } from '../../components/FormulaAmounts/AmountFields';
import { EstimateNote } from '../../components/FormulaResult/EstimateNote';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';

const ELECTRON_UNITS = [AMOUNT_UNIT.moles];

/** Grams and moles for every species of a `balanceEquation` result. Any one gives all the others. */
export function SpeciesAmounts({ result, scrollRef }) {
  const { t, language } = useTranslation();
  const { reactants, products } = result;
  // `{speciesIndex, unit, text}` of the field that was typed in last.
  const [entry, setEntry] = useState(null);
  const { value, error } = parseTypedNumber(entry?.text ?? '', language);
  const amounts = error
    ? null
    : calculateStoichiometry(result, entry.speciesIndex, value, entry.unit);

  function renderSpecies(species, speciesIndex) {
    const formula = typesetFormula(species.formula);
    const isElectron = species.molarMass === 0;
    return (
      <AmountFields
        key={speciesIndex}
        formula={formula}
        units={isElectron ? ELECTRON_UNITS : undefined}
        entry={entry?.speciesIndex === speciesIndex ? entry : null}
        amounts={amounts?.[speciesIndex]}
        onChangeEntry={(newEntry) => setEntry({ ...newEntry, speciesIndex })}
        scrollRef={scrollRef}
        style={styles.species}
      >
        <View accessible style={styles.heading}>
          <Text preset="headline" style={styles.formula}>
            {formula}
          </Text>
          {!isElectron && (
            <Text isTabular preset="caption" color="textSecondary">
              {formatMolarMass(species.molarMass, language)}
            </Text>
          )}
        </View>
      </AmountFields>
    );
  }

  return (
    <>
      <Section title={t('balancer.reactantAmounts')}>
        <Text preset="caption" color="textSecondary" style={styles.hint}>
          {t('balancer.amountsHint')}
        </Text>
        <ListCard>{reactants.map(renderSpecies)}</ListCard>
      </Section>
      <Section title={t('balancer.productAmounts')}>
        <ListCard>
          {products.map((species, index) => renderSpecies(species, reactants.length + index))}
        </ListCard>
      </Section>
      {[...reactants, ...products].some(({ estimated }) => estimated) && <EstimateNote />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
  species: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  formula: { flexShrink: 1 },
});
