import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { KeyboardGeometry } from '../../../../../src/keyboard/keyboardGeometry';
import {
  isRightToLeft,
  splitSegments,
  type TextSegment,
} from '../../../../../src/keyboard/textDirection';
import { strings } from '../../../../../src/localization/strings';
import { watchColors } from '../../../../../src/styles/colors';
import { getBoundsStyle } from './getBoundsStyle';

const FONT_SIZE = 16;
const PLACEHOLDER_FONT_SIZE = 13.5;
/** The field's height is fixed, and a round screen narrows it. */
const MAX_FONT_SCALE = 1.1;
/** More than fit on one side of the caret. A long URL renders no others. */
const RENDERED_CHARACTER_COUNT = 48;
/** The context that stays visible on each side of the caret, in em for each character. */
const CONTEXT_CHARACTER_COUNT = 4;
const CONTEXT_CHARACTER_WIDTH = 0.45;
const MASK_CHARACTER = '•';

interface KeyboardFieldProps {
  label: string;
  characters: string[];
  caretIndex: number;
  isMasked: boolean;
  geometry: KeyboardGeometry;
  onMoveCaret(index: number): void;
}

/**
 * The text on each side of the caret shrinks and clips at its outer end, which
 * keeps the caret visible without measuring any text.
 */
export const KeyboardField = memo(function KeyboardFieldContent({
  label,
  characters,
  caretIndex,
  isMasked,
  geometry,
  onMoveCaret,
}: KeyboardFieldProps): ReactElement {
  const fontSize = FONT_SIZE * geometry.scale;
  const text = characters.join('');
  const spokenText = isMasked
    ? strings.keyboard.describeHiddenText(characters.length)
    : text;
  const isReversed = !isMasked && isRightToLeft(text);
  const flexDirection = isReversed ? 'row-reverse' : 'row';

  function renderCharacters(
    startIndex: number,
    endIndex: number,
    justifyContent: 'flex-start' | 'flex-end',
  ) {
    const sideCharacters = characters.slice(startIndex, endIndex);
    const contextCount = Math.min(
      sideCharacters.length,
      CONTEXT_CHARACTER_COUNT,
    );
    const minWidth = contextCount * CONTEXT_CHARACTER_WIDTH * fontSize;
    const sideText = isMasked
      ? MASK_CHARACTER.repeat(sideCharacters.length)
      : sideCharacters.join('');
    return (
      <View style={[styles.side, { flexDirection, justifyContent, minWidth }]}>
        {splitSegments(sideText, startIndex, isReversed).map(segment => (
          <FieldSegment
            key={segment.endIndex}
            {...segment}
            fontSize={fontSize}
            onMoveCaret={onMoveCaret}
          />
        ))}
      </View>
    );
  }

  return (
    <View
      testID="text-entry-field"
      accessible
      aria-label={characters.length === 0 ? label : `${label}, ${spokenText}`}
      style={getBoundsStyle(geometry.field)}
    >
      <View aria-hidden style={[styles.line, { flexDirection }]}>
        <Pressable
          tabIndex={-1}
          onPress={() => onMoveCaret(0)}
          style={styles.margin}
        />
        {characters.length === 0 && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.placeholder,
              { fontSize: PLACEHOLDER_FONT_SIZE * geometry.scale },
            ]}
          >
            {label}
          </Text>
        )}
        {renderCharacters(
          Math.max(0, caretIndex - RENDERED_CHARACTER_COUNT),
          caretIndex,
          'flex-end',
        )}
        <View
          testID="caret"
          style={[styles.caret, { height: fontSize * 1.1 }]}
        />
        {renderCharacters(
          caretIndex,
          caretIndex + RENDERED_CHARACTER_COUNT,
          'flex-start',
        )}
        <Pressable
          tabIndex={-1}
          onPress={() => onMoveCaret(characters.length)}
          style={styles.margin}
        />
      </View>
    </View>
  );
});

interface FieldSegmentProps extends TextSegment {
  fontSize: number;
  onMoveCaret(index: number): void;
}

const FieldSegment = memo(function FieldSegmentContent({
  text,
  endIndex,
  fontSize,
  onMoveCaret,
}: FieldSegmentProps): ReactElement {
  return (
    <Text
      // A run of several characters would otherwise wrap.
      numberOfLines={text.length > 1 ? 1 : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={() => onMoveCaret(endIndex)}
      style={[styles.segment, { fontSize }]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  line: { flex: 1, alignItems: 'center' },
  margin: { flex: 1, alignSelf: 'stretch' },
  side: { flexShrink: 1, overflow: 'hidden' },
  segment: { flexShrink: 0, color: watchColors.text },
  placeholder: { flexShrink: 1, color: watchColors.secondaryText },
  caret: {
    width: 2,
    marginHorizontal: 0.5,
    borderRadius: 1,
    backgroundColor: watchColors.accent,
  },
});
