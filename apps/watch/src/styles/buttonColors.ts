import { watchColors } from '../../../../src/styles/colors';

export type ButtonVariant =
  'primary' | 'neutral' | 'danger' | 'dangerContainer';

interface ButtonColors {
  background: string;
  label: string;
  icon: string;
}

export const buttonColors: Record<ButtonVariant, ButtonColors> = {
  primary: {
    background: watchColors.accent,
    label: watchColors.onAccent,
    icon: watchColors.onAccent,
  },
  neutral: {
    background: watchColors.card,
    label: watchColors.text,
    icon: watchColors.accent,
  },
  danger: {
    background: watchColors.danger,
    label: watchColors.onDanger,
    icon: watchColors.onDanger,
  },
  dangerContainer: {
    background: watchColors.dangerContainer,
    label: watchColors.onDangerContainer,
    icon: watchColors.onDangerContainer,
  },
};
