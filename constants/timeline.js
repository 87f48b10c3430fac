/** The slider starts before the first dated discovery (1669) and ends with the last. */
export const FIRST_YEAR = 1650;
export const LAST_YEAR = 2010;

export const YEAR_TICKS = [1700, 1800, 1900, 2000];

/** The years of Lavoisier's list of elements, Mendeleev's table and Moseley's atomic numbers. */
export const YEAR_PRESETS = {
  lavoisier: 1789,
  mendeleev: 1869,
  moseley: 1913,
  complete: LAST_YEAR,
};
