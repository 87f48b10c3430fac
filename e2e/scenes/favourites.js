import { getElementBySymbol } from '../../utils/dataset/elements';

const openFavourites = (app) => app.pressTab(app.t('tabs.favourites'));

function getRemoveNeonButton(app) {
  const name = getElementBySymbol('Ne').names[app.language];
  return app.getControl('button', app.t('favourites.remove', { name }));
}

async function removeNeon(app) {
  await openFavourites(app);
  await getRemoveNeonButton(app).click();
}

export const SCENES = [
  { name: 'favourites-empty', show: openFavourites },
  { name: 'favourites-list', scenario: 'Sample records', show: openFavourites },
  {
    name: 'favourites-swiping',
    scenario: 'Sample records',
    async show(app) {
      await openFavourites(app);
      const { x, y, width } = await getRemoveNeonButton(app).boundingBox();
      // Starts beside the button: a browser, unlike a phone, shows a dragged control as pressed.
      const startX = x + width + 2;
      await app.page.mouse.move(startX, y);
      await app.page.mouse.down();
      await app.page.mouse.move(startX - 100, y, { steps: 10 });
    },
  },
  { name: 'favourites-undo', scenario: 'Sample records', show: removeNeon },
  { name: 'favourites-save-failed', scenario: 'Rejected writes', show: removeNeon },
];
