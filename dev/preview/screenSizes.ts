export const WATCH_SCREENS = {
  round227: { width: 227, height: 227, shape: 'round' },
  round192: { width: 192, height: 192, shape: 'round' },
  rectangular: { width: 184, height: 224, shape: 'rectangular' },
} as const;

export const PHONE_SCREENS = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 780 },
  large: { width: 430, height: 932 },
} as const;

export type WatchScreenName = keyof typeof WATCH_SCREENS;
export type PhoneScreenName = keyof typeof PHONE_SCREENS;
