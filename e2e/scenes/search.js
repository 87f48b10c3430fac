const SUPERHEAVY_CATEGORIES = ['transitionMetal', 'postTransitionMetal', 'halogen', 'nobleGas'];

const openSearch = (app) => app.pressTab(app.t('tabs.search'));

async function enterQuery(app, query) {
  await openSearch(app);
  await app.getControl('searchbox', app.t('common.searchElements')).fill(query);
}

async function selectCategories(app, categories) {
  for (const category of categories) {
    await app.pressControl('checkbox', app.t(`category.name.${category}`));
  }
}

/** Switches to Traditional Chinese and scrolls the results until `lastZ` is the last row in view. */
async function showChineseNames(app, lastZ) {
  await openSearch(app);
  await selectCategories(app, SUPERHEAVY_CATEGORIES);
  await app.pressTab(app.t('tabs.settings'));
  await app.pressControl('radio', '繁體中文');
  await app.pressTab('搜尋');
  const rows = app.page.getByRole('button', { name: /，\d+，/ });
  const lastRow = app.page.getByRole('button', { name: `，${lastZ}，` });
  // The list is virtualised: each scroll mounts further rows.
  while ((await lastRow.count()) === 0) {
    await rows.last().evaluate((row) => row.scrollIntoView());
  }
  await lastRow.evaluate((row) => row.scrollIntoView({ block: 'end' }));
}

export const SCENES = [
  { name: 'search-all', show: openSearch },
  { name: 'search-query', show: (app) => enterQuery(app, 'ru') },
  {
    name: 'search-filters',
    async show(app) {
      await openSearch(app);
      await app.pressControl('checkbox', app.t('search.block', { block: 'p' }));
      await selectCategories(app, ['nobleGas']);
    },
  },
  { name: 'search-no-matches', show: (app) => enterQuery(app, '119') },
  { name: 'search-chinese-104-108', show: (app) => showChineseNames(app, 108) },
  { name: 'search-chinese-109-113', show: (app) => showChineseNames(app, 113) },
  { name: 'search-chinese-114-118', show: (app) => showChineseNames(app, 118) },
];
