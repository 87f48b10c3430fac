import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  enterText,
  getAnnouncements,
  openTool,
  pressButton,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const getField = () => screen.getByLabelText('Formula');
const queryResult = () => screen.queryByRole('status');

async function openCalculator() {
  await renderApp();
  await openTool('Molar Mass');
}

async function openWithFormula(formula) {
  await openCalculator();
  await enterText('Formula', formula);
  await pressButton('Calculate');
}

function selectRange(start, end) {
  return fireEvent(getField(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

describe('the field', () => {
  test('has autocorrect and automatic capitals off, and no length limit', async () => {
    await openCalculator();
    expect(getField().props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none' });
    expect(getField()).not.toHaveProp('maxLength');
  });

  test('takes a key at the caret, and the caret follows it', async () => {
    await openCalculator();
    await enterText('Formula', 'CaOH');
    await selectRange(2, 2);
    await pressButton('Insert opening parenthesis');
    expect(getField()).toHaveDisplayValue('Ca(OH');
    expect(getField()).toHaveProp('selection', { start: 3, end: 3 });
  });

  test('takes a key in place of the selected text', async () => {
    await openCalculator();
    await enterText('Formula', 'CuSO4 x 5H2O');
    await selectRange(8, 5);
    await pressButton('Insert hydrate dot');
    expect(getField()).toHaveDisplayValue('CuSO4·5H2O');
  });

  test('is filled and calculated by an example', async () => {
    await openCalculator();
    await pressButton(/^Al2\(SO4\)3/);
    expect(getField()).toHaveDisplayValue('Al2(SO4)3');
    expect(queryResult()).toHaveTextContent(/342\.131/);
  });
});

describe('a result', () => {
  test('shows the typeset formula and the total', async () => {
    await openWithFormula('CuSO4*5H2O');
    expect(queryResult()).toHaveTextContent('CuSO₄·5H₂O249.677g/mol');
  });

  test('is announced', async () => {
    await openWithFormula('V');
    expect(getAnnouncements()).toContain('Molar mass of V: 50.942 g/mol');
  });

  test('names each element with its count, mass and share', async () => {
    await openWithFormula('NaCI');
    const row = screen.getByRole('group', {
      name: 'Iodine, count 1, 126.904 g/mol, 78.38% by mass',
    });
    expect(row).toHaveTextContent('IIodine1126.90478.38');
  });

  test('offers the formula that a lookalike character hides', async () => {
    await openWithFormula('CuSO4·5H20');
    await pressButton('Use CuSO₄·5H₂O');
    expect(queryResult()).toHaveTextContent(/249\.677/);
  });

  test('notes an estimated mass', async () => {
    await openWithFormula('TcO2');
    expect(screen.getByText('includes estimated mass')).toBeOnTheScreen();
  });

  test.each([
    ['typing', () => enterText('Formula', 'H2O2')],
    ['a key', () => pressButton('Insert caret for a charge')],
    ['clearing', () => pressButton('Clear text')],
  ])('is removed by %s', async (_name, editText) => {
    await openWithFormula('H2O');
    await editText();
    expect(queryResult()).toBeNull();
  });

  test('is copied with its unit', async () => {
    setStringAsync.mockResolvedValue(true);
    await openWithFormula('H2O');
    await pressButton('Copy molar mass');
    expect(setStringAsync).toHaveBeenCalledWith('18.015 g/mol');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('reports a failed copy', async () => {
    setStringAsync.mockRejectedValue(new Error('clipboard unavailable'));
    await openWithFormula('H2O');
    await pressButton('Copy molar mass');
    expect(screen.getByText('Couldn’t copy')).toBeOnTheScreen();
  });
});

describe('an error', () => {
  test('marks its range in the typed text', async () => {
    await openWithFormula('C02');
    expect(screen.getByRole('img', { name: 'Error at character 2: 0' })).toHaveTextContent('C02');
  });

  test('leaves the case as typed and offers each reading', async () => {
    await openWithFormula('co');
    expect(getField()).toHaveDisplayValue('co');
    expect(screen.getAllByRole('button', { name: /^Use (CO|Co)$/ })).toHaveLength(2);
  });

  test('of an ambiguous charge gives the caret form in one press', async () => {
    await openWithFormula('SO42-');
    await pressButton('Use SO₄²⁻');
    expect(getField()).toHaveDisplayValue('SO4^2-');
    expect(queryResult()).toHaveTextContent(/96\.056/);
  });
});
