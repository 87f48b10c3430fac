import { getElementBySymbol } from '../../utils/dataset/elements';

async function openPicker(app) {
  const name = getElementBySymbol('H').names[app.language];
  await app.openTool('spectra');
  await app.pressButton(app.t('spectra.changeElement', { name }));
}

async function showElement(app, symbol) {
  await openPicker(app);
  await app.pickElement(symbol);
}

async function addSecondElement(app, symbol) {
  await app.pressButton(app.t('spectra.compare'));
  await app.pickElement(symbol);
}

export const SCENES = [
  { name: 'spectra-emission', show: (app) => app.openTool('spectra') },
  { name: 'spectra-picker', show: openPicker },
  {
    name: 'spectra-absorption',
    async show(app) {
      await showElement(app, 'Na');
      await app.pressControl('radio', app.t('spectra.mode.absorption'));
    },
  },
  {
    name: 'spectra-comparison',
    async show(app) {
      await showElement(app, 'Hg');
      await addSecondElement(app, 'Ne');
    },
  },
  { name: 'spectra-ionized', show: (app) => showElement(app, 'As') },
  { name: 'spectra-no-visible-lines', show: (app) => showElement(app, 'At') },
  { name: 'spectra-no-data', show: (app) => showElement(app, 'Og') },
  {
    name: 'spectra-list-end',
    async show(app) {
      await app.openTool('spectra');
      await app.page.getByRole('heading', { name: app.t('spectra.band.infrared') }).waitFor();
      await app.page.getByText(app.t('spectra.sourceNote')).scrollIntoViewIfNeeded();
    },
  },
];
