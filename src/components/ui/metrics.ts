export const SCREEN_MARGIN = 20;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;
