export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const radii = { tag: 6, control: 8, field: 12, group: 16, card: 22, pill: 999 };

export const MIN_TARGET = 44;
export const CONTROL_HEIGHT = 48;
const MAX_CONTENT_WIDTH = 640;

export const isNarrow = (width) => width < 375;

/** The side margin, which also centres the content on a wide screen. */
export const gutterFor = (width) => Math.max(isNarrow(width) ? 14 : 20, (width - MAX_CONTENT_WIDTH) / 2);
