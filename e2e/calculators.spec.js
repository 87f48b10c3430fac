import { expect, test } from './support/test';

/** Presses Tab until `control` has the focus. */
function tabToControl(control) {
  return expect(async () => {
    await control.page().keyboard.press('Tab');
    await expect(control).toBeFocused({ timeout: 50 });
  }).toPass({ intervals: [0] });
}

test('a molar mass and an amount are calculated by keyboard alone', async ({ app, page }) => {
  await app.openTool('molarMass');
  await app.getControl('textbox', 'Formula').focus();
  await page.keyboard.type('h2o');
  await page.keyboard.press('Enter');
  await tabToControl(app.getControl('button', 'Use H₂O'));
  await page.keyboard.press('Enter');
  await tabToControl(app.getControl('textbox', 'Moles of H₂O'));
  await page.keyboard.type('2');
  await expect(app.getControl('textbox', 'Grams of H₂O')).toHaveValue('36.03');
});

test('a key inserts at the caret, and typing continues after it', async ({ app, page }) => {
  await app.openTool('molarMass');
  const field = app.getControl('textbox', 'Formula');
  await field.pressSequentially('Ca2');
  await page.keyboard.press('ArrowLeft');
  await app.pressButton('Insert opening parenthesis');
  await page.keyboard.type('OH');
  await app.pressButton('Insert closing parenthesis');
  await expect(field).toHaveValue('Ca(OH)2');
  await expect(field).toBeFocused();
});

test('a drag deletes a history entry', async ({ app, page }) => {
  await app.openTool('molarMass');
  await app.getControl('textbox', 'Formula').fill('NaCl');
  await app.pressButton('Calculate');
  const entry = app.getControl('button', 'NaCl, 58.440 g/mol');
  await entry.hover();
  const { x, y, height } = await entry.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(entry).toBeHidden();
});

test('an equation and its amounts are calculated by keyboard alone', async ({ app, page }) => {
  await app.openTool('balancer');
  await app.getControl('textbox', 'Equation').focus();
  await page.keyboard.type('H2 + O2 = H2O');
  await page.keyboard.press('Enter');
  await tabToControl(app.getControl('textbox', 'Moles of O₂'));
  await page.keyboard.type('3');
  await expect(app.getControl('textbox', 'Moles of H₂O')).toHaveValue('6');
});
