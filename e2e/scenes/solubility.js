import { getSolubilityCell } from '../../utils/dataset/solubility';
import { getSaltLabel } from '../../utils/solubility/describeSalt';

function createSaltScene(name, cation, anion) {
  return {
    name,
    async show(app) {
      await app.openTool('solubility');
      await app.pressControl('radio', getSaltLabel(getSolubilityCell(cation, anion), app.t));
    },
  };
}

export const SCENES = [
  { name: 'solubility-grid', show: (app) => app.openTool('solubility') },
  createSaltScene('solubility-insoluble', 'Ag^+', 'Cl^-'),
  createSaltScene('solubility-soluble', 'Mg^2+', 'CH3COO^-'),
  createSaltScene('solubility-unknown-ksp', 'Zn^2+', 'PO4^3-'),
  createSaltScene('solubility-reacts', 'Mg^2+', 'S^2-'),
  {
    name: 'solubility-class-limits',
    async show(app) {
      await app.openTool('solubility');
      await app.page
        .getByText(app.t('solubility.unstable'), { exact: true })
        .scrollIntoViewIfNeeded();
    },
  },
];
