import { screen } from '@testing-library/react-native';

import { getAnnouncements, openTool, pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const CELL_LABEL_PATTERN = /⁺ and .+⁻: /;

const getCard = () => screen.getByTestId('salt-card');
const getCells = () => screen.getAllByRole('radio', { name: CELL_LABEL_PATTERN });
const pressSalt = (name) => pressControl('radio', new RegExp(`^${name},`));

async function openSolubilityTable(options) {
  await renderApp(options);
  await openTool('Solubility Table');
}

describe('in portrait', () => {
  beforeEach(() => openSolubilityTable());

  test('the grid has 88 labelled cells', () => {
    expect(getCells()).toHaveLength(88);
  });

  test('the legend names the four classes', () => {
    expect(screen.getByTestId('solubility-legend')).toHaveTextContent(
      /Soluble.*Slightly soluble.*Insoluble.*Reacts/,
    );
  });

  test('the pressed cell is selected', async () => {
    await pressSalt('Barium sulfate');
    expect(screen.getByRole('radio', { name: /^Barium sulfate,/ })).toBeChecked();
  });

  test('the pressed salt is announced with its Ksp', async () => {
    await pressSalt('Silver chloride');
    expect(getAnnouncements().at(-1)).toMatch(/Insoluble\. Solubility product 1\.77\s×\s10⁻¹⁰/);
  });

  test.each([
    ['the net ionic equation', 'Calcium phosphate', '3Ca²⁺(aq) + 2PO₄³⁻(aq) → Ca₃(PO₄)₂(s)'],
    ['the source of Ksp', 'Silver sulfide', 'Ksp from a general chemistry textbook.'],
    ['"Soluble" in place of Ksp', 'Sodium chloride', 'KspSoluble'],
    ['an unknown Ksp as not determined', 'Zinc sulfide', 'Ksp—not determined'],
    ['the Ksp of a soluble salt', 'Barium hydroxide', 'Ksp2.55 × 10⁻⁴'],
    ['an equation from the solid as a reaction', 'Magnesium sulfide', 'ReactionMgS(s)'],
    ['a note', 'Silver hydroxide', 'It precipitates as the oxide Ag₂O'],
  ])('the card shows %s for %s', async (_description, saltName, expectedText) => {
    await pressSalt(saltName);
    expect(getCard()).toHaveTextContent(expectedText, { exact: false });
  });

  test('a soluble salt has no equation', async () => {
    await pressSalt('Sodium chloride');
    expect(getCard()).not.toHaveTextContent(/→/);
  });
});

test('on a landscape phone the first row holds the sodium salts', async () => {
  await openSolubilityTable({ windowSize: { width: 844, height: 390 } });
  expect(getCells()[10]).toHaveAccessibleName(/^Sodium sulfide,/);
});
