import { getBandFraction } from '../utils/spectrum/getBandFraction';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.openTool('spectra'));

test('a tap on the band selects the nearest line', async ({ page }) => {
  const band = page.getByRole('img', { name: 'Emission spectrum of Hydrogen' });
  const { width, height } = await band.boundingBox();
  await band.tap({ position: { x: getBandFraction(430) * width, y: height / 2 } });
  await expect(page.getByTestId('selected-line')).toContainText('434.046');
});

test('the keyboard alone picks an element and steps to a line', async ({ app, page }) => {
  await app.getControl('button', 'Hydrogen, change element').press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('sodium');
  await app.getElementButton('Na').press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getControl('button', 'Next line').press('Enter');
  await expect(page.getByTestId('selected-line')).toContainText('589.592');
});
