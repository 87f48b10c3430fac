/** The width fits the narrowest card, on a 320-point phone. */
export const PREVIEW_WIDTH = 124;
export const PREVIEW_HEIGHT = 68;
