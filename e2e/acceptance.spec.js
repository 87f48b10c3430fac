// The product's twelve acceptance checks, on the release export with real storage.
import { TOOL_SECTIONS } from '../constants/tools';
import { finishRun, startQuiz } from './support/quizSteps';
import { expect, test } from './support/test';

const getElementRows = (page) => page.getByRole('button', { name: /^\w+, \d+, / });
const getHistoryEntries = (page) => page.getByRole('button', { name: /^Delete / });
const getShownText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function calculateFormula(app, formula) {
  await app.openTool('molarMass');
  await app.getControl('textbox', 'Formula').fill(formula);
  await app.pressButton('Calculate');
}

test('1. a fresh install has no favourites and uses the device language', async ({ app, page }) => {
  await app.pressTab('Favourites');
  await expect(page.getByText('Star an element to keep it here')).toBeVisible();
  await app.pressTab('Settings');
  await expect(app.getControl('radio', 'English')).toBeChecked();
});

test('2. cell 26 opens the Overview of iron', async ({ app, page }) => {
  await app.pressElement('Fe');
  await expect(app.getControl('tab', 'Overview')).toHaveAttribute('aria-selected', 'true');
  await expect(getShownText(page, 'Fe')).toBeVisible();
  await expect(getShownText(page, '55.845 ± 0.002')).toBeVisible();
  await expect(getShownText(page, 'Transition metal')).toBeVisible();
});

test('3. "8" finds only oxygen, and "ox" finds it too', async ({ app, page }) => {
  await app.pressTab('Search');
  await app.getControl('searchbox', 'Search elements').fill('8');
  await expect(getElementRows(page)).toHaveText([/Oxygen/]);
  await app.getControl('searchbox', 'Search elements').fill('zinc');
  await expect(app.getElementButton('O')).toBeHidden();
  await app.getControl('searchbox', 'Search elements').fill('ox');
  await expect(app.getElementButton('O')).toBeVisible();
});

test('4. the p-block and noble gas filters list 6 elements', async ({ app, page }) => {
  await app.pressTab('Search');
  await app.pressControl('checkbox', 'p-block');
  await app.pressControl('checkbox', 'Noble gas');
  await expect(getElementRows(page)).toHaveCount(6);
});

test('5. Ca(OH)2 gives 74.092 g/mol, 3 rows and one history entry', async ({ app, page }) => {
  await calculateFormula(app, 'Ca(OH)2');
  await expect(page.getByRole('status')).toContainText('74.092g/mol');
  await expect(page.getByLabel(/% by mass$/)).toHaveCount(3);
  await expect(getHistoryEntries(page)).toHaveCount(1);
});

test('6. Ca(OH2 gives "Unbalanced brackets" and no history entry', async ({ app, page }) => {
  await calculateFormula(app, 'Ca(OH2');
  await expect(page.getByRole('alert')).toHaveText('Unbalanced brackets');
  await expect(getHistoryEntries(page)).toHaveCount(0);
});

test('7. CuSO4·5H2O gives 249.677 g/mol', async ({ app, page }) => {
  await calculateFormula(app, 'CuSO4·5H2O');
  await expect(page.getByRole('status')).toContainText('249.677g/mol');
});

test('8. the score of an Easy quiz becomes its best score', async ({ app, page }) => {
  await startQuiz(app, 'easy');
  await finishRun(app, { missCount: 3 });
  await expect(page.getByRole('img', { name: /7 of 10/ })).toBeVisible();
  await app.getControl('button', 'Back').last().click();
  await expect(page.getByRole('radio', { name: /^Easy.*7 of 10/ })).toBeVisible();
});

test('9. Ag⁺ × Cl⁻ shows AgCl as insoluble, with its Ksp', async ({ app, page }) => {
  await app.openTool('solubility');
  await page.getByRole('radio', { name: 'Ag⁺ and Cl⁻' }).click();
  await expect(page.getByTestId('salt-card')).toContainText(/AgCl.*Insoluble.*1\.77\s×\s10⁻¹⁰/);
});

test('10. German applies to the tabs and the table header at once', async ({ app }) => {
  await app.pressTab('Settings');
  await app.pressControl('radio', 'Deutsch');
  await app.pressTab('Tabelle');
  await expect(app.getControl('heading', 'Periodensystem')).toBeVisible();
});

test('11. the Bohr diagram is static under reduced motion', async ({ app, page }) => {
  await app.pressTab('Settings');
  await app.pressControl('radio', 'On');
  await app.pressTab('Table');
  await app.pressElement('Fe');
  await app.pressTab('Electrons');
  const diagram = page.getByRole('img', { name: /K 2, L 8, M 14, N 2/ });
  const firstImage = await diagram.screenshot();
  await page.waitForTimeout(1000);
  expect((await diagram.screenshot()).equals(firstImage)).toBe(true);
});

test('12. every tool opens offline with no error and no request', async ({ app, page }) => {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  const problems = [];
  page.on('request', (request) => problems.push(request.url()));
  page.on('pageerror', (error) => problems.push(error.message));
  for (const toolId of TOOL_SECTIONS.flatMap(({ toolIds }) => toolIds)) {
    await app.openTool(toolId);
    await expect(app.getControl('heading', app.t(`tools.${toolId}.title`))).toBeVisible();
    await app.pressButton('Back');
  }
  expect(problems).toEqual([]);
});

test('a launch requests nothing but the files of the app', async ({ app, page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.reload();
  await app.getElementButton('Fe').waitFor();
  expect([...origins]).toEqual([new URL(page.url()).origin]);
});
