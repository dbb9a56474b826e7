export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 56;
export const BUTTON_HEIGHT = 54;

export const RADII = { field: 12, card: 16, ticket: 20, sheet: 28, pill: 999 };
