export const SCENES = [
  {
    name: 'tools-top',
    scenario: 'Sample records',
    show: (app) => app.pressTab(app.t('tabs.tools')),
  },
  {
    name: 'tools-bottom',
    async show(app) {
      await app.pressTab(app.t('tabs.tools'));
      await app.page.getByText(app.t('tools.timeline.caption')).scrollIntoViewIfNeeded();
    },
  },
];
