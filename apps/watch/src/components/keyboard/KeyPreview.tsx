import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Bounds } from '../../../../../src/keyboard/bounds';
import {
  positionAboveKey,
  type KeyboardGeometry,
} from '../../../../../src/keyboard/keyboardGeometry';
import { watchColors } from '../../../../../src/styles/colors';
import { radii } from '../../../../../src/styles/sizes';
import { getBoundsStyle } from './getBoundsStyle';
import { KEY_FONT_SIZE } from './KeyView';

const PREVIEW_SIZE = 33;
const MAGNIFICATION = 1.45;

interface KeyPreviewProps {
  character: string;
  keyBounds: Bounds;
  geometry: KeyboardGeometry;
}

/** Shows the character that the finger covers. */
export function KeyPreview({
  character,
  keyBounds,
  geometry,
}: KeyPreviewProps): ReactElement {
  const size = PREVIEW_SIZE * geometry.scale;
  const bounds = positionAboveKey(size, size, keyBounds, geometry);
  const fontSize = KEY_FONT_SIZE * MAGNIFICATION * geometry.scale;
  return (
    <View
      testID="key-preview"
      aria-hidden
      style={[styles.preview, getBoundsStyle(bounds)]}
    >
      <Text allowFontScaling={false} style={[styles.character, { fontSize }]}>
        {character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
    backgroundColor: watchColors.accent,
    pointerEvents: 'none',
  },
  character: { color: watchColors.onAccent, fontWeight: '500' },
});
