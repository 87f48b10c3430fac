import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  enterText,
  getAnnouncements,
  openTool,
  pressButton,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PROPANE_EQUATION = 'C3H8 + O2 -> CO2 + H2O';
const BALANCED_PROPANE_EQUATION = 'C₃H₈ + 5O₂ → 3CO₂ + 4H₂O';

async function openBalancer() {
  await renderApp();
  await openTool('Equation Balancer');
}

async function openWithEquation(equation) {
  await openBalancer();
  await enterText('Equation', equation);
  await pressButton('Balance');
}

test('an example is balanced in one press', async () => {
  await openBalancer();
  await pressButton(/^MnO4/);
  expect(screen.getByText('Coefficients: 1, 5, 8, 1, 5, 4')).toBeOnTheScreen();
});

test('the arrow key inserts an arrow between spaces', async () => {
  await openBalancer();
  await enterText('Equation', 'H2 + O2');
  await pressButton('Insert reaction arrow');
  expect(screen.getByLabelText('Equation').props.value).toBe('H2 + O2 → ');
});

describe('a result', () => {
  test('shows the typeset equation', async () => {
    await openWithEquation(PROPANE_EQUATION);
    expect(screen.getByText(BALANCED_PROPANE_EQUATION)).toBeOnTheScreen();
  });

  test('is announced', async () => {
    await openWithEquation(PROPANE_EQUATION);
    expect(getAnnouncements()).toContain(`Balanced: ${BALANCED_PROPANE_EQUATION}`);
  });

  test('counts the atoms of each side', async () => {
    await openWithEquation(PROPANE_EQUATION);
    expect(
      screen.getByLabelText('Oxygen: 10 in the reactants, 10 in the products'),
    ).toBeOnTheScreen();
  });

  test('with ions gives the charge of each side', async () => {
    await openWithEquation('Cl2 + e- = Cl-');
    expect(
      screen.getByLabelText('Total charge: −2 in the reactants, −2 in the products'),
    ).toBeOnTheScreen();
  });

  test('is copied as typeset text', async () => {
    await openWithEquation(PROPANE_EQUATION);
    await pressButton('Copy equation');
    expect(setStringAsync).toHaveBeenCalledWith(BALANCED_PROPANE_EQUATION);
  });

  test('is removed by an edit', async () => {
    await openWithEquation(PROPANE_EQUATION);
    await enterText('Equation', 'CH4 + O2 -> CO2 + H2O');
    expect(screen.queryByRole('status')).toBeNull();
  });

  test('offers the other reading of a number before a hydrate', async () => {
    await openWithEquation('2CaSO4·H2O = CaSO4 + H2O');
    await pressButton('Use (CaSO4)2·H2O = CaSO4 + H2O');
    expect(screen.getByText('(CaSO₄)₂·H₂O → 2CaSO₄ + H₂O')).toBeOnTheScreen();
  });
});

describe('an error', () => {
  test('names the bad formula and marks the range in it', async () => {
    await openWithEquation('H2 + Xx = H2O');
    expect(screen.getByRole('alert')).toHaveTextContent('Check the formula Xx Unknown symbol Xx');
    expect(screen.getByRole('img', { name: 'Error at character 6: Xx' })).toBeOnTheScreen();
  });

  test('offers the whole corrected equation', async () => {
    await openWithEquation('h2 + o2 = h2o');
    await pressButton('Use H2 + O2 = H2O');
    expect(screen.getByText('2H₂ + O₂ → 2H₂O')).toBeOnTheScreen();
  });
});

describe('amounts', () => {
  test('follow from the grams of a reactant', async () => {
    await openWithEquation(PROPANE_EQUATION);
    await enterText('Grams of C₃H₈', '44.097');
    expect(screen.getByLabelText('Moles of O₂')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Grams of CO₂')).toHaveDisplayValue('132.027');
  });

  test('follow the field that was typed in last', async () => {
    await openWithEquation(PROPANE_EQUATION);
    await enterText('Grams of C₃H₈', '1');
    await enterText('Moles of H₂O', '8');
    expect(screen.getByLabelText('Grams of C₃H₈')).toHaveDisplayValue('88.194');
  });

  test('of electrons are in moles only', async () => {
    await openWithEquation('Al^3+ + e- -> Al');
    await enterText('Moles of Al', '2');
    expect(screen.getByLabelText('Moles of e⁻')).toHaveDisplayValue('6');
    expect(screen.queryByLabelText('Grams of e⁻')).toBeNull();
  });
});
