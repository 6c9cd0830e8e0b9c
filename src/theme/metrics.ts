export const RADII = { badge: 6, field: 12, button: 14, card: 16, sheet: 22, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
/** The bottom of a map that its credit, its scale bar and its fit button cover. */
export const MAP_FOOTER_HEIGHT = 52;
/** Sheets, forms and single-column lists are no wider than this on a tablet. */
export const MAX_CONTENT_WIDTH = 560;

export const MOTION_DURATION_MS = 200;

/** For controls that float over the map or a list. */
export const FLOATING_SHADOW = '0 2px 10px rgba(17, 24, 39, 0.18)';
