async function submitQuery(app, query) {
  await app.openTool('nuclideChart');
  await app.pressButton(app.t('chart.goTo.title'));
  await app.getControl('textbox', app.t('chart.goTo.field')).fill(query);
  await app.pressButton(app.t('chart.goTo.submit'));
}

async function showChain(app, query) {
  await submitQuery(app, query);
  await app.page.getByRole('button', { expanded: false }).click();
}

export const SCENES = [
  { name: 'chart-fitted', show: (app) => app.openTool('nuclideChart') },
  {
    name: 'chart-zoomed-without-magic-numbers',
    async show(app) {
      await app.openTool('nuclideChart');
      await app.pressControl('switch', app.t('chart.magicNumbers'));
      for (let count = 0; count < 3; count += 1) await app.pressButton(app.t('common.zoomIn'));
    },
  },
  { name: 'chart-stable', show: (app) => submitQuery(app, 'Pb-208') },
  {
    name: 'chart-half-lives',
    async show(app) {
      await submitQuery(app, 'Li-11');
      await app.pressButton(app.t('common.zoomIn'));
    },
  },
  {
    name: 'chart-from-isotope',
    async show(app) {
      await app.pressElement('H');
      await app.pressTab(app.t('detail.tab.isotopes'));
      await app.page.getByRole('button').getByText('²H', { exact: true }).click();
    },
  },
  { name: 'chart-chain', show: (app) => showChain(app, 'U-238') },
  { name: 'chart-chain-fission', show: (app) => showChain(app, 'Og-294') },
  { name: 'chart-chain-unknown', show: (app) => showChain(app, 'Md-245') },
  {
    name: 'chart-guide',
    async show(app) {
      await app.openTool('nuclideChart');
      await app.page.getByText(app.t('chart.guide.magicNumbers')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'chart-go-to-error', show: (app) => submitQuery(app, 'C-40') },
];
