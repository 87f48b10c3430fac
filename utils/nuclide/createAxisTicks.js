const TICK_STEPS = [1, 2, 5, 10, 20, 50];

/**
 * Returns the `{value, isMagic}` to label on an axis from `min` to `max`: each of `magicNumbers`,
 * and round values that keep at least `minSpacing` cells from each other and from those.
 */
export function createAxisTicks({ min, max, minSpacing, magicNumbers }) {
  const step = TICK_STEPS.find((size) => size >= minSpacing) ?? TICK_STEPS[TICK_STEPS.length - 1];
  const ticks = [];
  for (let value = min; value <= max; value += 1) {
    const isMagic = magicNumbers.includes(value);
    const isRegular =
      value % step === 0 && magicNumbers.every((magic) => Math.abs(magic - value) >= minSpacing);
    if (isMagic || isRegular) ticks.push({ value, isMagic });
  }
  return ticks;
}
