import { EQUATION_ERROR } from '../../constants/formula';
import { getElement } from '../dataset/elements';
import { getFormulaErrorMessage } from '../formula/getFormulaErrorMessage';
import { typesetFormula } from '../formula/typesetFormula';

/** Returns the message in `language` for an error with an EQUATION_ERROR code. */
export function getEquationErrorMessage(error, t, language) {
  const { code, formula, side } = error;
  const key = `balancer.error.${code}`;
  switch (code) {
    case EQUATION_ERROR.invalidFormula:
      return `${t(key, { formula })}\n${getFormulaErrorMessage(error.cause, t, language)}`;
    case EQUATION_ERROR.emptySide:
      return t(`${key}.${side}`);
    case EQUATION_ERROR.elementOnOneSide:
      return t(`${key}.${side}`, {
        name: getElement(error.z).names[language],
        symbol: error.symbol,
      });
    case EQUATION_ERROR.zeroCoefficient:
    case EQUATION_ERROR.negativeCoefficient:
      return t(key, { formula: typesetFormula(formula) });
    default:
      return t(key, { max: error.max, solutionCount: error.solutionCount });
  }
}
