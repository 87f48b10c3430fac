import { createAppDriver } from './createAppDriver';
import { enlargeText, overrideFontScale } from './enlargeText';

const SETTLE_MS = 400;

/** Starts the scene's scenario on the variant's device, and takes the app to the scene. */
export async function showScene(page, scene, variant) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  if (variant.isLargeText) await overrideFontScale(page);
  const app = createAppDriver(page, variant.language);
  await app.startScenario(scene.scenario ?? 'Fresh install');
  await scene.show?.(app);
  await page.waitForTimeout(SETTLE_MS);
  if (variant.isLargeText) {
    await page.evaluate(enlargeText);
    await page.waitForTimeout(SETTLE_MS);
  }
}
