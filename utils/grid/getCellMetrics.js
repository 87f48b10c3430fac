const MIN_NAME_CELL_WIDTH = 48;
const MIN_NAME_CELL_HEIGHT = 54;
const MIN_FIVE_DIGIT_CELL_WIDTH = 30;

/** Returns the size, font sizes and level of detail of a cell in a slot of the given size (points). */
export function getCellMetrics(slotWidth, slotHeight) {
  const inset = Math.min(2, slotWidth * 0.035);
  const width = slotWidth - 2 * inset;
  const height = slotHeight - 2 * inset;
  const shouldShowName = width >= MIN_NAME_CELL_WIDTH && height >= MIN_NAME_CELL_HEIGHT;
  const detailSize = Math.min(
    width * 0.37,
    5.5 + width * 0.11,
    height * (shouldShowName ? 0.16 : 0.22),
  );
  return {
    inset,
    width,
    height,
    radius: Math.min(12, 2 + width * 0.1),
    symbolSize: Math.min(width * 0.57, 3 + width * 0.42, height * (shouldShowName ? 0.31 : 0.38)),
    detailSize,
    maxTextWidth: width * 0.94,
    shouldShowName,
    digitCount: width >= MIN_FIVE_DIGIT_CELL_WIDTH ? 5 : 4,
  };
}
