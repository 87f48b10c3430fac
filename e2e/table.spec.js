import { expect, test } from './support/test';

async function zoomIn(app) {
  await app.pressButton('Zoom in');
  await app.pressButton('Zoom in');
}

test('the arrow keys move between cells', async ({ app, page }) => {
  await app.getElementButton('Fe').focus();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowDown');
  await expect(app.getElementButton('Rh')).toBeFocused();
});

test('a cell that takes the keyboard focus is brought into view', async ({ app, page }) => {
  await zoomIn(app);
  await app.getElementButton('H').focus();
  await page.keyboard.press('ArrowRight');
  await expect(app.getElementButton('He')).toBeInViewport({ ratio: 0.95 });
});

test('a drag pans the table and opens no cell', async ({ app, page }) => {
  await zoomIn(app);
  const cell = app.getElementButton('Rh');
  await cell.hover();
  const { x, y } = await cell.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 100, y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await cell.boundingBox()).x).toBeLessThan(x - 50);
  await expect(app.getControl('button', 'Back')).toBeHidden();
});

test('a two-finger pinch zooms in until names show', async ({ app, page }) => {
  await app.getElementButton('Fe').waitFor();
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd' ? [] : [-1, 1].map((side) => ({ x: 180 + side * distance, y: 240 })),
    });
  await dispatchTouches('touchStart', 20);
  for (let distance = 25; distance <= 160; distance += 5)
    await dispatchTouches('touchMove', distance);
  await dispatchTouches('touchEnd');
  await expect(app.getElementButton('Fe')).toContainText('Iron');
});
