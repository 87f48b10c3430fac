const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
  tabletPortrait: { viewport: { width: 768, height: 1024 }, insets: { top: 24, bottom: 20 } },
};

/**
 * Reads a variant such as "phone.dark.de": a device, a theme and a language. A fourth part,
 * "large", doubles the text size.
 */
export function parseVariant(name) {
  const [deviceName, theme, language, textSize] = name.split('.');
  if (!DEVICES[deviceName]) {
    throw new Error(
      `Variant "${name}": the device must be one of ${Object.keys(DEVICES).join(', ')}`,
    );
  }
  return { name, ...DEVICES[deviceName], theme, language, isLargeText: textSize === 'large' };
}

/** Returns the browser context options of a variant. */
export function getContextOptions({ viewport, theme, language }) {
  return { viewport, colorScheme: theme, locale: language, hasTouch: true };
}
