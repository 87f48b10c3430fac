import { AMOUNT_UNIT } from '../../constants/formula';
import { convertAmount } from '../formula/convertAmount';

/**
 * Returns `[{grams, moles}]` for every species of a `balanceEquation` result, reactants first, given
 * `amount` in `unit` (an AMOUNT_UNIT) of the species at `speciesIndex`. An electron has 0 grams.
 * Returns null if `amount` gives no finite result, as for any mass of electrons.
 */
export function calculateStoichiometry({ reactants, products }, speciesIndex, amount, unit) {
  const species = [...reactants, ...products];
  const given = species[speciesIndex];
  const givenAmounts = convertAmount(amount, unit, given.molarMass);
  if (!givenAmounts) return null;

  const amounts = species.map((item) => {
    if (item === given) return givenAmounts;
    const moles = (givenAmounts.moles * item.coefficient) / given.coefficient;
    return convertAmount(moles, AMOUNT_UNIT.moles, item.molarMass);
  });
  return amounts.includes(null) ? null : amounts;
}
