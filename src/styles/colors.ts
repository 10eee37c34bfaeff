export interface Palette {
  background: string;
  card: string;
  /** Inputs, tracks and letter keys. */
  inset: string;
  border: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  /** Tinted chips and icon circles. */
  accentContainer: string;
  onAccentContainer: string;
  danger: string;
  onDanger: string;
  dangerContainer: string;
  onDangerContainer: string;
  warningContainer: string;
  onWarningContainer: string;
  success: string;
  star: string;
  /** Icon tiles. */
  teal: string;
  violet: string;
  scrim: string;
  toast: string;
  onToast: string;
  toastAction: string;
}

export const phoneLightColors: Palette = {
  background: '#EFF6FF',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  text: '#111827',
  secondaryText: '#4B5563',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  accentContainer: '#DBEAFE',
  onAccentContainer: '#1E40AF',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerContainer: '#FEE2E2',
  onDangerContainer: '#991B1B',
  warningContainer: '#FFF3CD',
  onWarningContainer: '#856404',
  success: '#047857',
  star: '#D97706',
  teal: '#0E7490',
  violet: '#6D28D9',
  scrim: '#00000073',
  toast: '#111827',
  onToast: '#F9FAFB',
  toastAction: '#93C5FD',
};

export const phoneDarkColors: Palette = {
  background: '#111827',
  card: '#1F2937',
  inset: '#374151',
  border: '#374151',
  text: '#F9FAFB',
  secondaryText: '#D1D5DB',
  accent: '#93C5FD',
  onAccent: '#111827',
  accentContainer: '#1E3A8A',
  onAccentContainer: '#BFDBFE',
  danger: '#FCA5A5',
  onDanger: '#111827',
  dangerContainer: '#450A0A',
  onDangerContainer: '#FCA5A5',
  warningContainer: '#422006',
  onWarningContainer: '#FDE68A',
  success: '#34D399',
  star: '#F59E0B',
  teal: '#67E8F9',
  violet: '#C4B5FD',
  scrim: '#00000099',
  toast: '#F9FAFB',
  onToast: '#111827',
  toastAction: '#2563EB',
};

export const watchColors: Palette & { functionKey: string } = {
  background: '#000000',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  functionKey: '#48484A',
  border: '#374151',
  text: '#FFFFFF',
  secondaryText: '#9CA3AF',
  accent: '#93C5FD',
  onAccent: '#000000',
  accentContainer: '#172554',
  onAccentContainer: '#BFDBFE',
  danger: '#F87171',
  onDanger: '#000000',
  dangerContainer: '#450A0A',
  onDangerContainer: '#FCA5A5',
  warningContainer: '#422006',
  onWarningContainer: '#FDE68A',
  success: '#34D399',
  star: '#F59E0B',
  teal: '#67E8F9',
  violet: '#C4B5FD',
  scrim: '#000000B3',
  toast: '#F9FAFB',
  onToast: '#111827',
  toastAction: '#2563EB',
};

export const letterTileColors = {
  backgrounds: [
    '#0E7490',
    '#B45309',
    '#6D28D9',
    '#BE185D',
    '#047857',
    '#1D4ED8',
    '#C2410C',
    '#4D7C0F',
  ],
  letter: '#FFFFFF',
  /** Behind a favicon, which is usually drawn for a light tab bar. */
  iconBackground: '#FFFFFF',
};
