// A browser has no setting for the text size. These two functions imitate a phone's at 200%.

/** Makes `useWindowDimensions` report a font scale of 2. Call it before the page loads. */
export function overrideFontScale(page) {
  return page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1\b(?=,)/g, 'fontScale:2');
    await route.fulfill({ response, body });
  });
}

/** Runs in the page. Scales each text by its `maxFontSizeMultiplier`, which it reads from React. */
export function enlargeText() {
  function getCurrentFiber(node) {
    const getReactField = (prefix) => node[Object.keys(node).find((key) => key.startsWith(prefix))];
    const fiber = getReactField('__reactFiber');
    return fiber.memoizedProps === getReactField('__reactProps') ? fiber : fiber.alternate;
  }

  function getFontScale(node) {
    for (let fiber = getCurrentFiber(node); fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
    }
    return 1;
  }

  // All sizes are read before any is written, because a nested text inherits its size.
  const nodes = document.querySelectorAll(':is(#root, [aria-modal]) :is([dir], [dir=auto] span)');
  const sizes = [...nodes].map((node) => {
    const { fontSize, lineHeight } = getComputedStyle(node);
    return { node, fontScale: getFontScale(node), fontSize, lineHeight };
  });
  for (const { node, fontScale, fontSize, lineHeight } of sizes) {
    node.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    node.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}
