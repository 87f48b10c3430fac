import { screen } from '@testing-library/react-native';

import { createAlkaneFormulas, createHistory } from '../../../dev/sampleRecords';
import { readStoredRecords } from '../../../dev/storedRecords';
import {
  enterText,
  openTool,
  pressButton,
  swipeHorizontally,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

/** Returns a function that reads the stored formulas. */
async function openWithHistory(formulas) {
  const { storage } = await renderApp({ records: { history: createHistory(formulas) } });
  await openTool('Molar Mass');
  return () => readStoredRecords(storage, 'history').map(({ formula }) => formula);
}

async function calculateFormula(formula) {
  await enterText('Formula', formula);
  await pressButton('Calculate');
}

test('another spelling of a formula moves its entry to the top', async () => {
  const readFormulas = await openWithHistory(['NaCl', 'MgCl2·6H2O']);
  await calculateFormula('MgCl₂ * 6 H2O');
  expect(readFormulas()).toEqual(['MgCl2·6H2O', 'NaCl']);
});

test('CO and Co are separate entries', async () => {
  const readFormulas = await openWithHistory(['CO']);
  await calculateFormula('Co');
  expect(readFormulas()).toEqual(['Co', 'CO']);
});

test('a full history shows all 50 entries', async () => {
  await openWithHistory(createAlkaneFormulas(50));
  expect(screen.getAllByLabelText(/^Delete /)).toHaveLength(50);
});

test('an entry reopens its formula and result', async () => {
  await openWithHistory(['NaCl', 'Ca(OH)2']);
  await pressButton('Ca(OH)₂, 74.092 g/mol');
  expect(screen.getByLabelText('Formula')).toHaveDisplayValue('Ca(OH)2');
  expect(screen.getByRole('status')).toHaveTextContent(/74\.092/);
});

test.each([
  ['its button', () => pressButton('Delete NaCl')],
  ['a swipe', () => swipeHorizontally('history-NaCl', -150)],
])('an entry is deleted by %s', async (_name, deleteEntry) => {
  const readFormulas = await openWithHistory(['NaCl', 'H2O']);
  await deleteEntry();
  expect(readFormulas()).toEqual(['H2O']);
});

test('Undo restores a deleted entry to its position', async () => {
  const readFormulas = await openWithHistory(['NaCl', 'H2O']);
  await pressButton('Delete H₂O');
  await pressButton('Undo');
  expect(readFormulas()).toEqual(['NaCl', 'H2O']);
});

test.each([
  ['Clear', []],
  ['Cancel', ['NaCl', 'H2O']],
])('answering "Clear history" with %s leaves %j', async (answer, expectedFormulas) => {
  const readFormulas = await openWithHistory(['NaCl', 'H2O']);
  await pressButton('Clear history');
  await pressButton(answer);
  expect(readFormulas()).toEqual(expectedFormulas);
});
