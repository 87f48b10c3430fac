import { pressCell } from '../support/pressCell';

function createScene(name, property, symbol) {
  return {
    name,
    async show(app) {
      await app.openTool('heatmap');
      await app.pressControl('radio', app.t(`property.${property}`));
      await pressCell(app, symbol);
    },
  };
}

export const SCENES = [
  { name: 'heatmap-initial', show: (app) => app.openTool('heatmap') },
  createScene('heatmap-ionization-energy', 'ionizationEnergy', 'He'),
  createScene('heatmap-missing-value', 'atomicRadius', 'Rf'),
  createScene('heatmap-density', 'density', 'H'),
];
