import { test as baseTest } from '@playwright/test';

import { createAppDriver } from './createAppDriver';
import { getContextOptions, parseVariant } from './variants';

export { expect } from '@playwright/test';

/** Playwright's `test` with `app`: the release export, started fresh on a phone, in English. */
export const test = baseTest.extend({
  ...getContextOptions(parseVariant('phone.light.en')),
  app: async ({ page }, provideFixture) => {
    const app = createAppDriver(page);
    await app.startRelease();
    await provideFixture(app);
  },
});
