async function calculateFormula(app, formula) {
  await app.openTool('molarMass');
  await app.getControl('textbox', app.t('molarMass.fieldLabel')).fill(formula);
  await app.pressButton(app.t('molarMass.calculate'));
}

function createFormulaScene(name, formula, scenario) {
  return { name: `molar-mass-${name}`, scenario, show: (app) => calculateFormula(app, formula) };
}

function createAmountScene(name, grams) {
  return {
    name: `molar-mass-${name}`,
    scenario: 'Sample records',
    async show(app) {
      await calculateFormula(app, 'NaCl');
      const label = app.t('formula.amountLabel.grams', { formula: 'NaCl' });
      const field = app.getControl('textbox', label);
      await field.fill(grams);
      await field.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    },
  };
}

export const SCENES = [
  { name: 'molar-mass-empty', show: (app) => app.openTool('molarMass') },
  createFormulaScene('result', 'CuSO4·5H2O', 'Sample records'),
  createFormulaScene('estimated', 'NH4TcO4'),
  createFormulaScene('lookalike', 'NaCI'),
  createFormulaScene('large', '((C999H999)999)99Rf'),
  createFormulaScene('error', 'Ca(OH2'),
  createFormulaScene('suggestions', 'SO42-', 'Sample records'),
  createAmountScene('amount', '25'),
  createAmountScene('amount-error', '-25'),
  {
    name: 'molar-mass-full-history',
    scenario: 'Full history',
    show: (app) => app.openTool('molarMass'),
  },
  {
    name: 'molar-mass-clear-history',
    scenario: 'Sample records',
    async show(app) {
      await app.openTool('molarMass');
      await app.pressButton(app.t('molarMass.clearHistory'));
    },
  },
];
