import { expect, test } from './support/test';

test('a slot that is filled by keyboard keeps the focus', async ({ app, page }) => {
  await app.openTool('compare');
  await page.getByRole('button', { name: /^The lightest two/ }).press('Enter');
  await app.getControl('button', 'Add an element').press('Enter');
  await app.getControl('searchbox', 'Search elements').pressSequentially('iron');
  await page.getByRole('dialog').locator(app.getElementButton('Fe')).press('Enter');
  await expect(app.getControl('button', 'Change Iron')).toBeFocused();
});
