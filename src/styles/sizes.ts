export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { segment: 8, input: 12, card: 16, dialog: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.5;
export const TRANSITION_DURATION_MS = 200;
