import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.openTool('reactivity'));

test('the keyboard alone selects a pair', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Zinc' }).press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('displacement-card')).toContainText('Zn displaces Cr');
});

test('the result is in view at either end of the metal list', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Lithium' }).click();
  await expect(page.getByTestId('displacement-card')).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'Gold' }).click();
  await expect(page.getByText('Li displaces Au')).toBeInViewport({ ratio: 1 });
});

test('the result does not cover the row just pressed', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Lithium' }).click();
  const row = page.getByRole('checkbox', { name: 'Copper' });
  await row.evaluate((node) => node.scrollIntoView({ block: 'end' }));
  await row.click();
  await expect(page.getByText('Li displaces Cu')).toBeVisible();
  await expect(row).toBeInViewport({ ratio: 0.95 });
});
