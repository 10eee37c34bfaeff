import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TouchTarget } from '../../../../src/components/shared/TouchTarget';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import { watchColors } from '../../../../src/styles/colors';
import { MIN_TOUCH_SIZE, radii } from '../../../../src/styles/sizes';
import { buttonColors, type ButtonVariant } from '../styles/buttonColors';
import { MAX_CONTROL_FONT_SCALE, textStyles } from '../styles/textStyles';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  /** False leaves `label` to screen readers. */
  isLabelVisible?: boolean;
  /** Of the visible circle. The touch target keeps its minimum size. */
  diameter?: number;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  onPress(): void;
}

export function RoundButton({
  icon,
  label,
  isLabelVisible = true,
  diameter = MIN_TOUCH_SIZE,
  variant = 'neutral',
  isDisabled,
  onPress,
}: RoundButtonProps): ReactElement {
  const colors = buttonColors[variant];
  const circleStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: colors.background,
  };
  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.circle, circleStyle]}>
        <Icon name={icon} size={22} color={colors.icon} />
      </View>
      {isLabelVisible && (
        <Text
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[textStyles.caption, styles.label]}
        >
          {label}
        </Text>
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { color: watchColors.text },
});
