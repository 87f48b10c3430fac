import { expect, test } from './support/test';

const DRAG_Y = 500;

async function dragHorizontally(page, fromX, toX) {
  await page.mouse.move(fromX, DRAG_Y);
  await page.mouse.down();
  await page.mouse.move(toX, DRAG_Y, { steps: 10 });
  await page.mouse.up();
}

async function activateByKeyboard(page, control) {
  await control.focus();
  await page.keyboard.press('Enter');
}

test('a drag over the isotope rows shows the next element and opens no row', async ({
  app,
  page,
}) => {
  await app.pressElement('H');
  await app.pressTab('Isotopes');
  await dragHorizontally(page, 300, 100);
  await expect(app.getControl('heading', 'Helium')).toBeVisible();
  await expect(app.getControl('tab', 'Isotopes')).toHaveAttribute('aria-selected', 'true');
});

test('a drag from the leading edge is left to the system', async ({ app, page }) => {
  await app.pressElement('Fe');
  await app.pressTab('Overview');
  await dragHorizontally(page, 10, 250);
  // Had the first drag been taken, this one would return to iron.
  await dragHorizontally(page, 300, 100);
  await expect(app.getControl('heading', 'Cobalt')).toBeVisible();
});

test('the keyboard alone changes the tab and steps through elements', async ({ app, page }) => {
  await activateByKeyboard(page, app.getElementButton('Fe'));
  await app.getControl('tab', 'Overview').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await activateByKeyboard(page, app.getControl('button', 'Next element: Cobalt'));
  await page.keyboard.press('Enter');
  await expect(app.getControl('heading', 'Nickel')).toBeVisible();
  await expect(page.getByText('Melting point')).toBeVisible();
});

test('the selected tab comes into view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.pressElement('Fe');
  // A dispatched click, since Playwright's own would scroll the tab into view first.
  await app.getControl('tab', 'History').dispatchEvent('click');
  await expect(app.getControl('tab', 'History')).toBeInViewport({ ratio: 1 });
});
