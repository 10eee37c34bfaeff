import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import { radii, spacing } from '../../../../src/styles/sizes';
import { usePalette } from '../../../../src/styles/theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

const VARIANT_COLORS = {
  filled: { fill: 'accent', content: 'onAccent' },
  tinted: { fill: 'accentContainer', content: 'onAccentContainer' },
  plain: { fill: null, content: 'accent' },
  filledDanger: { fill: 'danger', content: 'onDanger' },
  plainDanger: { fill: null, content: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = usePalette();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={20} color={colors[content]} />
      )}
      <AppText variant="button" color={content} style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  filled: { paddingHorizontal: spacing.xl },
  label: { flexShrink: 1, textAlign: 'center' },
});
