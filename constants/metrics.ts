export const RADII = { note: 10, card: 18, sheet: 26 } as const;
export const PAGE_GUTTER = 16;
export const CARD_PADDING = 18;
export const TOUCH_TARGET = 44;
export const MAX_COLUMN_WIDTH = 520;

export const DURATIONS_MS = { press: 60, fade: 150, fill: 250 } as const;

/** A second tap within this interval belongs to the first. */
export const DOUBLE_TAP_MS = 250;
