import { expect, test } from './support/test';

async function openYearSlider(app) {
  await app.openTool('timeline');
  const slider = app.getControl('slider', 'Year');
  await slider.hover();
  return slider;
}

test('the heatmap works by keyboard', async ({ app, page }) => {
  await app.openTool('heatmap');
  await app.getControl('radio', 'Atomic radius').press('Enter');
  await page.getByRole('radio', { name: /^Manganese, 25, 161/ }).focus();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(page.getByText('156 pm')).toBeVisible();
});

test('the temperature slider works by keyboard', async ({ app, page }) => {
  await app.openTool('statesOfMatter');
  await app.getControl('button', 'Lower the temperature').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Home');
  for (let index = 0; index < 5; index += 1) await page.keyboard.press('ArrowRight');
  await expect(app.getControl('radio', 'Helium, 2, Gas')).toBeVisible();
  await expect(app.getControl('slider', 'Temperature')).toHaveAttribute('aria-valuenow', '5');
});

test('the Enter key does not act as a tap on a slider', async ({ app }) => {
  const slider = await openYearSlider(app);
  await slider.press('Enter');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '1870');
});

test('a tap on the middle of a slider selects the middle value', async ({ app }) => {
  const slider = await openYearSlider(app);
  await slider.tap();
  await expect(slider).toHaveAttribute('aria-valuenow', '1830');
});

test('a drag changes the value before it ends', async ({ app, page }) => {
  const slider = await openYearSlider(app);
  const { x, y, width } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width + 20, y + 40, { steps: 20 });
  await expect(slider).toHaveAttribute('aria-valuenow', '2010');
});

test('the zoom buttons are in view on a landscape phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.openTool('statesOfMatter');
  await expect(app.getControl('button', 'Zoom in')).toBeInViewport({ ratio: 1 });
});
