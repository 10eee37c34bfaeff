import { StyleSheet } from 'react-native';
import { watchColors } from '../../../../src/styles/colors';

/** The `maxFontSizeMultiplier` of text in a control of fixed size. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const textStyles = StyleSheet.create({
  title: {
    color: watchColors.text,
    fontSize: 15,
    lineHeight: 19,
    fontWeight: '700',
    textAlign: 'center',
  },
  label: {
    color: watchColors.text,
    fontSize: 14,
    lineHeight: 18,
    fontWeight: '500',
  },
  detail: { color: watchColors.secondaryText, fontSize: 12, lineHeight: 15 },
  caption: {
    color: watchColors.secondaryText,
    fontSize: 12,
    lineHeight: 15,
    textAlign: 'center',
  },
});
