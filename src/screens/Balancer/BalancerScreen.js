import { useRef } from 'react';

import { EQUATION_EXAMPLES, EQUATION_KEYS } from '../../../constants/formulaInput';
import { getElementBySymbol } from '../../../utils/dataset/elements';
import { balanceEquation } from '../../../utils/equation/balanceEquation';
import { getEquationErrorMessage } from '../../../utils/equation/getEquationErrorMessage';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { ExampleList } from '../../components/FormulaForm/ExampleList';
import { FormulaError } from '../../components/FormulaForm/FormulaError';
import { FormulaForm } from '../../components/FormulaForm/FormulaForm';
import { useFormulaForm } from '../../components/FormulaForm/useFormulaForm';
import { Screen } from '../../components/Screen';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTranslation } from '../../hooks/useTranslation';
import { EquationCard } from './EquationCard';
import { SpeciesAmounts } from './SpeciesAmounts';

const ILLUSTRATION_SYMBOLS = ['Fe', 'O'];

export function BalancerScreen() {
  const { t, language } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const form = useFormulaForm(balanceEquation);
  const { outcome } = form;

  function showEquation(equation) {
    scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
    form.submit(equation);
  }

  const error = outcome?.error && (
    <FormulaError
      error={outcome.error}
      message={getEquationErrorMessage(outcome.error, t, language)}
      typedText={form.text}
      onSelectSuggestion={showEquation}
    />
  );

  const start = (
    <>
      <FormulaForm
        isMultiline
        form={form}
        label={t('balancer.fieldLabel')}
        keyNames={EQUATION_KEYS}
        submitTitle={t('balancer.balance')}
        onSubmit={showEquation}
        error={error}
      />
      {outcome?.ok && <EquationCard result={outcome} onSelectSuggestion={showEquation} />}
      {!outcome && (
        <EmptyState
          elements={ILLUSTRATION_SYMBOLS.map((symbol) => getElementBySymbol(symbol))}
          title={t('balancer.emptyTitle')}
          message={t('balancer.emptyMessage')}
        />
      )}
    </>
  );
  const end = outcome?.ok ? (
    <SpeciesAmounts result={outcome} scrollRef={scrollRef} />
  ) : (
    <ExampleList
      examples={EQUATION_EXAMPLES}
      captionScope="balancer.example"
      onSelect={showEquation}
    />
  );

  return (
    <Screen hasTextField title={t('tools.balancer.title')} scrollRef={scrollRef}>
      <Columns start={start} end={end} />
    </Screen>
  );
}
