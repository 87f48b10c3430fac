import { getElementBySymbol } from '../dataset/elements';
import { TOKEN } from './tokenizeFormula';

function mergeTerms(terms) {
  const atoms = [];
  for (const term of terms) {
    const atom = atoms.find(({ element }) => element === term.element);
    if (atom) atom.count += term.count;
    else atoms.push(term);
  }
  return atoms;
}

/** Returns `[{element, count}]` for valid tokens, in order of first appearance. */
export function countAtoms(tokens) {
  const terms = [];
  const groupStarts = [];
  // The index in `terms` of the symbol or group that a count multiplies; null at a part's start.
  let operandStart = null;
  let coefficient = 1;

  for (const { type, text } of tokens) {
    if (type === TOKEN.symbol) {
      operandStart = terms.length;
      terms.push({ element: getElementBySymbol(text), count: coefficient });
    } else if (type === TOKEN.open) {
      groupStarts.push(terms.length);
    } else if (type === TOKEN.close) {
      operandStart = groupStarts.pop();
    } else if (type === TOKEN.separator) {
      operandStart = null;
      coefficient = 1;
    } else if (operandStart === null) {
      coefficient = Number(text);
    } else {
      for (let index = operandStart; index < terms.length; index += 1) {
        terms[index].count *= Number(text);
      }
    }
  }
  return mergeTerms(terms);
}
