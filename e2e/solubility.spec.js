import { expect, test } from './support/test';

test('the arrow keys and Enter select a salt', async ({ app, page }) => {
  await app.openTool('solubility');
  await page.getByRole('radio', { name: 'Sodium nitrate' }).focus();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('salt-card')).toContainText('Mg(CH₃COO)₂');
});

test("the selected salt's Ksp comes into view on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openTool('solubility');
  await page.getByRole('radio', { name: 'Silver chloride' }).click();
  await expect(page.getByText('1.77 × 10⁻¹⁰')).toBeInViewport({ ratio: 1 });
});

test('a row is at least 44 points tall on a 390 × 844 phone', async ({ app, page }) => {
  await app.openTool('solubility');
  const firstCell = await page.getByRole('radio', { name: 'Sodium nitrate' }).boundingBox();
  const secondCell = await page.getByRole('radio', { name: 'Sodium acetate' }).boundingBox();
  expect(secondCell.y - firstCell.y).toBeGreaterThanOrEqual(44);
});
