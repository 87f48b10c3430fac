import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { LANGUAGES } from '../constants/languages';
import { getElements } from '../utils/dataset/elements';
import { getTranslator } from '../utils/dataset/translations';
import { getElementLabel } from '../utils/i18n/elementLabels';
import { loadScenes } from './support/loadScenes';
import { showScene } from './support/showScene';
import { getContextOptions, parseVariant } from './support/variants';

const WCAG_21_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const THEME_CHANGE_MS = 300;
const variant = parseVariant('phone.light.en');

const ELEMENT_LABELS = new Set(
  LANGUAGES.flatMap((language) =>
    getElements().map((element) => getElementLabel(element, getTranslator(language), language)),
  ),
);

/**
 * The one accepted finding (see docs/accessibility.md). An element's cell or row is named "Iron, 26,
 * transition metal" by design, where axe expects its text verbatim: "26 Fe 55.85".
 */
function isElementLabelFinding({ ruleId, label }) {
  return ruleId === 'label-content-name-mismatch' && ELEMENT_LABELS.has(label);
}

/** Runs in the page. Labels come from the DOM, because axe truncates attributes in `html`. */
function listFindings(violations) {
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ target, html }) => ({
      ruleId: id,
      label: document.querySelector(target[0])?.getAttribute('aria-label') ?? html,
    })),
  );
}

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_21_AA_TAGS)
    .setLegacyMode()
    .analyze();
  const findings = await page.evaluate(listFindings, violations);
  return findings.filter((finding) => !isElementLabelFinding(finding));
}

test.use(getContextOptions(variant));

for (const scene of loadScenes()) {
  test(`${scene.name} has no axe violation in either theme`, async ({ page }) => {
    await showScene(page, scene, variant);
    const light = await findViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(THEME_CHANGE_MS);
    const dark = await findViolations(page);
    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}
