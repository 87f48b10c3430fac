/** Steps of the 4-point grid. `lg` is the screen margin. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { sm: 8, md: 12, control: 14, card: 18, pill: 999 };

export const MIN_TARGET_SIZE = 44;

/** Widths in points. */
export const MAX_CONTENT_WIDTH = 1200;
export const MIN_WIDE_LAYOUT_WIDTH = 700;
/** The width inside a card in a 320-point window. */
export const MIN_CARD_CONTENT_WIDTH = 256;
