async function balanceEquation(app, equation) {
  await app.openTool('balancer');
  await app.getControl('textbox', app.t('balancer.fieldLabel')).fill(equation);
  await app.pressButton(app.t('balancer.balance'));
}

function createEquationScene(name, equation) {
  return { name: `balancer-${name}`, show: (app) => balanceEquation(app, equation) };
}

function createAmountScene(name, equation, formula, grams) {
  return {
    name: `balancer-${name}`,
    async show(app) {
      await balanceEquation(app, equation);
      const field = app.getControl('textbox', app.t('formula.amountLabel.grams', { formula }));
      await field.fill(grams);
      await field.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    },
  };
}

export const SCENES = [
  { name: 'balancer-empty', show: (app) => app.openTool('balancer') },
  createEquationScene('result', 'C3H8 + O2 -> CO2 + H2O'),
  createEquationScene('ions', 'MnO4^- + Fe^2+ + H^+ <=> Mn^2+ + Fe^3+ + H2O'),
  createEquationScene('alternative', '2CaSO4·H2O = CaSO4 + H2O'),
  createEquationScene('suggestions', 'fe + o2 = fe2o3'),
  createEquationScene('several-solutions', 'H2 + O2 = H2O + H2O2'),
  createAmountScene('amounts', 'C3H8 + O2 -> CO2 + H2O', 'C₃H₈', '100'),
  createAmountScene('small-amounts', 'Ra^2+ + e- = Ra', 'Ra', '1e-9'),
];
