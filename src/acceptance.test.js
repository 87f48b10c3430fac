// The product's twelve acceptance checks. e2e/acceptance.spec.js runs the same ones in Chromium.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { SEARCH_DEBOUNCE_MS } from '../constants/timing';
import { TOOL_SECTIONS } from '../constants/tools';
import { readStoredRecords } from '../dev/storedRecords';
import {
  enterText,
  openTool,
  pressButton,
  pressControl,
  pressTab,
  TAB_ROLE,
} from '../dev/testing/interactions';
import { finishRun, startQuiz } from '../dev/testing/quizInteractions';
import { advanceTime, renderApp } from '../dev/testing/renderApp';
import { getTranslator } from '../utils/dataset/translations';

const IRON_LABEL = 'Iron, 26, transition metal';

const getElementRows = () => screen.getAllByRole('button', { name: /^\w+, \d+, / });

async function enterQuery(query) {
  await enterText('Search elements', query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

async function calculateFormula(formula) {
  const { storage } = await renderApp();
  await openTool('Molar Mass');
  await enterText('Formula', formula);
  await pressButton('Calculate');
  return storage;
}

function getShellTransforms() {
  return screen
    .getAllByTestId('bohr-shell', { includeHiddenElements: true })
    .map((shell) => getAnimatedStyle(shell).transform);
}

test('1. a fresh install has no favourites and uses the device language', async () => {
  await renderApp({ locale: 'pt-BR' });
  await pressTab('Favourites');
  expect(screen.getByText('Star an element to keep it here')).toBeOnTheScreen();
  await pressTab('Settings');
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('2. cell 26 opens the Overview of iron', async () => {
  await renderApp();
  await pressButton(IRON_LABEL);
  expect(screen.getByRole(TAB_ROLE, { name: 'Overview' })).toBeSelected();
  expect(screen.getByText('Fe')).toBeOnTheScreen();
  expect(screen.getByText(/^55\.845/)).toBeOnTheScreen();
  expect(screen.getByText('Transition metal')).toBeOnTheScreen();
});

test('3. "8" finds only oxygen, and "ox" finds it too', async () => {
  await renderApp();
  await pressTab('Search');
  await enterQuery('8');
  expect(getElementRows()).toEqual([screen.getByRole('button', { name: /^Oxygen/ })]);
  await enterQuery('ox');
  expect(screen.getByRole('button', { name: /^Oxygen/ })).toBeOnTheScreen();
});

test('4. the p-block and noble gas filters list 6 elements', async () => {
  await renderApp();
  await pressTab('Search');
  await pressControl('checkbox', 'p-block');
  await pressControl('checkbox', 'Noble gas');
  expect(getElementRows()).toHaveLength(6);
});

test('5. Ca(OH)2 gives 74.092 g/mol, 3 rows and one history entry', async () => {
  const storage = await calculateFormula('Ca(OH)2');
  expect(screen.getByRole('status')).toHaveTextContent(/74\.092g\/mol/);
  expect(screen.getAllByLabelText(/% by mass$/)).toHaveLength(3);
  expect(readStoredRecords(storage, 'history')).toHaveLength(1);
});

test('6. Ca(OH2 gives "Unbalanced brackets" and no history entry', async () => {
  const storage = await calculateFormula('Ca(OH2');
  expect(screen.getByRole('alert')).toHaveTextContent('Unbalanced brackets');
  expect(readStoredRecords(storage, 'history')).toBeUndefined();
});

test('7. CuSO4·5H2O gives 249.677 g/mol', async () => {
  await calculateFormula('CuSO4·5H2O');
  expect(screen.getByRole('status')).toHaveTextContent(/249\.677g\/mol/);
});

test('8. the score of an Easy quiz becomes its best score', async () => {
  await renderApp();
  await startQuiz('Easy');
  await finishRun({ missCount: 3 });
  expect(screen.getByRole('img', { name: /7 of 10/ })).toBeOnTheScreen();
  await fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));
  await advanceTime(100);
  expect(screen.getByRole('radio', { name: /^Easy.*7 of 10/ })).toBeOnTheScreen();
});

test('9. Ag⁺ × Cl⁻ shows AgCl as insoluble, with its Ksp', async () => {
  await renderApp();
  await openTool('Solubility Table');
  await pressControl('radio', /Ag⁺ and Cl⁻/);
  expect(screen.getByTestId('salt-card')).toHaveTextContent(/AgCl.*Insoluble.*1\.77 × 10⁻¹⁰/);
});

test('10. German applies to the tabs and the table header at once', async () => {
  await renderApp();
  await pressTab('Settings');
  await pressControl('radio', 'Deutsch');
  await pressTab('Tabelle');
  expect(screen.getByRole('heading', { name: 'Periodensystem' })).toBeOnTheScreen();
});

test('11. the Bohr diagram is static under reduced motion', async () => {
  await renderApp();
  await pressTab('Settings');
  await fireEvent.press(
    within(screen.getByLabelText('Reduced motion')).getByRole('radio', { name: 'On' }),
  );
  await pressTab('Table');
  await pressButton(IRON_LABEL);
  await pressTab('Electrons');
  const startTransforms = getShellTransforms();
  await advanceTime(1000);
  expect(getShellTransforms()).toEqual(startTransforms);
});

test('12. every tool opens with no error and no network request', async () => {
  const sendRequest = jest.fn();
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) global[name] = sendRequest;
  await renderApp();
  for (const toolId of TOOL_SECTIONS.flatMap(({ toolIds }) => toolIds)) {
    const title = getTranslator('en')(`tools.${toolId}.title`);
    await openTool(title);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Back');
  }
  expect(sendRequest).not.toHaveBeenCalled();
});
