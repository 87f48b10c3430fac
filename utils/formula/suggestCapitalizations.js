import { MAX_SUGGESTION_COUNT } from '../../constants/formula';
import { getElementBySymbol } from '../dataset/elements';

// The lowest total cost is the likeliest reading: CaCO3 before CaCo3, but SiO2 before SIO2.
const COMMON_SYMBOLS = ['H', 'C', 'N', 'O'];
const COST = { common: 2, ordinary: 5, rare: 20 };
const MAX_EXTRA_COST = 10;
const STATE_PATTERN = /^\( *(?:aq|[slg]) *\)$/;

function getCost(element) {
  if (COMMON_SYMBOLS.includes(element.symbol)) return COST.common;
  return element.massIsBracketed ? COST.rare : COST.ordinary;
}

/** Returns each `{text, cost}` that `remainder`, in lowercase, can start with. */
function getPrefixes(remainder) {
  if (STATE_PATTERN.test(remainder)) return [{ text: remainder, cost: 0 }];
  const letters = /^[a-z]{1,2}/.exec(remainder)?.[0];
  if (!letters) return [{ text: remainder[0], cost: 0 }];

  const capital = letters[0].toUpperCase();
  return (letters.length === 1 ? [capital] : [capital, capital + letters[1]])
    .map((symbol) => getElementBySymbol(symbol))
    .filter(Boolean)
    .map((element) => ({ text: element.symbol, cost: getCost(element) }));
}

/** Returns the ways to capitalize `text` so that its letters are element symbols, likeliest first. */
export function suggestCapitalizations(text) {
  const lowercaseText = text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  // readingsFrom[index] keeps only the best readings of the text from `index` on: all of them
  // would number 2^50 for "co" repeated 50 times.
  const readingsFrom = [];
  readingsFrom[text.length] = [{ text: '', cost: 0 }];
  for (let index = text.length - 1; index >= 0; index -= 1) {
    readingsFrom[index] = getPrefixes(lowercaseText.slice(index))
      .flatMap((prefix) =>
        readingsFrom[index + prefix.text.length].map((reading) => ({
          text: prefix.text + reading.text,
          cost: prefix.cost + reading.cost,
        })),
      )
      .sort((first, second) => first.cost - second.cost)
      .slice(0, MAX_SUGGESTION_COUNT);
  }

  const readings = readingsFrom[0];
  // A rare element is offered alone (No), but not where a likelier reading exists (HNo3).
  return readings
    .filter(
      ({ text, cost }) => cost <= readings[0].cost + MAX_EXTRA_COST || getElementBySymbol(text),
    )
    .map((reading) => reading.text);
}
