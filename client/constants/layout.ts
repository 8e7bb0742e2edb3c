export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type SpacingToken = keyof typeof SPACING;

export const RADIUS = { cover: 14, card: 20, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.xl;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const BORDER_WIDTH = 1;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
