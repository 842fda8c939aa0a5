export const PAGE_MARGIN = 20;
export const MAX_CONTENT_WIDTH = 560;
export const TAB_BAR_HEIGHT = 66;
export const MAX_SYSTEM_TEXT_SCALE = 2;

/** Limits the system text scale inside controls of a fixed size, such as keys and tabs. */
export const FIXED_CONTROL_MAX_TEXT_SCALE = 1.2;
