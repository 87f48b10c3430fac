import { getElementBySymbol } from '../../utils/dataset/elements';
import { getTranslator } from '../../utils/dataset/translations';
import { getElementLabel } from '../../utils/i18n/elementLabels';
import { RELEASE_URL, SCENARIOS_URL } from './servers';

/** Returns the steps that tests and screenshots share, for an app that runs in `language`. */
export function createAppDriver(page, language = 'en') {
  const t = getTranslator(language);
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const pressControl = (role, name) => getControl(role, name).click();
  const pressTab = (name) => pressControl('tab', name);

  function getElementButton(symbol) {
    return getControl('button', getElementLabel(getElementBySymbol(symbol), t, language));
  }

  return {
    page,
    t,
    language,
    getControl,
    getElementButton,
    pressControl,
    pressTab,
    pressButton: (name) => pressControl('button', name),
    pressElement: (symbol) => getElementButton(symbol).click(),

    startRelease: () => page.goto(RELEASE_URL),

    async startScenario(scenarioName) {
      await page.goto(SCENARIOS_URL);
      await page.getByRole('button', { name: scenarioName }).click();
      await page.getByRole('main').waitFor();
    },

    async openTool(toolId) {
      await pressTab(t('tabs.tools'));
      await page.getByRole('button', { name: t(`tools.${toolId}.title`) }).click();
    },

    /** Chooses an element in the open ElementPicker. */
    async pickElement(symbol) {
      await getControl('searchbox', t('common.searchElements')).fill(symbol);
      // The rows move when the debounced query applies, which puts the exact symbol first.
      const firstRow = page.getByRole('dialog').getByRole('button', { name: /\d/ }).first();
      await firstRow.and(getElementButton(symbol)).click();
    },
  };
}
