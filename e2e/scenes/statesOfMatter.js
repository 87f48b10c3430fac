import { pressCell } from '../support/pressCell';

function createScene(name, presetId, symbol) {
  return {
    name,
    async show(app) {
      await app.openTool('statesOfMatter');
      await app.pressControl('radio', app.t(`states.preset.${presetId}`));
      await pressCell(app, symbol);
    },
  };
}

export const SCENES = [
  { name: 'states-initial', show: (app) => app.openTool('statesOfMatter') },
  createScene('states-helium', 'absoluteZero', 'He'),
  createScene('states-sublimation', 'sunSurface', 'C'),
  createScene('states-unknown', 'waterBoils', 'Og'),
];
