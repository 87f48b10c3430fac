import { expect, test } from './support/test';

const SETTLE_MS = 300;

const getLabel = (page, detail) => page.getByTestId('nuclide-chart').getByText(detail);
const getCard = (page) => page.getByTestId('nuclide-card');

async function goToNuclide(app, query) {
  await app.openTool('nuclideChart');
  await app.pressButton('Go to nuclide');
  await app.getControl('textbox', 'Nuclide').fill(query);
  await app.pressButton('Go');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Returns the middle of the labelled cell whose mass number and mode are `detail`, at rest. */
async function getCellPoint(page, detail) {
  const label = getLabel(page, detail);
  await label.hover();
  const { x, y, width, height } = await label.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('a tap selects the cell under the finger', async ({ app, page }) => {
  await goToNuclide(app, 'C-12');
  const { x, y } = await getCellPoint(page, '13 stable');
  await page.touchscreen.tap(x, y);
  await expect(getCard(page)).toContainText('Carbon-13');
});

test('a drag pans the chart and selects nothing', async ({ app, page }) => {
  await goToNuclide(app, 'C-12');
  const { x, y } = await getCellPoint(page, '13 stable');
  await page.mouse.down();
  await page.mouse.move(x - 60, y, { steps: 10 });
  await expect
    .poll(async () => (await getLabel(page, '13 stable').boundingBox()).x)
    .toBeLessThan(x - 50);
  await page.mouse.up();
  await page.waitForTimeout(SETTLE_MS);
  await expect(getCard(page)).toContainText('Carbon-12');
});

test('a nuclide is reached by keyboard alone', async ({ app, page }) => {
  await app.openTool('nuclideChart');
  await app.getControl('button', 'Go to nuclide').press('Enter');
  await expect(app.getControl('textbox', 'Nuclide')).toBeFocused();
  await page.keyboard.type('th231');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getControl('button', 'More neutrons').press('Enter');
  await expect(getCard(page)).toContainText('Thorium-232');
});

test('the space bar turns the magic numbers off', async ({ app }) => {
  await app.openTool('nuclideChart');
  await app.getControl('switch', 'Magic numbers').press('Space');
  await expect(app.getControl('switch', 'Magic numbers')).not.toBeChecked();
});

test('expanding the decay chain scrolls its list into view', async ({ app, page }) => {
  await app.openTool('nuclideChart');
  await app.getControl('button', 'Decay chain to ²⁰⁶Pb').press('Enter');
  await expect(page.getByRole('listitem', { name: /^Thorium-230/ })).toBeInViewport();
});
