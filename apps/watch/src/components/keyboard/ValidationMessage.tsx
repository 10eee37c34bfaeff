import { type ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useAnnouncement } from '../../../../../src/hooks/useAnnouncement';
import { watchColors } from '../../../../../src/styles/colors';

interface ValidationMessageProps {
  message: string;
  maxFontSizeMultiplier?: number;
  style: StyleProp<TextStyle>;
}

export function ValidationMessage({
  message,
  style,
  ...textProps
}: ValidationMessageProps): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" style={[style, styles.message]} {...textProps}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { color: watchColors.onDangerContainer, textAlign: 'center' },
});
