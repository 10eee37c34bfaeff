import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '../../../../src/styles/colors';
import { usePalette } from '../../../../src/styles/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variantStyles;
  color?: keyof Palette;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = usePalette();
  return (
    <Text
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

// Explicit line heights keep list rows equally tall in every script.
const variantStyles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});
