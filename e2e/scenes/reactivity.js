import { getElementBySymbol } from '../../utils/dataset/elements';

function createSelectionScene(name, symbols) {
  return {
    name,
    async show(app) {
      await app.openTool('reactivity');
      for (const symbol of symbols) {
        const elementName = getElementBySymbol(symbol).names[app.language];
        await app.page
          .getByRole('checkbox', { name: new RegExp(`^${elementName}[,，、]`) })
          .click();
      }
    },
  };
}

export const SCENES = [
  createSelectionScene('reactivity-lists', []),
  createSelectionScene('reactivity-one-selected', ['Mg']),
  createSelectionScene('reactivity-metals', ['Zn', 'Cu']),
  createSelectionScene('reactivity-halogens-with-warning', ['F', 'I']),
];
