import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import type { Span } from '../../../../../../src/page/pageModel';
import { raiseDigits } from '../../../../../../src/page/raiseDigits';
import { watchColors } from '../../../../../../src/styles/colors';
import { usePageContext } from './PageContext';

interface SpanTextProps {
  span: Span;
  /** False when the enclosing block is the link. */
  isLinkEnabled: boolean;
}

export function SpanText({
  span,
  isLinkEnabled,
}: SpanTextProps): ReactElement | string {
  const { styles: pageStyles } = usePageContext();
  const text = span.isSuperscript ? raiseDigits(span.text) : span.text;
  const style = [
    span.isBold && styles.bold,
    span.isItalic && styles.italic,
    span.isStruck && styles.struck,
    span.isCode && pageStyles.inlineCode,
    span.isSmall && pageStyles.small,
  ];
  if (isLinkEnabled && span.href !== undefined) {
    return <InlineLink text={text} href={span.href} style={style} />;
  }
  return style.some(Boolean) ? <Text style={style}>{text}</Text> : text;
}

interface InlineLinkProps {
  text: string;
  href: string;
  style: StyleProp<TextStyle>;
}

function InlineLink({ text, href, style }: InlineLinkProps): ReactElement {
  const { openLink } = usePageContext();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Text
      role="link"
      onPress={() => openLink(href)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, styles.link, isPressed && styles.pressedLink]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  link: { color: watchColors.accent },
  pressedLink: { backgroundColor: watchColors.accentContainer },
});
