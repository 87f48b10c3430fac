// German and French have the longest words, and 320 points is the narrowest supported width.
import { expect, test } from '@playwright/test';

import { findTextFaults } from './support/findTextFaults';
import { loadScenes } from './support/loadScenes';
import { showScene } from './support/showScene';
import { getContextOptions, parseVariant } from './support/variants';

for (const variant of ['small.light.de', 'small.light.fr'].map(parseVariant)) {
  test.describe(variant.name, () => {
    test.use(getContextOptions(variant));
    for (const scene of loadScenes()) {
      test(`${scene.name} has no clipped or broken text`, async ({ page }) => {
        await showScene(page, scene, variant);
        expect(await page.evaluate(findTextFaults)).toEqual([]);
      });
    }
  });
}
