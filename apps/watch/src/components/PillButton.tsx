import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type ViewStyle } from 'react-native';
import { TouchTarget } from '../../../../src/components/shared/TouchTarget';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import { radii, spacing } from '../../../../src/styles/sizes';
import { buttonColors, type ButtonVariant } from '../styles/buttonColors';
import { textStyles } from '../styles/textStyles';

interface PillButtonProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function PillButton({
  label,
  icon,
  variant = 'primary',
  isDisabled,
  maxFontScale,
  style,
  onPress,
}: PillButtonProps): ReactElement {
  const colors = buttonColors[variant];
  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: colors.background }, style]}
    >
      {icon && <Icon name={icon} size={22} color={colors.icon} />}
      <Text
        maxFontSizeMultiplier={maxFontScale}
        style={[textStyles.label, styles.label, { color: colors.label }]}
      >
        {label}
      </Text>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
