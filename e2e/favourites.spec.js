import { expect, test } from './support/test';

const REMOVE_NEON_LABEL = 'Remove Neon from favourites';

test.beforeEach(async ({ app }) => {
  await app.startScenario('Sample records');
  await app.pressTab('Favourites');
});

async function dragByMouse(page, row, translationX) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + translationX, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

async function swipeByTouch(page, row, translationX) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 20 + (translationX * step) / 10, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a touch swipe removes a favourite', async ({ app, page }) => {
  await swipeByTouch(page, app.getElementButton('Ne'), -200);
  await expect(page.getByText('Neon removed')).toBeVisible();
  await expect(app.getElementButton('Ne')).toBeHidden();
});

test('Undo after a drag restores the row at rest', async ({ app, page }) => {
  const row = app.getElementButton('Ne');
  const boxAtRest = await row.boundingBox();
  await dragByMouse(page, row, -140);
  await app.pressButton('Undo');
  await expect.poll(() => row.boundingBox()).toEqual(boxAtRest);
});

test('a short drag neither removes nor opens the favourite', async ({ app, page }) => {
  const row = app.getElementButton('Ne');
  const boxAtRest = await row.boundingBox();
  await dragByMouse(page, row, -60);
  await expect.poll(() => row.boundingBox()).toEqual(boxAtRest);
  await expect(app.getControl('button', 'Back')).toBeHidden();
});

test('a removal by keyboard moves the focus to Undo', async ({ app, page }) => {
  await app.getControl('button', REMOVE_NEON_LABEL).press('Enter');
  await expect(app.getControl('button', 'Undo')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(app.getElementButton('Ne')).toBeVisible();
});

test('Undo times out after a removal by touch', async ({ app }) => {
  await app.getControl('button', REMOVE_NEON_LABEL).tap();
  await expect(app.getControl('button', 'Undo')).toBeVisible();
  await expect(app.getControl('button', 'Undo')).toBeHidden();
});

test('Undo times out once the keyboard focus has left it', async ({ app, page }) => {
  await app.getControl('button', REMOVE_NEON_LABEL).press('Enter');
  await expect(app.getControl('button', 'Undo')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(app.getControl('button', 'Undo')).toBeHidden();
});
