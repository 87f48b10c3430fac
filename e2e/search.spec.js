import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.pressTab('Search'));

test('a search is typed, filtered and opened by keyboard alone', async ({ app, page }) => {
  await app.getControl('searchbox', 'Search elements').focus();
  await page.keyboard.type('he');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(app.getControl('checkbox', 's-block')).toBeChecked();
  await expect(page.getByText('1 element', { exact: true })).toBeVisible();
  await app.getElementButton('He').press('Enter');
  await expect(app.getControl('button', 'Back')).toBeVisible();
});

test('a new query shows its best match although the list was scrolled', async ({ app, page }) => {
  await app.getElementButton('C').hover();
  await page.mouse.wheel(0, 600);
  await expect(app.getElementButton('H')).not.toBeInViewport();
  await app.getControl('searchbox', 'Search elements').fill('n');
  await expect(app.getElementButton('N')).toBeInViewport({ ratio: 1 });
});

test('a whole result shows in the height that a landscape keyboard leaves', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 180 });
  await app.getControl('searchbox', 'Search elements').fill('iron');
  await expect(app.getElementButton('Fe')).toBeInViewport({ ratio: 1 });
});
