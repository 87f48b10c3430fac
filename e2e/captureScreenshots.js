// Writes screenshots/<variant>/<scene>.png. VARIANTS is a comma-separated list (see variants.js).
import { test } from '@playwright/test';

import { loadScenes } from './support/loadScenes';
import { showScene } from './support/showScene';
import { getContextOptions, parseVariant } from './support/variants';

const DEFAULT_VARIANTS =
  'phone.light.en,phone.dark.ja,small.light.de,landscape.dark.de,tablet.light.ja';

for (const variant of (process.env.VARIANTS ?? DEFAULT_VARIANTS).split(',').map(parseVariant)) {
  test.describe(variant.name, () => {
    test.use({ ...getContextOptions(variant), deviceScaleFactor: 2 });
    for (const scene of loadScenes()) {
      test(scene.name, async ({ page }) => {
        await showScene(page, scene, variant);
        await page.screenshot({ path: `screenshots/${variant.name}/${scene.name}.png` });
      });
    }
  });
}
