// Lengths are in points. Spacing is a multiple of 4.

export const PAGE_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;

/** From this window width, screens may place two columns side by side. */
export const WIDE_LAYOUT_MIN_WIDTH = 700;

/** The width of the centred column on a wide window. */
export const MAX_COLUMN_WIDTH = 640;

export const MAX_DIALOG_WIDTH = 340;

export const MOTION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.4;
