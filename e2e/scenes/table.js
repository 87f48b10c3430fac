export const SCENES = [
  { name: 'table-grid' },
  {
    name: 'table-highlight',
    show: (app) => app.pressControl('checkbox', app.t('category.name.transitionMetal')),
  },
  {
    name: 'table-zoomed',
    async show(app) {
      await app.pressButton(app.t('common.zoomIn'));
      await app.pressButton(app.t('common.zoomIn'));
    },
  },
  { name: 'table-list', show: (app) => app.pressControl('radio', app.t('table.listView')) },
  { name: 'dataset-error', scenario: 'Wrong checksum' },
];
