import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  Text,
  type StyleProp,
  type TextStyle,
} from 'react-native';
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
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" style={[style, styles.message]} {...textProps}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { color: watchColors.onDangerContainer, textAlign: 'center' },
});
