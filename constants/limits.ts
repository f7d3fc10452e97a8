// The product's stated limits. Sizes are decimal, as upload portals and the screens count them.

export const KB = 1000;
export const MB = 1000 * KB;

export const MAX_NAME_LENGTH = 120;
export const MAX_SCAN_PAGES = 100;
export const MAX_PDF_PAGES = 500;
export const MAX_PDF_BYTES = 200 * MB;
export const MIN_QUERY_LENGTH = 2;
export const UNDO_STEPS = 30;

export const BRUSH_SIZE = { min: 5, max: 80 };
export const THRESHOLD = { min: 0, max: 255, initial: 140 };
export const FONT_SIZE = { min: 8, max: 48 };

export const HIGHLIGHT_OPACITY = 0.35;

/** In points. */
export const A4 = { width: 595, height: 842 };
