import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { loadScenes } from './support/loadScenes';
import { showScene } from './support/showScene';
import { getContextOptions, parseVariant } from './support/variants';

const WCAG_21_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_21_AA_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const variant of ['phone.light.en', 'phone.dark.en'].map(parseVariant)) {
  test.describe(variant.name, () => {
    test.use(getContextOptions(variant));
    for (const scene of loadScenes()) {
      test(`${scene.name} has no axe violation`, async ({ page }) => {
        await showScene(page, scene, variant);
        expect(await findViolations(page)).toEqual([]);
      });
    }
  });
}
