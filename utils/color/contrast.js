/** Returns the red, green and blue channels (0 to 255) of a colour written as #rrggbb. */
export function parseHexColor(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor).map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2.1 contrast ratio (1 to 21) of two colours written as #rrggbb. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
