import { pressCell } from '../support/pressCell';

export const SCENES = [
  { name: 'timeline-initial', show: (app) => app.openTool('timeline') },
  {
    name: 'timeline-antiquity',
    async show(app) {
      await app.openTool('timeline');
      await app.getControl('slider', app.t('timeline.year')).press('Home');
    },
  },
  {
    name: 'timeline-selected',
    async show(app) {
      await app.openTool('timeline');
      await app.getControl('slider', app.t('timeline.year')).press('End');
      await pressCell(app, 'Md');
    },
  },
  {
    name: 'timeline-zoomed',
    async show(app) {
      await app.openTool('timeline');
      await app.pressButton(app.t('common.zoomIn'));
      await app.pressButton(app.t('common.zoomIn'));
    },
  },
];
