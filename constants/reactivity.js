export const REACTIVITY_SERIES = ['metal', 'halogen'];

// The least reactive entry of a series keeps a visible bar.
export const MIN_BAR_FRACTION = 0.05;
