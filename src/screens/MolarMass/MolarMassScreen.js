import { useCallback, useRef } from 'react';

import { FORMULA_EXAMPLES, FORMULA_KEYS } from '../../../constants/formulaInput';
import { getElementBySymbol } from '../../../utils/dataset/elements';
import { calculateMolarMass } from '../../../utils/formula/calculateMolarMass';
import { getFormulaErrorMessage } from '../../../utils/formula/getFormulaErrorMessage';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { ExampleList } from '../../components/FormulaForm/ExampleList';
import { FormulaError } from '../../components/FormulaForm/FormulaError';
import { FormulaForm } from '../../components/FormulaForm/FormulaForm';
import { useFormulaForm } from '../../components/FormulaForm/useFormulaForm';
import { Screen } from '../../components/Screen';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { useActions, useAppStore } from '../../store/useAppStore';
import { AmountConverter } from './AmountConverter';
import { History } from './History';
import { ResultCard } from './ResultCard';

const ILLUSTRATION_SYMBOLS = ['Na', 'Cl'];

export function MolarMassScreen() {
  const { t, language } = useTranslation();
  const { isWide } = useWindowClass();
  const { addHistoryEntry } = useActions();
  const hasHistory = useAppStore((state) => state.history.length > 0);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const form = useFormulaForm(calculateMolarMass);
  const { outcome, submit } = form;

  const showFormula = useCallback(
    (formula) => {
      scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
      return submit(formula);
    },
    [submit, isMotionReduced],
  );

  function calculateAndSave(formula) {
    const { ok, canonicalFormula, total } = showFormula(formula);
    if (ok) addHistoryEntry({ formula: canonicalFormula, molarMass: total });
  }

  const error = outcome?.error && (
    <FormulaError
      error={outcome.error}
      message={getFormulaErrorMessage(outcome.error, t, language)}
      typedText={form.text}
      onSelectSuggestion={calculateAndSave}
    />
  );
  const history = hasHistory && <History onOpen={showFormula} />;

  const start = (
    <>
      <FormulaForm
        form={form}
        label={t('molarMass.fieldLabel')}
        keyNames={FORMULA_KEYS}
        submitTitle={t('molarMass.calculate')}
        onSubmit={calculateAndSave}
        error={error}
      />
      {!outcome && !hasHistory && (
        <EmptyState
          elements={ILLUSTRATION_SYMBOLS.map((symbol) => getElementBySymbol(symbol))}
          title={t('molarMass.emptyTitle')}
          message={t('molarMass.emptyMessage')}
        />
      )}
      {isWide && history}
    </>
  );
  const end = (
    <>
      {outcome?.ok && <ResultCard result={outcome} onSelectSuggestion={calculateAndSave} />}
      {outcome?.ok && <AmountConverter result={outcome} scrollRef={scrollRef} />}
      {!outcome?.ok && (isWide || !hasHistory) && (
        <ExampleList
          examples={FORMULA_EXAMPLES}
          captionScope="molarMass.example"
          onSelect={calculateAndSave}
        />
      )}
      {!isWide && history}
    </>
  );

  return (
    <Screen hasTextField title={t('tools.molarMass.title')} scrollRef={scrollRef}>
      <Columns start={start} end={end} />
    </Screen>
  );
}
