import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.pressTab('Settings'));

test('a language chosen by keyboard survives a restart', async ({ app, page }) => {
  await app.getControl('radio', 'Deutsch').press('Enter');
  await expect(app.getControl('radio', 'Deutsch')).toBeChecked();
  await page.reload();
  await expect(app.getControl('tab', 'Einstellungen')).toBeVisible();
});

test.describe('the reset dialog', () => {
  test.beforeEach(({ app }) => app.getControl('button', 'Reset my data').press('Enter'));

  test('takes the focus on its safe button', async ({ app }) => {
    await expect(app.getControl('button', 'Cancel')).toBeFocused();
  });

  test('keeps the focus on its buttons', async ({ app, page }) => {
    await expect(app.getControl('button', 'Cancel')).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(app.getControl('button', 'Cancel')).toBeFocused();
  });

  test('returns the focus when Escape closes it', async ({ app, page }) => {
    await page.getByRole('dialog').waitFor();
    await page.keyboard.press('Escape');
    await expect(app.getControl('button', 'Reset my data')).toBeFocused();
  });

  test('closes at a tap outside', async ({ page }) => {
    await page.getByRole('dialog').waitFor();
    await page.touchscreen.tap(195, 100);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('is confirmed by keyboard', async ({ app, page }) => {
    await expect(app.getControl('button', 'Cancel')).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Your data has been reset')).toBeVisible();
  });
});
