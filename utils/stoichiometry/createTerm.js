/** Returns one term of an equation. `state` is 's', 'l', 'g' or 'aq'. */
export function createTerm(coefficient, formula, state) {
  return { coefficient, formula, state };
}
