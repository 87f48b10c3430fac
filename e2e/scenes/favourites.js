import { getElementBySymbol } from '../../utils/dataset/elements';

const openFavourites = (app) => app.pressTab(app.t('tabs.favourites'));

async function removeNeon(app) {
  await openFavourites(app);
  const name = getElementBySymbol('Ne').names[app.language];
  await app.pressButton(app.t('favourites.remove', { name }));
}

export const SCENES = [
  { name: 'favourites-empty', show: openFavourites },
  { name: 'favourites-list', scenario: 'Sample records', show: openFavourites },
  {
    name: 'favourites-swiping',
    scenario: 'Sample records',
    async show(app) {
      await openFavourites(app);
      const row = app.getElementButton('Ne');
      await row.hover();
      const { x, y, width, height } = await row.boundingBox();
      await app.page.mouse.down();
      await app.page.mouse.move(x + width / 2 - 100, y + height / 2, { steps: 10 });
    },
  },
  { name: 'favourites-undo', scenario: 'Sample records', show: removeNeon },
  { name: 'favourites-save-failed', scenario: 'Rejected writes', show: removeNeon },
];
