const TAB_IDS = ['overview', 'properties', 'electrons', 'isotopes', 'history'];

async function openTab(app, symbol, tabId) {
  await app.pressElement(symbol);
  await app.pressTab(app.t(`detail.tab.${tabId}`));
}

function createScene(symbol, tabId) {
  return { name: `detail-${symbol}-${tabId}`, show: (app) => openTab(app, symbol, tabId) };
}

function createScrolledScene(symbol, tabId, headingKey) {
  return {
    name: `detail-${symbol}-${tabId}-scrolled`,
    async show(app) {
      await openTab(app, symbol, tabId);
      await app.getControl('heading', app.t(headingKey)).evaluate((node) => node.scrollIntoView());
    },
  };
}

export const SCENES = [
  // Iron has every value; oganesson has almost none, and the most electrons.
  ...TAB_IDS.flatMap((tabId) => [createScene('Fe', tabId), createScene('Og', tabId)]),
  createScrolledScene('Fe', 'properties', 'detail.properties.size'),
  createScrolledScene('Fe', 'electrons', 'detail.electrons.emissionLines'),
  createScrolledScene('U', 'isotopes', 'detail.isotopes.all'),
  createScene('H', 'overview'),
  createScene('H', 'isotopes'),
  createScene('He', 'properties'),
  createScene('C', 'properties'),
  createScene('Db', 'history'),
  {
    name: 'detail-U-starred',
    async show(app) {
      await app.pressElement('U');
      await app.pressButton(app.t('detail.favourite.add'));
    },
  },
];
