export const PAGE_MARGIN = 20;
export const MAX_CONTENT_WIDTH = 560;
export const TAB_BAR_HEIGHT = 66;
export const EMPTY_ART_SIZE = 152;
export const MAX_SYSTEM_TEXT_SCALE = 2;

/** Limits the system text scale inside controls of a fixed size, such as keys and tabs. */
export const FIXED_CONTROL_MAX_TEXT_SCALE = 1.2;

/** Limits the system text scale of a header that must leave room for a keyboard or the PIN pad. */
export const HEADER_MAX_TEXT_SCALE = 1.4;
