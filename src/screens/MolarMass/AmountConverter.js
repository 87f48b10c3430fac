import { useState } from 'react';

import { parseTypedNumber } from '../../../utils/format/parseTypedNumber';
import { convertAmount } from '../../../utils/formula/convertAmount';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { Card } from '../../components/Card';
import { AmountFields } from '../../components/FormulaAmounts/AmountFields';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';

/** Converts between grams and moles of the substance in a `calculateMolarMass` result. */
export function AmountConverter({ result, scrollRef }) {
  const { t, language } = useTranslation();
  const [entry, setEntry] = useState(null);
  const { value, error } = parseTypedNumber(entry?.text ?? '', language);
  return (
    <Section title={t('molarMass.converter')}>
      <Card>
        <AmountFields
          formula={typesetFormula(result.canonicalFormula)}
          entry={entry}
          amounts={error ? null : convertAmount(value, entry.unit, result.total)}
          onChangeEntry={setEntry}
          scrollRef={scrollRef}
        >
          <Text preset="caption" color="textSecondary">
            {t('formula.amountError.empty')}
          </Text>
        </AmountFields>
      </Card>
    </Section>
  );
}
