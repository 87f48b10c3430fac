async function compareElements(app, [firstSymbol, ...otherSymbols]) {
  await app.openTool('compare');
  await app.pressButton(app.t('common.chooseElement'));
  await app.pickElement(firstSymbol);
  for (const symbol of otherSymbols) {
    await app.pressButton(app.t('compare.addLabel'));
    await app.pickElement(symbol);
  }
}

function createScrolledScene(name, symbols, headingKey) {
  return {
    name,
    async show(app) {
      await compareElements(app, symbols);
      await app
        .getControl('heading', app.t(headingKey))
        .evaluate((heading) => heading.scrollIntoView());
    },
  };
}

export const SCENES = [
  { name: 'compare-empty', show: (app) => app.openTool('compare') },
  { name: 'compare-one', show: (app) => compareElements(app, ['Fe']) },
  { name: 'compare-two', show: (app) => compareElements(app, ['Fe', 'Cu']) },
  { name: 'compare-three', show: (app) => compareElements(app, ['Pr', 'At', 'Rf']) },
  createScrolledScene('compare-bars', ['Cu', 'Ag', 'Au'], 'compare.section.atom'),
  createScrolledScene('compare-notes', ['He', 'C', 'Ds'], 'compare.section.substance'),
  createScrolledScene('compare-facts', ['Hg', 'Mn', 'Ds'], 'compare.section.facts'),
];
