async function openAbout(app) {
  await app.pressTab(app.t('tabs.settings'));
  await app.pressButton(app.t('about.title'));
}

async function showSection(app, titleKey) {
  await openAbout(app);
  await app.getControl('heading', app.t(titleKey)).evaluate((node) => node.scrollIntoView());
}

export const SCENES = [
  { name: 'about', show: openAbout },
  { name: 'about-element-sources', show: (app) => showSection(app, 'about.elementSources') },
  { name: 'about-other-sources', show: (app) => showSection(app, 'about.toolSources') },
  { name: 'about-licenses', show: (app) => showSection(app, 'about.licenses') },
  {
    name: 'about-license-text',
    async show(app) {
      await openAbout(app);
      await app.pressButton('SIL Open Font License 1.1');
    },
  },
];
