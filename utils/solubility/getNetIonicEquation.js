import { createTerm } from '../stoichiometry/createTerm';

const WATER = createTerm(1, 'H2O', 'l');

// The salts that do not precipitate as their nominal formula.
const EQUATION_BY_FORMULA = {
  AgOH: {
    reactants: [createTerm(2, 'Ag^+', 'aq'), createTerm(2, 'OH^-', 'aq')],
    products: [createTerm(1, 'Ag2O', 's'), WATER],
  },
  CuCO3: {
    reactants: [createTerm(2, 'Cu^2+', 'aq'), createTerm(2, 'CO3^2-', 'aq'), WATER],
    products: [createTerm(1, 'Cu2CO3(OH)2', 's'), createTerm(1, 'CO2', 'g')],
  },
  CuI2: {
    reactants: [createTerm(2, 'Cu^2+', 'aq'), createTerm(4, 'I^-', 'aq')],
    products: [createTerm(2, 'CuI', 's'), createTerm(1, 'I2', 'aq')],
  },
  // MgS and CaS form only without water, so their equations start from the solid.
  MgS: {
    reactants: [createTerm(1, 'MgS', 's'), createTerm(2, 'H2O', 'l')],
    products: [createTerm(1, 'Mg(OH)2', 's'), createTerm(1, 'H2S', 'g')],
  },
  CaS: {
    reactants: [createTerm(1, 'CaS', 's'), WATER],
    products: [
      createTerm(1, 'Ca^2+', 'aq'),
      createTerm(1, 'HS^-', 'aq'),
      createTerm(1, 'OH^-', 'aq'),
    ],
  },
};

/**
 * Returns the cell's precipitation or reaction as `{reactants, products}`, each a list of
 * `{coefficient, formula, state}`, or null for a soluble salt.
 */
export function getNetIonicEquation(cell) {
  if (cell.class === 'soluble') return null;
  if (cell.formula in EQUATION_BY_FORMULA) return EQUATION_BY_FORMULA[cell.formula];
  return {
    reactants: [
      createTerm(cell.cationCount, cell.cation, 'aq'),
      createTerm(cell.anionCount, cell.anion, 'aq'),
    ],
    products: [createTerm(1, cell.formula, 's')],
  };
}
