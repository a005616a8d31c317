export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };

export const RADIUS = { sm: 8, md: 12, card: 16, hero: 24, full: 999 };

export const SCREEN_GUTTER = SPACE.lg;
export const MIN_TOUCH_SIZE = 44;
/** Android's default. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
export const HEADER_HEIGHT = 52;
export const FLOATING_BAR_HEIGHT = 64;

export const FLOATING_SHADOW = '0 6px 20px rgba(0,0,0,0.14)';
export const RAISED_SHADOW = '0 1px 3px rgba(0,0,0,0.14)';
